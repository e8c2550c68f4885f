import { expect, jest, test } from '@jest/globals';
import { daily, photo } from '@test/builders';
import { mark, rowsOf, stored } from '@test/data';
import { fails, killAfter, statementsOf } from '@test/faults';
import { indexedPhone, rescan } from '@test/phone';
import { noop } from 'es-toolkit';

import { dropMarks } from '@/features/photos/api/marks.api';
import { assetIdsOf } from '@/features/photos/engine/photo';

import { deleteMarked } from './deletion.api';
import { countPending, readPendingIds } from './review.api';

async function phoneWithMarks(count) {
  const marked = daily('a', count, '2010-01-01');
  const phone = await indexedPhone([...marked, photo('keeper')]);
  await mark(phone, ...assetIdsOf(marked));
  return phone;
}

const deleteAll = async (phone) => deleteMarked(phone, await readPendingIds(phone.db));

test('deleted photos leave the library and the index', async () => {
  const phone = await phoneWithMarks(2);
  expect(await deleteAll(phone)).toEqual({ deleted: 2, alreadyGone: 0, changed: 0, failed: 0 });
  expect(await rowsOf(phone, 'PhotoIndex')).toMatchObject([{ assetId: 'keeper' }]);
});

test('a photo that is not marked is never sent, even when asked for', async () => {
  const phone = await phoneWithMarks(1);
  await deleteMarked(phone, ['a1', 'keeper']);
  expect(phone.library.has('keeper')).toBe(true);
});

test('when the call reports success and two of three went, one stays pending', async () => {
  const phone = await phoneWithMarks(3);
  jest.spyOn(phone.library, 'moveToTrash').mockImplementation(async () => {
    phone.library.remove(['a1', 'a2']);
    return 'confirmed';
  });
  expect(await deleteAll(phone)).toMatchObject({ deleted: 2, failed: 1 });
  expect(await readPendingIds(phone.db)).toEqual(['a3']);
});

test('of 2,500, cancelling the second prompt deletes 1,000 and leaves 1,500', async () => {
  const phone = await phoneWithMarks(2500);
  phone.library.answers.trash = jest
    .fn(async () => true)
    .mockResolvedValueOnce(true)
    .mockResolvedValueOnce(false);
  expect(await deleteAll(phone)).toMatchObject({ deleted: 1000, failed: 0 });
  expect(await countPending(phone.db)).toBe(1500);
});

test.each([{ filename: 'other.jpg' }, { creationTime: 1e12 }, { width: 100 }])(
  'a marked id that now has %j is not deleted, and its mark is dropped',
  async (difference) => {
    const phone = await phoneWithMarks(1);
    phone.library.add([photo('a1', '2010-01-01', difference)]);
    await deleteAll(phone);
    expect(phone.library.has('a1')).toBe(true);
    expect(await rowsOf(phone, 'ReviewItem')).toEqual([]);
  },
);

test('a photo that can’t be checked is not deleted', async () => {
  const phone = await phoneWithMarks(1);
  jest.spyOn(phone.library, 'getFingerprint').mockImplementation(fails);
  expect(await deleteAll(phone)).toMatchObject({ failed: 1 });
  expect(phone.library.has('a1')).toBe(true);
});

test('a failed request leaves everything pending', async () => {
  const phone = await phoneWithMarks(2);
  phone.library.answers.trash = fails;
  expect(await deleteAll(phone)).toMatchObject({ deleted: 0, failed: 2 });
  expect(await countPending(phone.db)).toBe(2);
});

test('a photo that is already gone is left out of the request', async () => {
  const phone = await phoneWithMarks(2);
  phone.library.remove(['a1']);
  const moveToTrash = jest.spyOn(phone.library, 'moveToTrash');
  await deleteAll(phone);
  expect(moveToTrash).toHaveBeenCalledWith(['a2']);
});

test('under limited access, a photo out of sight keeps its mark', async () => {
  const phone = await phoneWithMarks(2);
  phone.library.setAccess('limited', ['a2']);
  await deleteAll(phone);
  expect(await stored(phone, 'a1')).toMatchObject({ isMarked: true });
});

test('after a kill at any statement, what is pending is what the library still has', async () => {
  const undisturbed = await phoneWithMarks(2);
  const statements = await statementsOf(undisturbed, () => deleteAll(undisturbed));

  const phones = await Promise.all(
    statements.map(async (_, count) => {
      const phone = await phoneWithMarks(2);
      killAfter(phone, count);
      await deleteAll(phone).catch(noop);
      phone.sqlite.recover();
      await rescan(phone);
      return phone;
    }),
  );

  const pending = await Promise.all(phones.map(({ db }) => countPending(db)));
  expect(pending).toEqual(
    phones.map(({ library }) => ['a1', 'a2'].filter((id) => library.has(id)).length),
  );
});

test('a mark taken back while photos are being checked saves its photo', async () => {
  const phone = await phoneWithMarks(2);
  const { db, library } = phone;
  jest.spyOn(library, 'getFingerprint').mockImplementationOnce(async (assetId) => {
    await db.write((tx) => dropMarks(tx, ['a1']));
    return library.getFingerprint(assetId);
  });
  await deleteAll(phone);
  expect([library.has('a1'), library.has('a2')]).toEqual([true, false]);
});
