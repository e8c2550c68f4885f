import { attempt } from 'es-toolkit';

const PREFIX = 'tideline://photo/';

export function linkToPhoto(assetId: string): string {
  return PREFIX + encodeURIComponent(assetId);
}

export function isPhotoLink(url: string): boolean {
  return url.startsWith(PREFIX);
}

/** Null for a link that has been mangled. */
export function assetIdInLink(url: string): string | null {
  const [, assetId] = attempt(() => decodeURIComponent(url.slice(PREFIX.length)));
  return assetId;
}
