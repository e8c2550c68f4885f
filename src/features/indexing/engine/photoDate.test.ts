import { expect, test } from '@jest/globals';
import { photo } from '@test/builders';
import { stored } from '@test/data';
import { indexedPhone, rescan } from '@test/phone';

import { dateInZone } from './photoDate';

test('a photo without a location is dated in the device’s zone', async () => {
  const phone = await indexedPhone([photo('a', '2022-12-19T00:30:00Z')], {
    zone: 'America/New_York',
  });
  expect(await stored(phone, 'a')).toMatchObject({ day: '2022-12-18' });
});

test('a photo taken in Tokyo at 08:10 is from that morning, on a phone in Toronto', async () => {
  const inTokyo = photo('a', '2023-04-03T08:10:00+09:00', {
    location: { lat: 35.68, lon: 139.69 },
  });
  const phone = await indexedPhone([inTokyo], { zone: 'America/Toronto' });
  expect(await stored(phone, 'a')).toMatchObject({ day: '2023-04-03', minuteOfDay: 490 });
});

test('editing a photo after moving to another zone keeps its date', async () => {
  const asset = photo('a', '2022-12-19T00:30:00Z');
  const phone = await indexedPhone([asset], { zone: 'America/New_York' });
  phone.clock.zone = 'Asia/Tokyo';
  phone.library.add([{ ...asset, modificationTime: phone.clock.now() }]);
  await rescan(phone);
  expect(await stored(phone, 'a')).toMatchObject({ day: '2022-12-18' });
});

test.each([
  ['IMG-20220121-WA0004.jpg', '2022-01-21'],
  ['Screenshot_2022-01-21-10-11-12.png', '2022-01-21'],
  ['PXL_20220121_101112123.jpg', '2022-01-21'],
  ['IMG20220121101112.jpg', '2022-01-21'],
  ['WhatsApp Image 2022-01-21 at 10.11.12.jpeg', '2022-01-21'],
  ['IMG-20220231-WA0004.jpg', ''],
  ['received_1202201210004455.jpeg', ''],
  ['a20220121f.jpg', ''],
  ['IMG_2022.jpg', ''],
])('without a creation time, %s has the day "%s"', (filename, day) => {
  expect(dateInZone({ creationTime: null, filename }, 'UTC').day).toBe(day);
});

test.each([null, 0, -1, 3_600_000, NaN, 9e15, -9e15])(
  'the creation time %p leaves a photo undated',
  (creationTime) => {
    expect(dateInZone({ creationTime, filename: 'a.jpg' }, 'UTC').day).toBe('');
  },
);

test('a real date before 1970 counts', () => {
  expect(dateInZone(photo('a', '1962-08-04'), 'UTC').day).toBe('1962-08-04');
});
