import sql, { type Sql } from 'sql-template-tag';

import { listOf, readNumber, type Reader, type Transaction } from '@/db/query';
import { readSettings } from '@/features/preferences/api/settings.api';
import { inTime } from '@/lib/async';
import type { Coordinates } from '@/lib/geo';
import { DAY, MINUTE, SECOND } from '@/lib/time';
import type { Uses } from '@/services/services';

import type { Job } from '../engine/job';
import { placeNameOf, type PlaceName } from '../engine/placeName';

/** Apple throttles an app that asks more often. */
const PAUSE = 2 * SECOND;
const MOST_FAILURES_IN_A_ROW = 5;

type NamingServices = Uses<'db' | 'geocoder' | 'clock' | 'locale' | 'lifecycle'>;

interface Cell extends Coordinates {
  id: number;
  failures: number;
}

/** Looks up unnamed cells: those of the photos on Home first, then the busiest. */
export async function namePlaces(services: NamingServices, job: Job): Promise<void> {
  const { db, clock, locale, lifecycle } = services;
  const mayLookUp = async (): Promise<boolean> =>
    !job.isStopped() && !lifecycle.isInBackground() && (await readSettings(db)).placeNames === 'on';
  if (!(await mayLookUp())) return;

  // Names in two languages would split one city in two.
  await db.write((tx) =>
    tx.run(sql`UPDATE ReverseGeoCache SET language = NULL WHERE language != ${locale.language()}`),
  );
  const isDue = sql`language IS NULL AND retryAt <= ${clock.now()}`;
  const total = await readNumber(db, sql`SELECT count(*) FROM ReverseGeoCache WHERE ${isDue}`);
  const failedIds: number[] = [];
  let failuresInARow = 0;

  for (let done = 0; failuresInARow < MOST_FAILURES_IN_A_ROW; done += 1) {
    const isUntried = sql`${isDue} AND id NOT IN ${listOf(failedIds)}`;
    const cell = await nextCell(db, isUntried, job.urgentIds());
    if (!cell || !(await mayLookUp())) return;

    job.report({ step: 'names', done, total: Math.max(total, done + 1) });
    if (await nameCell(services, cell)) {
      failuresInARow = 0;
      job.announceChange();
    } else {
      failuresInARow += 1;
      failedIds.push(cell.id);
    }
    await clock.sleep(PAUSE * 2 ** failuresInARow);
  }
}

async function nextCell(db: Reader, isWanted: Sql, urgentIds: string[]): Promise<Cell | undefined> {
  const busiest = (condition: Sql): Sql => sql`
    SELECT * FROM (
      SELECT id, lat, lon, failures FROM ReverseGeoCache
      WHERE ${condition} ORDER BY photoCount DESC LIMIT 1)`;
  const isUrgent = sql`id IN (SELECT cellId FROM PhotoIndex WHERE assetId IN ${listOf(urgentIds)})`;
  const [cell] = await db.all<Cell>(
    sql`${busiest(sql`${isWanted} AND ${isUrgent}`)} UNION ALL ${busiest(isWanted)}`,
  );
  return cell;
}

/** Resolves to whether the geocoder answered. "No name here" is an answer, and is kept. */
async function nameCell(services: NamingServices, cell: Cell): Promise<boolean> {
  const { db, geocoder, clock, locale } = services;
  const [answer] = await Promise.allSettled([
    inTime(geocoder.lookUp({ lat: cell.lat, lon: cell.lon })),
  ]);

  if (answer.status === 'rejected') {
    const retryAt = clock.now() + Math.min((2 ** cell.failures - 1) * MINUTE, DAY);
    await db.write((tx) =>
      tx.run(sql`
        UPDATE ReverseGeoCache SET failures = failures + 1, retryAt = ${retryAt}
        WHERE id = ${cell.id}`),
    );
    return false;
  }

  const name = placeNameOf(answer.value);
  await db.write(async (tx) => {
    const placeId = name && (await storePlace(tx, name));
    await tx.run(sql`
      UPDATE ReverseGeoCache SET placeId = ${placeId}, language = ${locale.language()}, failures = 0
      WHERE id = ${cell.id}`);
  });
  return true;
}

function storePlace(tx: Transaction, name: PlaceName): Promise<number> {
  return readNumber(
    tx,
    sql`INSERT INTO Place (city, region, country, countryCode)
      VALUES (${name.city}, ${name.region}, ${name.country}, ${name.countryCode})
      ON CONFLICT DO UPDATE SET countryCode = excluded.countryCode RETURNING id`,
  );
}
