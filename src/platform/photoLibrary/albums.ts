import { Album, AssetField, MediaType, Query } from 'expo-media-library';
import { getAlbumsAsync } from 'expo-media-library/legacy';

import type { LibraryAlbum } from '@/services/photoLibrary';

/** The legacy call, because `Album.getAll` misses the iOS albums that are inside folders. */
export async function listAlbums(): Promise<LibraryAlbum[]> {
  const albums = await getAlbumsAsync();
  // Whatever the type says, iOS gives null for an album without a name.
  return albums.map(({ id, title }) => ({ albumId: id, title: title || 'Untitled' }));
}

export async function listAlbumAssetIds(albumId: string): Promise<string[]> {
  const photos = await new Query()
    .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
    .album(new Album(albumId))
    .exeForMetadata();
  return photos.map(({ id }) => id);
}
