import { expect, test } from '@jest/globals';
import { anyLibrary, SEEDED } from '@test/arbitraries';
import { KYOTO, LANDSCAPE, LISBON, photo } from '@test/builders';
import { favorite, idsOn } from '@test/data';
import { indexedPhone } from '@test/phone';
import * as fc from 'fast-check';

import { hide } from '@/features/photos/api/hidden.api';
import { assetIdsOf, orientationOf, ORIENTATIONS } from '@/features/photos/engine/photo';
import { monthName } from '@/lib/dayLabels';
import { seasonOf, SEASONS } from '@/lib/seasons';

import { readShelves, readVocabulary } from './search.api';
import { searchFilter } from '../engine/criteria';
import { cityChoices, countryChoices } from '../engine/places';

async function search(phone, text, chips = {}, hemisphere = 'north') {
  const vocabulary = await readVocabulary(phone.db, hemisphere);
  return idsOn(phone, 'search', searchFilter({ text, ...chips }, vocabulary, hemisphere));
}

const IN_LISBON = photo('lisbon', '2021-07-10', { location: LISBON });

test.each([
  ['sao', 'São Paulo'],
  ['SA\u0303O  paulo ', 'São Paulo'],
  ['ZUR', 'Zürich'],
  ['lodz', 'Łódź'],
  ['tromso', 'Tromsø'],
  ['東京', '東京都'],
  ['aix-en', 'Aix-en-Provence'],
  ['aix en provence', 'Aix-en-Provence'],
  ['istanbul', 'İstanbul'],
  ['giessen', 'Gießen'],
  ['da nang', 'Đà Nẵng'],
  ['aquila', 'L’Aquila'],
  ['st louis', 'St. Louis'],
  ['МОСК', 'Москва'],
  ['ｋｙｏｔｏ', 'Kyoto'],
  ['“Kyoto,\u00a0Japan”\u200b', 'Kyoto'],
])('"%s" finds %s', async (text, city) => {
  const phone = await indexedPhone([
    IN_LISBON,
    photo('found', '2020-03-10', { location: { ...KYOTO, city } }),
  ]);
  expect(await search(phone, text)).toEqual(['found']);
});

test.each(['mum’s', "mum's", 'mums', 'Mum´s birth', '🎂'])(
  '"%s" finds the album Mum\'s birthday 🎂',
  async (text) => {
    const phone = await indexedPhone([
      IN_LISBON,
      photo('found', '2020-03-10', { albums: ["Mum's birthday 🎂"] }),
    ]);
    expect(await search(phone, text)).toEqual(['found']);
  },
);

test.each(['%', 'l_s', '"', "' OR 1=1", '*', '\\', 'isbon', 'lisbon winter'])(
  '"%s" is plain text, and finds nothing',
  async (text) => {
    expect(await search(await indexedPhone([IN_LISBON]), text)).toEqual([]);
  },
);

test('a field full of short words is no error', async () => {
  expect(
    await search(await indexedPhone([IN_LISBON]), 's su p po l li j ju 2 20 '.repeat(8)),
  ).toEqual(['lisbon']);
});

test.each(['fall', 'landscape', 'favorites', 'screenshots'])(
  'the word "%s" works',
  async (word) => {
    const phone = await indexedPhone([
      photo('fall', '2020-10-10'),
      photo('landscape', '2020-06-01', LANDSCAPE),
      photo('favorites', '2020-06-02'),
      photo('screenshots', '2020-06-03', { isScreenshot: true }),
    ]);
    await favorite(phone, 'favorites');
    expect(await search(phone, word)).toEqual([word]);
  },
);

test('seasons follow the hemisphere without a re-index', async () => {
  expect(await search(await indexedPhone([IN_LISBON]), 'winter', {}, 'south')).toEqual(['lisbon']);
});

test('two cities of one name stay apart, in one country', async () => {
  const portland = (region, lon) =>
    photo(region, '2020-06-10', {
      location: { lat: 44, lon, city: 'Portland', region, country: 'United States' },
    });
  const { places } = await readShelves(
    (await indexedPhone([portland('Maine', -70), portland('Oregon', -122)])).db,
  );
  expect(
    cityChoices(places)
      .map(({ detail }) => detail)
      .sort(),
  ).toEqual(['Maine, United States', 'Oregon, United States']);
  expect(countryChoices(places)).toMatchObject([{ name: 'United States', count: 2 }]);
});

test('a hidden photo is counted, but is never a cover', async () => {
  const phone = await indexedPhone([IN_LISBON]);
  await hide(phone, { kind: 'photo', label: '', assetIds: ['lisbon'] });
  expect(await readShelves(phone.db)).toMatchObject({
    places: [{ count: 1, coverId: null }],
    years: [{ count: 1, coverId: null }],
  });
});

function matchesInMemory(asset, { words, season, orientation, years }) {
  const date = asset.creationTime && new Date(asset.creationTime);
  const year = date?.getUTCFullYear();
  const ownSeason = date && seasonOf(date.getUTCMonth() + 1, 'north');
  const names = [
    year,
    date && monthName(date.getUTCMonth() + 1),
    ownSeason,
    orientationOf(asset),
    asset.isScreenshot && 'screenshots',
    asset.location?.city,
    asset.location?.country,
    ...asset.albums,
  ];
  const keywords = names.filter(Boolean).join(' ').toLowerCase().split(' ');
  return (
    words.every((word) => keywords.some((keyword) => keyword.startsWith(word))) &&
    (!season || season === ownSeason) &&
    (!orientation || orientation === orientationOf(asset)) &&
    (!years || (year >= years.from && year <= years.to))
  );
}

test('search agrees with plain filtering in memory, on any library', () => {
  const anyQuestion = fc.record(
    {
      words: fc.subarray(['s', 'p', 'port', 'summer', 'j', 'ky', '2', '2020', 'd', 'house', 'a'], {
        maxLength: 2,
      }),
      season: fc.constantFrom(...SEASONS),
      orientation: fc.constantFrom(...ORIENTATIONS),
      years: fc.constantFrom({ from: 2019, to: 2019 }, { from: 2020, to: 2021 }),
    },
    { requiredKeys: ['words'] },
  );
  const property = fc.asyncProperty(
    anyLibrary(120),
    fc.array(anyQuestion, { minLength: 10 }),
    async (assets, questions) => {
      const phone = await indexedPhone(assets);
      const found = await Promise.all(
        questions.map((question) => search(phone, question.words.join(' '), question)),
      );
      const expected = questions.map((question) =>
        assetIdsOf(assets.filter((asset) => matchesInMemory(asset, question))),
      );
      expect(found.map((ids) => ids.sort())).toEqual(expected.map((ids) => ids.sort()));
    },
  );
  return fc.assert(property, SEEDED);
});
