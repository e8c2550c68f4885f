const CHAT_OR_DOWNLOAD_APP =
  /whatsapp|telegram|messenger|wechat|weixin|kakaotalk|viber|discord|facebook|pinterest|reddit/i;

// Everyday words count only as a whole title: "Finish line" is somebody's own album.
const CHAT_OR_DOWNLOAD_FOLDER = /^(downloads?|signal|line|messages|slack|twitter|bluetooth)$/i;

/** Whether an album mostly holds pictures that other people took. */
export function isSecondhandAlbum(title: string): boolean {
  return CHAT_OR_DOWNLOAD_APP.test(title) || CHAT_OR_DOWNLOAD_FOLDER.test(title.trim());
}
