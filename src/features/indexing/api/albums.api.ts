import { chunk, difference } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';

import type { Database } from '@/db/database';
import { listOf, readColumn, tableOf } from '@/db/query';
import { readAlbums } from '@/features/photos/api/albums.api';
import { matches, withIds } from '@/features/photos/api/filter.sql';
import { readRowIds } from '@/features/photos/api/photos.api';
import { refreshStanding } from '@/features/photos/api/standing.api';
import { IN_REACH } from '@/features/photos/api/visibility.sql';
import { readSettings } from '@/features/preferences/api/settings.api';
import { inTime } from '@/lib/async';
import { MINUTE } from '@/lib/time';
import type { LibraryAlbum } from '@/services/photoLibrary';
import type { Uses } from '@/services/services';

import { hasFullAccess } from './access.api';
import { isSecondhandAlbum } from '../engine/albumTitles';
import type { Job } from '../engine/job';

const IDS_A_STATEMENT = 2000;
/** On Android one album, Camera, can hold nearly the whole library. */
const ALBUM_PATIENCE = 2 * MINUTE;

/** Makes the stored albums equal to the library's. When those can't be listed, the stored hold. */
export async function syncAlbums({ db, library }: Uses<'db' | 'library'>, job: Job): Promise<void> {
  const albums = await inTime(library.listAlbums());
  if (!albums) return;
  if (await writeTitles(db, albums)) job.announceChange();

  const listedIds = albums.map((album) => album.albumId);
  const stored = await readAlbums(db);
  for (const [done, { albumId }] of stored.entries()) {
    if (job.isStopped()) return;
    job.report({ step: 'albums', done, total: stored.length });
    const assetIds = listedIds.includes(albumId)
      ? await inTime(library.listAlbumAssetIds(albumId), ALBUM_PATIENCE)
      : [];
    const { joined, left } = await compareMembers(db, albumId, assetIds);
    await changeMembers(db, job, albumId, joined, addMembers);
    if (left.length > 0 && (await hasFullAccess(library))) {
      await changeMembers(db, job, albumId, left, removeMembers);
    }
  }

  await db.write((tx) =>
    tx.run(sql`
      DELETE FROM Album WHERE albumId NOT IN ${listOf(listedIds)}
        AND NOT EXISTS (SELECT 1 FROM AlbumPhoto WHERE albumId = Album.albumId)`),
  );
}

function writeTitles(db: Database, albums: LibraryAlbum[]): Promise<number> {
  const rows = albums.map((album) => ({ ...album, isSecondhand: isSecondhandAlbum(album.title) }));
  return db.write((tx) =>
    tx.run(sql`
      INSERT INTO Album (albumId, title, isSecondhand)
      SELECT * FROM ${tableOf(rows, ['albumId', 'title', 'isSecondhand'])} WHERE TRUE
      ON CONFLICT DO UPDATE SET title = excluded.title, isSecondhand = excluded.isSecondhand
      WHERE title != excluded.title`),
  );
}

async function compareMembers(
  db: Database,
  albumId: string,
  assetIds: string[],
): Promise<{ joined: number[]; left: number[] }> {
  const listed: number[] = [];
  for (const ids of chunk(assetIds, IDS_A_STATEMENT)) {
    listed.push(...(await readRowIds(db, matches({ assetIds: ids }))));
  }

  const stored: number[] = [];
  for (let hasMore = true; hasMore;) {
    const page = await readColumn<number>(
      db,
      sql`SELECT photoId FROM AlbumPhoto WHERE albumId = ${albumId} AND photoId > ${stored.at(-1) ?? 0}
        ORDER BY photoId LIMIT ${IDS_A_STATEMENT}`,
    );
    stored.push(...page);
    hasMore = page.length === IDS_A_STATEMENT;
  }
  return { joined: difference(listed, stored), left: difference(stored, listed) };
}

async function changeMembers(
  db: Database,
  job: Job,
  albumId: string,
  photoIds: number[],
  statementFor: (albumId: string, photoIds: number[]) => Sql,
): Promise<void> {
  for (const ids of chunk(photoIds, IDS_A_STATEMENT)) {
    const changes = await db.write(async (tx) => {
      const count = await tx.run(statementFor(albumId, ids));
      const { excludedAlbumIds } = await readSettings(tx);
      if (excludedAlbumIds.includes(albumId)) await refreshStanding(tx, withIds(ids));
      return count;
    });
    if (changes > 0) job.announceChange();
  }
}

function addMembers(albumId: string, photoIds: number[]): Sql {
  return sql`
    INSERT OR IGNORE INTO AlbumPhoto
    SELECT ${albumId}, id FROM PhotoIndex p WHERE ${withIds(photoIds)}`;
}

/** A photo out of reach keeps its albums, so that it is still excluded when it comes back. */
function removeMembers(albumId: string, photoIds: number[]): Sql {
  return sql`
    DELETE FROM AlbumPhoto WHERE albumId = ${albumId}
      AND photoId IN (SELECT id FROM PhotoIndex p WHERE ${withIds(photoIds)} AND ${IN_REACH})`;
}
