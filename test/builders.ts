import { range } from 'es-toolkit';

import { DAY, SECOND } from '@/lib/time';

import type { FakeAsset } from './fakes/fakeLibrary';

export const LISBON = { lat: 38.72, lon: -9.14, city: 'Lisbon', country: 'Portugal' };
export const PORTO = { lat: 41.15, lon: -8.61, city: 'Porto', country: 'Portugal' };
export const BERLIN = { lat: 52.52, lon: 13.4, city: 'Berlin', country: 'Germany' };
export const KYOTO = { lat: 35.01, lon: 135.77, city: 'Kyoto', country: 'Japan' };
export const SYDNEY = { lat: -33.87, lon: 151.21, city: 'Sydney', country: 'Australia' };

export const PORTRAIT = { width: 3024, height: 4032 };
export const LANDSCAPE = { width: 4032, height: 3024 };
export const SQUARE = { width: 3024, height: 3024 };
export const PANORAMA = { width: 12000, height: 2500 };

/** `when` is an ISO time, a day, which means 09:10 UTC, or null for a photo without a date. */
export function photo(
  assetId: string,
  when: string | null = '2020-06-10',
  facts: Partial<FakeAsset> = {},
): FakeAsset {
  const creationTime = when === null ? null : instantOf(when);
  return {
    assetId,
    filename: `${assetId}.jpg`,
    creationTime,
    modificationTime: creationTime,
    isScreenshot: false,
    isSystemFavorite: false,
    ...PORTRAIT,
    ...facts,
  };
}

/** `count` photos, `step` apart, with the ids prefix1, prefix2 and so on. */
export function series(
  prefix: string,
  count: number,
  start: string,
  step: number,
  facts: Partial<FakeAsset> = {},
): FakeAsset[] {
  return range(count).map((index) =>
    photo(`${prefix}${index + 1}`, new Date(instantOf(start) + index * step).toISOString(), facts),
  );
}

export function daily(
  prefix: string,
  count: number,
  start = '2020-06-01',
  facts: Partial<FakeAsset> = {},
): FakeAsset[] {
  return series(prefix, count, start, DAY, facts);
}

export function burst(
  prefix: string,
  count: number,
  start = '2020-06-10',
  facts: Partial<FakeAsset> = {},
): FakeAsset[] {
  return series(prefix, count, start, SECOND / 2, facts);
}

function instantOf(when: string): number {
  return Date.parse(when.includes('T') ? when : `${when}T09:10:00Z`);
}
