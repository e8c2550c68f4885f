import { expect, test } from '@jest/globals';
import { anyLibrary, SEEDED } from '@test/arbitraries';
import { burst, daily } from '@test/builders';
import { favorite, idsOn, mark, rowsOf, stored } from '@test/data';
import { indexedPhone, rescan } from '@test/phone';
import { uniqBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { removeFavorite } from '@/features/photos/api/favorites.api';
import { updateMarks } from '@/features/photos/api/marks.api';
import { DAY, SECOND } from '@/lib/time';

import { readTally, recordStep, undoStep } from './steps.api';
import { ACTIONS } from '../engine/actions';

const step = (phone, assetId, action) => recordStep(phone, [{ assetId, action }]);

test('keeps, favorites and marks count for today, and skips do not', async () => {
  const phone = await indexedPhone(daily('a', 4));
  await Promise.all(ACTIONS.map((action, index) => step(phone, `a${index + 1}`, action)));
  expect(await readTally(phone.db, '2027-01-07')).toMatchObject({ sorted: 3, steps: 4 });
});

test('what is done outside Drift is not counted', async () => {
  const phone = await indexedPhone(daily('a', 2));
  await favorite(phone, 'a1');
  await mark(phone, 'a2');
  expect(await readTally(phone.db, '2027-01-07')).toEqual({ sorted: 0, steps: 0, undoable: 0 });
});

test('undo keeps an earlier favorite, widget flag included', async () => {
  const phone = await indexedPhone(daily('a', 1));
  await favorite(phone, 'a1');
  await step(phone, 'a1', 'favorite');
  await undoStep(phone);
  expect(await rowsOf(phone, 'Favorite')).toMatchObject([{ assetId: 'a1', inWidget: 1 }]);
});

test('undo leaves a favorite that was made again outside Drift', async () => {
  const phone = await indexedPhone(daily('a', 1));
  await step(phone, 'a1', 'favorite');
  phone.clock.advance(SECOND);
  await phone.db.write((tx) => removeFavorite(tx, 'a1'));
  await favorite(phone, 'a1');
  await undoStep(phone);
  expect(await stored(phone, 'a1')).toMatchObject({ isFavorite: true });
});

test('a step of several actions is undone as one', async () => {
  const phone = await indexedPhone(burst('b', 3));
  await recordStep(phone, [
    { assetId: 'b3', action: 'keep' },
    { assetId: 'b1', action: 'markDelete' },
    { assetId: 'b2', action: 'markDelete' },
  ]);
  await undoStep(phone);
  expect(await idsOn(phone, 'drift')).toEqual(['b1', 'b2', 'b3']);
});

test('undo passes over a photo that has since been deleted', async () => {
  const phone = await indexedPhone(daily('a', 2));
  await step(phone, 'a1', 'keep');
  await step(phone, 'a2', 'markDelete');
  phone.library.remove(['a2']);
  await rescan(phone);
  expect(await undoStep(phone)).toEqual([{ assetId: 'a1', action: 'keep' }]);
});

test('undo does not reach into yesterday', async () => {
  const phone = await indexedPhone(daily('a', 1));
  await step(phone, 'a1', 'keep');
  phone.clock.advance(DAY);
  expect(await undoStep(phone)).toEqual([]);
});

test('any run of actions, all undone, leaves the user’s data as it was', () => {
  const anyStep = fc.array(fc.record({ pick: fc.nat(), action: fc.constantFrom(...ACTIONS) }), {
    minLength: 1,
    maxLength: 3,
  });
  const readAll = (phone) =>
    Promise.all(
      ['PhotoIndex', 'Favorite', 'ReviewItem', 'DriftAction'].map((table) => rowsOf(phone, table)),
    );

  const property = fc.asyncProperty(
    anyLibrary(30),
    fc.array(anyStep, { maxLength: 40, size: 'max' }),
    async (assets, steps) => {
      const phone = await indexedPhone(assets);
      await favorite(phone, 'p0', 'p1');
      await mark(phone, 'p2');
      await phone.db.write((tx) => updateMarks(tx, ['p2'], { state: 'restored' }));
      const before = await readAll(phone);

      for (const picks of steps) {
        phone.clock.advance(SECOND);
        const inDrift = await idsOn(phone, 'drift');
        const decisions = picks
          .map(({ pick, action }) => ({ assetId: `p${pick % assets.length}`, action }))
          .filter(({ assetId }) => inDrift.includes(assetId));
        await recordStep(
          phone,
          uniqBy(decisions, ({ assetId }) => assetId),
        );
      }
      await Promise.all(steps.map(() => undoStep(phone)));

      expect(await readAll(phone)).toEqual(before);
    },
  );
  return fc.assert(property, SEEDED);
});

test('undo passes over a photo that has since been marked elsewhere', async () => {
  const phone = await indexedPhone(daily('a', 1));
  await step(phone, 'a1', 'favorite');
  await mark(phone, 'a1');
  expect(await undoStep(phone)).toEqual([]);
});
