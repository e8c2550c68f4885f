import { expect, jest, test } from '@jest/globals';
import { burst, daily, LISBON, photo } from '@test/builders';
import { favorite, idsOn, mark, rowsOf, stored } from '@test/data';
import { fails, killAfter, statementsOf } from '@test/faults';
import { indexedPhone, newPhone, rescan } from '@test/phone';
import { noop, range } from 'es-toolkit';

import { recordStep } from '@/features/drift/api/steps.api';
import { recordShown } from '@/features/photos/api/shown.api';

import { rescanInBackground } from './background.api';

/** Runs `event` just before the library lists the page at this offset, once. */
function atPage(phone, offset, event) {
  const listAssets = phone.library.listAssets.bind(phone.library);
  const spy = jest.spyOn(phone.library, 'listAssets').mockImplementation(async (page) => {
    if (page.offset === offset) {
      spy.mockRestore();
      await event();
    }
    return listAssets(page);
  });
}

test('a photo from 2009 that is imported today is indexed at the next rescan', async () => {
  const phone = await indexedPhone([photo('recent')]);
  phone.library.add([photo('old', '2009-05-05')]);
  await rescan(phone);
  expect(await idsOn(phone, 'home')).toEqual(['old', 'recent']);
});

test('the background task indexes new photos', async () => {
  const phone = await indexedPhone([]);
  phone.library.add([photo('a')]);
  await rescanInBackground({ ...phone, openDatabase: async () => phone.db });
  expect(await idsOn(phone, 'home')).toEqual(['a']);
});

test('a rescan of an unchanged library writes nothing', async () => {
  const phone = await indexedPhone(
    daily('a', 5, '2020-06-01', { location: LISBON, albums: ['Dogs'] }),
  );
  const countWrites = () => phone.sqlite.getAllAsync('SELECT total_changes()', []);
  const before = await countWrites();
  await rescan(phone);
  expect(await countWrites()).toEqual(before);
});

test('a scan that dies in batch 7 resumes with no duplicates and no gaps', async () => {
  const phone = await newPhone(daily('a', 3600, '2010-01-01'));
  atPage(phone, 3000, fails);
  await expect(rescan(phone)).rejects.toThrow();

  await rescan(phone);

  expect(await idsOn(phone, 'home')).toEqual(range(1, 3601).map((number) => `a${number}`));
});

test('a kill at any statement of indexing ends in the same index', async () => {
  const assets = [
    ...burst('b', 3, '2020-05-05', { location: LISBON }),
    photo('a', null, { albums: ['Dogs'] }),
  ];
  const readIndex = (phone) =>
    Promise.all(
      ['PhotoIndex', 'AlbumPhoto', 'ReverseGeoCache', 'Settings'].map((table) =>
        rowsOf(phone, table),
      ),
    );
  const undisturbed = await newPhone(assets);
  const statements = await statementsOf(undisturbed, () => rescan(undisturbed));

  const results = await Promise.all(
    statements.map(async (_, count) => {
      const phone = await newPhone(assets);
      killAfter(phone, count);
      await rescan(phone).catch(noop);
      phone.sqlite.recover();
      await rescan(phone);
      return readIndex(phone);
    }),
  );

  expect(results).toEqual(Array(statements.length).fill(await readIndex(undisturbed)));
});

test('narrowed access puts the other photos out of reach', async () => {
  const phone = await indexedPhone(daily('a', 10));
  phone.library.setAccess('limited', ['a1', 'a2']);
  await rescan(phone);
  expect(await idsOn(phone, 'search')).toEqual(['a1', 'a2']);
});

test('going from full access to five photos and back loses nothing', async () => {
  const phone = await indexedPhone(daily('a', 10));
  await favorite(phone, 'a9');
  await recordStep(phone, [{ assetId: 'a9', action: 'keep' }]);
  await recordShown(phone, 'a9');
  await mark(phone, 'a9');

  phone.library.setAccess('limited', ['a1', 'a2', 'a3', 'a4', 'a5']);
  await rescan(phone);
  phone.library.setAccess('full');
  await rescan(phone);

  expect(await stored(phone, 'a9')).toMatchObject({
    isFavorite: true,
    isKept: true,
    isMarked: true,
    shownCount: 1,
  });
});

test('access revoked mid-scan is not taken for deletions', async () => {
  const phone = await indexedPhone(daily('a', 600));
  atPage(phone, 500, () => phone.library.setAccess('denied'));
  await rescan(phone);
  expect(await idsOn(phone, 'search')).toHaveLength(600);
});

test('a deletion mid-scan does not cost the photo that slips between two pages', async () => {
  const phone = await indexedPhone(daily('a', 600));
  atPage(phone, 500, () => phone.library.remove(['a600']));
  await rescan(phone);
  expect(await idsOn(phone, 'search')).toContain('a100');
});

test('two rescans at once index every photo once', async () => {
  const phone = await newPhone(daily('a', 600));
  await Promise.all([rescan(phone), rescan(phone)]);
  expect(await idsOn(phone, 'search')).toHaveLength(600);
});
