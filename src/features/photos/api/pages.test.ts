import { expect, test } from '@jest/globals';
import { photo, series } from '@test/builders';
import { indexedPhone } from '@test/phone';
import { uniq } from 'es-toolkit';

import { countGroups, readPage } from './pages.api';
import { assetIdsOf } from '../engine/photo';

const EVERYTHING = { surface: 'search', filter: {}, groupBy: 'year' };
const MIXED = [photo('undated', null), photo('old', '1965-05-05'), photo('new', '2024-05-05')];

test('results run newest first, with undated photos last', async () => {
  const { db } = await indexedPhone(MIXED);
  expect(assetIdsOf(await readPage(db, EVERYTHING, null))).toEqual(['new', 'old', 'undated']);
});

test('undated photos are counted as a group of their own', async () => {
  const { db } = await indexedPhone(MIXED);
  expect(await countGroups(db, EVERYTHING)).toEqual({ 2024: 1, 1965: 1, '': 1 });
});

test.each(['year', 'day'])(
  'pages by %s neither skip nor repeat photos of one instant',
  async (groupBy) => {
    const { db } = await indexedPhone(series('a', 150, '2020-06-10', 0));
    const first = await readPage(db, { ...EVERYTHING, groupBy }, null);
    const second = await readPage(db, { ...EVERYTHING, groupBy }, first.at(-1));
    expect(second).toHaveLength(30);
    expect(uniq(assetIdsOf([...first, ...second]))).toHaveLength(150);
  },
);
