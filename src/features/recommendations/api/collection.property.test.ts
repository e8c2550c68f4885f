import { expect, test } from '@jest/globals';
import { anyLibrary, SEEDED } from '@test/arbitraries';
import { idsOn, openHomeDaily } from '@test/data';
import { indexedPhone } from '@test/phone';
import { difference, uniq } from 'es-toolkit';
import * as fc from 'fast-check';

import { assetIdsOf } from '@/features/photos/engine/photo';

const photosOf = ({ collection }) => collection?.photos ?? [];
const momentsOf = (photos) => photos.map((photo) => photo.momentId);

function forAnyWeek(check) {
  const property = fc.asyncProperty(anyLibrary(200), async (assets) => {
    const phone = await indexedPhone(assets);
    await check(await openHomeDaily(phone, 7), phone);
  });
  return fc.assert(property, SEEDED);
}

test('Home never holds two shots of a moment, across its collection and its cards', () =>
  forAnyWeek((week) => {
    const days = week.map((day) =>
      momentsOf([...photosOf(day), ...day.suggestions.flatMap(({ photos }) => photos)]),
    );
    expect(days).toEqual(days.map(uniq));
  }));

test('a collection holds only photos that may appear on Home', () =>
  forAnyWeek(async (week, phone) => {
    expect(difference(assetIdsOf(week.flatMap(photosOf)), await idsOn(phone, 'home'))).toEqual([]);
  }));

test('Home is never empty while one usable photo exists', () =>
  forAnyWeek(async (week, phone) => {
    const hasUsablePhoto = (await idsOn(phone, 'home')).length > 0;
    expect(week.map(({ hero }) => hero.length > 0)).toEqual(Array(7).fill(hasUsablePhoto));
  }));

test('no moment comes back until every other has had its turn', () =>
  forAnyWeek(async (week, phone) => {
    const momentCount = (await idsOn(phone, 'home', { kinds: ['bestShot'] })).length;
    const firstRound = momentsOf(week.flatMap(photosOf)).slice(0, momentCount);
    expect(firstRound).toEqual(uniq(firstRound));
  }));
