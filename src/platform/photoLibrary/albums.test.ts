import { expect, jest, test } from '@jest/globals';

import { listAlbumAssetIds, listAlbums } from './albums';

const mockContents = [
  { id: 'ph://tram', albumId: 'lisbon', mediaType: 'image' },
  { id: 'ph://tram-video', albumId: 'lisbon', mediaType: 'video' },
  { id: 'ph://dog', albumId: 'nameless', mediaType: 'image' },
];

jest.mock('expo-media-library/legacy', () => ({
  getAlbumsAsync: async () => [
    { id: 'lisbon', title: 'Lisbon', assetCount: 2 },
    { id: 'nameless', title: null, assetCount: 1 },
  ],
}));

jest.mock('expo-media-library', () => ({
  AssetField: { MEDIA_TYPE: 'mediaType' },
  MediaType: { IMAGE: 'image' },
  Album: jest.fn((id) => ({ id })),
  Query: class {
    rows = mockContents;
    eq(field: 'mediaType', value: string) {
      this.rows = this.rows.filter((row) => row[field] === value);
      return this;
    }
    album(album: { id: string }) {
      this.rows = this.rows.filter((row) => row.albumId === album.id);
      return this;
    }
    exeForMetadata = async () => this.rows;
  },
}));

test('an album is listed by id and title', async () => {
  expect(await listAlbums()).toContainEqual({ albumId: 'lisbon', title: 'Lisbon' });
});

test('an album without a name still has a title', async () => {
  expect(await listAlbums()).toContainEqual({ albumId: 'nameless', title: 'Untitled' });
});

test('an album lists its own photos and no videos', async () => {
  expect(await listAlbumAssetIds('lisbon')).toEqual(['ph://tram']);
});
