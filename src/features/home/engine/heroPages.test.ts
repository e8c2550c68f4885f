import { expect, test } from '@jest/globals';
import { LANDSCAPE, PANORAMA, PORTRAIT, SQUARE } from '@test/builders';

import { orientationOf } from '@/features/photos/engine/photo';
import { titleText } from '@/lib/words';

import { planPages } from './heroPages';

const FRAME = { width: 390, height: 613 };
const SMALL_FRAME = { width: 320, height: 371 };
const TALL = { width: 2160, height: 3840 };

const shot = (size, facts) => ({
  ...size,
  id: 2,
  orientation: orientationOf(size),
  day: '2021-07-09',
  lat: null,
  city: null,
  country: null,
  ...facts,
});
const layoutsOf = (photos, frame = FRAME) =>
  planPages(photos, frame, 'north').map(({ layout }) => layout);

test.each([
  [PORTRAIT, 'cover'],
  [TALL, 'cover'],
  [{ width: 1000, height: 3000 }, 'backdrop'],
  [{ width: 850, height: 1000 }, 'print'],
  [SQUARE, 'print'],
  [{ width: 0, height: 0 }, 'print'],
  [LANDSCAPE, 'backdrop'],
  [PANORAMA, 'band'],
])('%j gets the layout %s', (size, layout) => {
  expect(layoutsOf([shot(size)])).toEqual([layout]);
});

test('a photo that a small phone would crop by over 20% is shown whole', () => {
  expect(layoutsOf([shot(TALL)], SMALL_FRAME)).toEqual(['backdrop']);
});

test('Cover and Masthead take turns', () => {
  expect(layoutsOf([PORTRAIT, LANDSCAPE, PORTRAIT, PORTRAIT].map((size) => shot(size)))).toEqual([
    'cover',
    'backdrop',
    'masthead',
    'cover',
  ]);
});

test('a Masthead can lead', () => {
  expect(layoutsOf([shot(PORTRAIT, { id: 1 })])).toEqual(['masthead']);
});

test('a name too long for a masthead gets a Cover', () => {
  expect(layoutsOf([shot(PORTRAIT), shot(PORTRAIT, { city: 'Llanfairpwllgwyngyll' })])).toEqual([
    'cover',
    'cover',
  ]);
});

test('of neighbors with one layout, every second takes the variant', () => {
  const pages = planPages([shot(LANDSCAPE), shot(LANDSCAPE), shot(LANDSCAPE)], FRAME, 'north');
  expect(pages.map(({ isVariant }) => isVariant)).toEqual([false, true, false]);
});

test.each([
  [{ city: 'Naxos', lat: 37 }, 'Summer in Naxos'],
  [{ city: 'Bangkok', lat: 14 }, 'July in Bangkok'],
  [{ country: 'Netherlands', lat: 52 }, 'Summer in the Netherlands'],
  [{ lat: -34 }, 'July 2021'],
  [{}, 'Summer of 2021'],
])('a photo with %j is titled %s', (facts, title) => {
  expect(titleText(planPages([shot(PORTRAIT, facts)], FRAME, 'north')[0].title)).toBe(title);
});
