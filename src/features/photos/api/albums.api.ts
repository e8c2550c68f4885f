import { union, without } from 'es-toolkit';
import sql from 'sql-template-tag';

import type { Reader } from '@/db/query';
import { readSettings, writeSettings } from '@/features/preferences/api/settings.api';
import type { LibraryAlbum } from '@/services/photoLibrary';
import type { Uses } from '@/services/services';

import { matches } from './filter.sql';
import { refreshStanding } from './standing.api';
import { IN_REACH } from './visibility.sql';

export interface SizedAlbum extends LibraryAlbum {
  size: number;
}

export function readAlbums(reader: Reader): Promise<LibraryAlbum[]> {
  return reader.all(sql`SELECT albumId, title FROM Album`);
}

export function readAlbumSizes(reader: Reader): Promise<SizedAlbum[]> {
  return reader.all(sql`
    SELECT albumId, title, count(*) AS size FROM Album JOIN AlbumPhoto USING (albumId)
    JOIN PhotoIndex p ON p.id = photoId WHERE ${IN_REACH}
    GROUP BY albumId ORDER BY title COLLATE NOCASE`);
}

export function setAlbumExcluded(
  { db }: Uses<'db'>,
  albumId: string,
  isExcluded: boolean,
): Promise<void> {
  return db.write(async (tx) => {
    const before = (await readSettings(tx)).excludedAlbumIds;
    const excludedAlbumIds = isExcluded ? union(before, [albumId]) : without(before, albumId);
    await writeSettings(tx, { excludedAlbumIds, areTripsStale: true });
    await refreshStanding(tx, matches({ albumIds: [albumId] }));
  });
}
