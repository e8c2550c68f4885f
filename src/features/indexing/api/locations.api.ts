import { difference } from 'es-toolkit';
import { TimeoutError } from 'p-timeout';
import sql, { raw, type Sql } from 'sql-template-tag';

import { tableOf, type Reader, type Transaction } from '@/db/query';
import { matches, withIds } from '@/features/photos/api/filter.sql';
import { countPhotos, readRowIds } from '@/features/photos/api/photos.api';
import { refreshStanding } from '@/features/photos/api/standing.api';
import { IN_REACH } from '@/features/photos/api/visibility.sql';
import { writeSettings } from '@/features/preferences/api/settings.api';
import { inTime } from '@/lib/async';
import { cellOf, isRealLocation, type Coordinates } from '@/lib/geo';
import type { PhotoLibrary } from '@/services/photoLibrary';
import type { Uses } from '@/services/services';

import type { Job } from '../engine/job';
import { DATE_COLUMNS, dateAtPlace } from '../engine/photoDate';

const BATCH_SIZE = 250;
const MOST_STALLS = 3;

const TO_LOCATE = sql`NOT p.isLocationRead AND ${IN_REACH} AND p.awaits IS NOT 'albums'`;

interface UnlocatedRow {
  id: number;
  assetId: string;
  filename: string;
  creationTime: number | null;
  day: string;
  minuteOfDay: number | null;
}

interface Reading {
  row: UnlocatedRow;
  point: Coordinates | null;
}

/** Reads the locations that are still unread. One that fails is left for the next pass. */
export async function locatePhotos(services: Uses<'db' | 'library'>, job: Job): Promise<void> {
  const { db, library } = services;
  const total = await countPhotos(db, TO_LOCATE);
  const hurriedIds: string[] = [];
  let lastId = 0;
  let done = 0;

  async function nextBatch(): Promise<UnlocatedRow[]> {
    const assetIds = difference(job.urgentIds(), hurriedIds);
    hurriedIds.push(...assetIds);
    for (const isUrgent of [matches({ assetIds }), sql`awaits = 'location'`]) {
      const urgentRows = await readRows(db, isUrgent);
      if (urgentRows.length > 0) return urgentRows;
    }

    const rows = await readRows(db, sql`id > ${lastId}`);
    lastId = rows.at(-1)?.id ?? lastId;
    return rows;
  }

  while (!job.isStopped()) {
    const rows = await nextBatch();
    if (rows.length === 0) return;
    job.report({ step: 'locations', done, total: Math.max(total, done) });
    const readings = await readLocations(library, rows);
    // Asked after the reading, so that access lost halfway is not taken for "no location".
    if (!(await inTime(library.canReadLocations()))) return admitUnlocated(services, job);
    await db.write(async (tx) => {
      await writeLocations(tx, readings);
      await admit(
        tx,
        rows.map((row) => row.id),
      );
    });
    job.announceChange();
    done += rows.length;
  }
}

function readRows(reader: Reader, condition: Sql): Promise<UnlocatedRow[]> {
  return reader.all(sql`
    SELECT id, assetId, filename, creationTime, day, minuteOfDay FROM PhotoIndex p
    WHERE ${TO_LOCATE} AND ${condition} ORDER BY id LIMIT ${BATCH_SIZE}`);
}

async function readLocations(library: PhotoLibrary, rows: UnlocatedRow[]): Promise<Reading[]> {
  const readings: Reading[] = [];
  let stalls = 0;
  // One at a time, because on Android they would fill the thread that every module shares.
  for (const row of rows) {
    try {
      const point = await inTime(library.getLocation(row.assetId));
      readings.push({ row, point: point && isRealLocation(point) ? point : null });
    } catch (error) {
      if (error instanceof TimeoutError) stalls += 1;
      if (stalls === MOST_STALLS) throw error;
    }
  }
  return readings;
}

async function writeLocations(tx: Transaction, readings: Reading[]): Promise<void> {
  const cells = readings.flatMap(({ point }) => (point ? [cellOf(point)] : []));
  await tx.run(sql`
    INSERT INTO ReverseGeoCache (key, lat, lon, photoCount)
    SELECT key, lat, lon, count(*) FROM ${tableOf(cells, ['key', 'lat', 'lon'])} GROUP BY key
    ON CONFLICT (key) DO UPDATE SET photoCount = photoCount + excluded.photoCount`);

  const places = readings.map(({ row, point }) => ({
    id: row.id,
    lat: point?.lat,
    lon: point?.lon,
    cellKey: point && cellOf(point).key,
  }));
  await tx.run(sql`
    UPDATE PhotoIndex SET isLocationRead = 1, lat = place.lat, lon = place.lon,
      cellId = (SELECT id FROM ReverseGeoCache WHERE key = place.cellKey)
    FROM ${tableOf(places, ['id', 'lat', 'lon', 'cellKey'])} place
    WHERE place.id = PhotoIndex.id`);

  const corrections = readings.flatMap(({ row, point }) => {
    const date = point && dateAtPlace(row, point);
    const differs = date && (date.day !== row.day || date.minuteOfDay !== row.minuteOfDay);
    return differs ? [{ id: row.id, ...date }] : [];
  });
  await tx.run(sql`
    UPDATE PhotoIndex SET ${raw(DATE_COLUMNS.map((column) => `${column} = local.${column}`).join())}
    FROM ${tableOf(corrections, ['id', ...DATE_COLUMNS])} local WHERE local.id = PhotoIndex.id`);

  if (cells.length > 0) await writeSettings(tx, { areTripsStale: true });
}

/** A new photo appears once its location has been asked for, whether or not there was an answer. */
async function admit(tx: Transaction, rowIds: number[]): Promise<void> {
  await tx.run(
    sql`UPDATE PhotoIndex AS p SET awaits = NULL WHERE awaits = 'location' AND ${withIds(rowIds)}`,
  );
  await refreshStanding(tx, withIds(rowIds));
}

async function admitUnlocated({ db }: Uses<'db'>, job: Job): Promise<void> {
  const ids = await readRowIds(db, sql`awaits = 'location'`);
  if (ids.length === 0) return;
  await db.write((tx) => admit(tx, ids));
  job.announceChange();
}
