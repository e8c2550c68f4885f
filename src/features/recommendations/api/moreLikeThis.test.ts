import { expect, test } from '@jest/globals';
import { KYOTO, photo, PORTO } from '@test/builders';
import { stored } from '@test/data';
import { indexedPhone } from '@test/phone';

import { assetIdsOf } from '@/features/photos/engine/photo';

import { findMoreLikeThis } from './moreLikeThis.api';

test('photos from other days are ranked by what they share', async () => {
  const phone = await indexedPhone([
    photo('this', '2020-11-21', { location: KYOTO, albums: ['Temples'] }),
    photo('same day', '2020-11-21T10:10:00Z', { location: KYOTO }),
    photo('album', '2018-06-01', { albums: ['Temples'] }),
    photo('place', '2016-04-01', { location: KYOTO }),
    photo('place and season', '2023-10-01', { location: KYOTO }),
    photo('nothing', '2019-02-01', { location: PORTO }),
  ]);
  const alike = await findMoreLikeThis(phone, await stored(phone, 'this'));
  expect(assetIdsOf(alike)).toEqual(['place and season', 'place', 'album']);
});
