import sql from 'sql-template-tag';

import type { Database } from '@/db/database';
import { tableOf, type Reader } from '@/db/query';
import { readYears } from '@/features/photos/api/photos.api';
import { SUITS } from '@/features/photos/api/visibility.sql';
import { readSettings, writeSettings } from '@/features/preferences/api/settings.api';
import { spanOfYear, type DaySpan } from '@/lib/days';
import { splitWhere } from '@/lib/runs';

import type { Visit } from '../engine/homes';
import { findTrips, tripPlace, type Trip } from '../engine/trips';

interface Stop extends DaySpan {
  city: string | null;
  country: string | null;
  photos: number;
  cellIds: string;
}

/** Finds the trips again if any location has changed since the last time. */
export async function refreshTrips(db: Database): Promise<boolean> {
  if (!(await readSettings(db)).areTripsStale) return false;
  const trips = findTrips(await readVisits(db));
  await db.write(async (tx) => {
    await tx.run(sql`DELETE FROM Trip`);
    await tx.run(sql`
      INSERT INTO Trip SELECT * FROM ${tableOf(trips, ['firstDay', 'lastDay', 'photosByCell'])}`);
    await writeSettings(tx, { areTripsStale: false });
  });
  return true;
}

/** Newest first. */
export async function readTrips(reader: Reader): Promise<Trip[]> {
  const stops = await reader.all<Stop>(sql`
    SELECT firstDay, lastDay, city, country, sum(stop.value) AS photos,
      group_concat(stop.key) AS cellIds
    FROM Trip, json_each(photosByCell) stop
    LEFT JOIN ReverseGeoCache cell ON cell.id = CAST(stop.key AS INTEGER)
    LEFT JOIN Place ON Place.id = cell.placeId
    GROUP BY firstDay, Place.id ORDER BY firstDay DESC`);

  const trips = splitWhere(stops, (stop, { first }) => stop.firstDay !== first.firstDay);
  return trips.map(({ items, first: { firstDay, lastDay } }) => {
    const cellIds = items.flatMap((stop) => stop.cellIds.split(',').map(Number));
    return {
      firstDay,
      lastDay,
      place: tripPlace(items),
      filter: { spans: [{ firstDay, lastDay }], anyOf: [{ cellIds }, { kinds: ['unlocated'] }] },
    };
  });
}

/** A year a statement, so that a swipe never waits behind the whole library. */
async function readVisits(db: Database): Promise<Visit[]> {
  const years = (await readYears(db, SUITS.search)).reverse();
  const visitsByYear: Visit[][] = [];
  for (const { firstDay, lastDay } of years.map(spanOfYear)) {
    visitsByYear.push(
      await db.all(sql`
        SELECT day, cellId, lat, lon, count(*) AS photos FROM PhotoIndex p
        WHERE day BETWEEN ${firstDay} AND ${lastDay} AND cellId IS NOT NULL AND ${SUITS.search}
        GROUP BY day, cellId ORDER BY day`),
    );
  }
  return visitsByYear.flat();
}
