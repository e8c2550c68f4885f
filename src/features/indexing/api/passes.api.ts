import { attemptAsync } from 'es-toolkit';
import sql from 'sql-template-tag';

import { readSettings, writeSettings } from '@/features/preferences/api/settings.api';
import { inTime } from '@/lib/async';
import { hasAccess } from '@/services/photoLibrary';
import type { Uses } from '@/services/services';

import { syncAlbums } from './albums.api';
import { locatePhotos } from './locations.api';
import { scanPhotos } from './scan.api';
import { refreshTrips } from './trips.api';
import type { Job } from '../engine/job';

/** The quick pass: every photo's metadata, then the albums. */
export async function listLibrary(
  services: Uses<'db' | 'library' | 'clock'>,
  job: Job,
): Promise<void> {
  const { db, library } = services;
  const isFirstIndex = (await readSettings(db)).firstIndex === 'running';
  await scanPhotos(services, job, isFirstIndex);
  if (!hasAccess(await inTime(library.getAccess()))) return;

  const [albumError] = await attemptAsync<void, Error>(() => syncAlbums(services, job));
  if (job.isStopped()) return;
  // Albums that can't be read hold new photos back only when one of them might be excluded.
  if (!albumError || (await readSettings(db)).excludedAlbumIds.length === 0) {
    await db.write(async (tx) => {
      await tx.run(sql`UPDATE PhotoIndex SET awaits = 'location' WHERE awaits = 'albums'`);
      if (isFirstIndex) await writeSettings(tx, { firstIndex: 'listed' });
    });
    if (isFirstIndex) job.announceChange();
  }
  if (albumError) throw albumError;
}

/** The slow pass: one location a photo, then the trips. */
export async function locateLibrary(services: Uses<'db' | 'library'>, job: Job): Promise<void> {
  await locatePhotos(services, job);
  if (!job.isStopped() && (await refreshTrips(services.db))) job.announceChange();
}

/** Has the next passes try again wherever earlier ones found no location or got no name. */
export function forgetFailures({ db }: Uses<'db'>): Promise<void> {
  return db.write(async (tx) => {
    await tx.run(sql`UPDATE PhotoIndex SET isLocationRead = 0 WHERE cellId IS NULL`);
    await tx.run(sql`UPDATE ReverseGeoCache SET failures = 0, retryAt = 0 WHERE failures > 0`);
    await writeSettings(tx, { areTripsStale: true });
  });
}

/** The first index is done once every pass has run with the user's choice about place names. */
export function closeFirstIndex({ db }: Uses<'db'>): Promise<boolean> {
  return db.write(async (tx) => {
    const { firstIndex, placeNames } = await readSettings(tx);
    if (firstIndex !== 'listed' || placeNames === 'unasked') return false;
    await writeSettings(tx, { firstIndex: 'done' });
    return true;
  });
}
