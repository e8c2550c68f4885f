import { expect, jest, test } from '@jest/globals';
import { burst, daily, photo, series } from '@test/builders';
import { mark, rowsOf } from '@test/data';
import { indexedPhone } from '@test/phone';
import { range, uniq, windowed } from 'es-toolkit';

import { updateMarks } from '@/features/photos/api/marks.api';
import { recordShown } from '@/features/photos/api/shown.api';
import { assetIdsOf } from '@/features/photos/engine/photo';
import { DAY, MINUTE } from '@/lib/time';

import { createSession, sortedToday } from './session';
import { readProgress } from '../api/decks.api';
import { DEFAULT_DECK } from '../engine/decks';

async function sitDown(phone, deck = DEFAULT_DECK) {
  const session = createSession(phone, deck, { onSaved: jest.fn(), onFailure: jest.fn() });
  await session.refresh();
  const top = () => session.store.getState().cards[0];
  const act = (action) => session.decide([{ assetId: top().assetId, action }]);

  /** Resolves to the cards in the order in which they came. */
  async function play(action, count = Infinity) {
    const played = [];
    while (top() && played.length < count) {
      played.push(top());
      await recordShown(phone, top().assetId);
      await act(action);
      session.startNextRound();
    }
    return played;
  }
  return { ...session, state: session.store.getState, top, act, play };
}

test('a swipe and then the trash at once mark only the second photo', async () => {
  const phone = await indexedPhone(daily('a', 5));
  const drift = await sitDown(phone);
  const second = drift.state().cards[1];
  await Promise.all([drift.act('keep'), drift.act('markDelete')]);
  expect(await rowsOf(phone, 'ReviewItem')).toMatchObject([{ assetId: second.assetId }]);
});

test('ten actions that outrun the database land on ten photos, once each', async () => {
  const phone = await indexedPhone(daily('a', 12));
  const drift = await sitDown(phone);
  await Promise.all(range(10).map(() => drift.act('keep')));
  expect(uniq(assetIdsOf(await rowsOf(phone, 'DriftAction')))).toHaveLength(10);
  expect(drift.state().cards).toHaveLength(2);
});

test('a second decision about a card that has left is ignored', async () => {
  const phone = await indexedPhone(daily('a', 3));
  const drift = await sitDown(phone);
  const { assetId } = drift.top();
  await Promise.all([
    drift.decide([{ assetId, action: 'keep' }]),
    drift.decide([{ assetId, action: 'markDelete' }]),
  ]);
  expect(await rowsOf(phone, 'DriftAction')).toMatchObject([{ action: 'keep' }]);
});

test('the count, the marks and undo survive a kill', async () => {
  const phone = await indexedPhone(daily('a', 40));
  const before = await sitDown(phone);
  await before.play('keep', 17);
  const marked = await before.play('markDelete', 3);

  const after = await sitDown(phone);
  expect(sortedToday(after.state())).toBe(20);
  await after.undo();

  expect(after.top().assetId).toBe(marked[2].assetId);
  expect(await rowsOf(phone, 'ReviewItem')).toHaveLength(2);
});

test('an undone photo returns on top, whatever the deck', async () => {
  const drift = await sitDown(await indexedPhone(daily('a', 3)));
  const [kept] = await drift.play('keep', 1);
  await drift.openDeck({ name: 'screenshots' });
  await drift.undo();
  expect(drift.state()).toMatchObject({
    cards: [{ assetId: kept.assetId }],
    returned: { action: 'keep' },
  });
});

test('an album of 25 deals only those, and then ends', async () => {
  const dogs = daily('dog', 25, '2020-06-01', { albums: ['Dogs'] });
  const drift = await sitDown(await indexedPhone([...dogs, ...daily('a', 25, '2019-01-01')]), {
    title: 'Dogs',
    filter: { albumIds: ['Dogs'] },
  });
  expect(assetIdsOf(await drift.play('keep')).sort()).toEqual(assetIdsOf(dogs).sort());
  expect(drift.state().isExhausted).toBe(true);
});

test('a deck with bursts and marks reaches 100%', async () => {
  const phone = await indexedPhone([...burst('b', 4, '2019-01-01'), ...daily('a', 3)]);
  await (await sitDown(phone)).play('markDelete');
  expect(await readProgress(phone.db, DEFAULT_DECK, '2027-01-07')).toMatchObject({
    sorted: 7,
    total: 7,
  });
});

test.each(['keep', 'skip', 'markDelete'])(
  'after a plain %s, the moment’s other shots come last',
  async (action) => {
    const drift = await sitDown(
      await indexedPhone([...burst('b', 3, '2001-01-01'), ...daily('a', 60)]),
    );
    expect(
      assetIdsOf(await drift.play(action))
        .slice(-2)
        .sort(),
    ).toEqual(['b1', 'b2']);
  },
);

test('no two cards in a row are from one day', async () => {
  const days = range(1, 7).flatMap((day) => series(`${day} `, 30, `2020-06-0${day}`, MINUTE));
  const cards = await (await sitDown(await indexedPhone(days))).play('keep', 70);
  expect(windowed(cards, 2).filter(([one, next]) => one.day === next.day)).toEqual([]);
});

test('older photos come up more often', async () => {
  const drift = await sitDown(
    await indexedPhone([...daily('old', 300, '2010-01-01'), ...daily('new', 300, '2026-01-01')]),
  );
  const old = (await drift.play('keep', 60)).filter(({ day }) => day < '2020');
  expect(old.length).toBeGreaterThan(40);
});

test('never-seen photos come up before seen ones', async () => {
  const seen = daily('seen', 150, '2010-01-01');
  const phone = await indexedPhone([...seen, ...daily('unseen', 150)]);
  await Promise.all(seen.map(({ assetId }) => recordShown(phone, assetId)));
  phone.clock.advance(DAY);
  expect(
    assetIdsOf(await (await sitDown(phone)).play('keep', 20)).filter((id) => id.startsWith('seen')),
  ).toEqual([]);
});

test.each([
  [30, []],
  [31, ['a']],
])('%i days after a skip, the deck holds %j', async (days, ids) => {
  const phone = await indexedPhone([photo('a')]);
  await (await sitDown(phone)).act('skip');
  phone.clock.advance(days * DAY);
  expect(assetIdsOf((await sitDown(phone)).state().cards)).toEqual(ids);
});

test('a photo restored in Review stays sorted', async () => {
  const phone = await indexedPhone([photo('a')]);
  await mark(phone, 'a');
  await phone.db.write((tx) => updateMarks(tx, ['a'], { state: 'restored' }));
  expect((await sitDown(phone)).state().cards).toEqual([]);
});

test('a photo marked elsewhere leaves the cards already dealt', async () => {
  const phone = await indexedPhone(daily('a', 2));
  const drift = await sitDown(phone);
  await mark(phone, 'a1');
  await drift.refresh();
  expect(assetIdsOf(drift.state().cards)).toEqual(['a2']);
});

test('a new day deals afresh, and ends yesterday’s summary', async () => {
  const phone = await indexedPhone([
    ...series('7th', 30, '2020-01-07', MINUTE),
    photo('8th', '2020-01-08'),
  ]);
  const drift = await sitDown(phone, { name: 'onThisDay' });
  await Promise.all(range(20).map(() => drift.act('keep')));
  phone.clock.advance(DAY);
  await drift.refresh();
  expect(drift.state()).toMatchObject({ cards: [{ assetId: '8th' }], isRoundOver: false });
});

test('a hand for a deck that has been left is dropped', async () => {
  const phone = await indexedPhone(daily('a', 3));
  const drift = await sitDown(phone);
  // Dealing is the first thing to draw a random number.
  jest.spyOn(phone, 'random').mockImplementationOnce(() => {
    void drift.openDeck({ name: 'screenshots' });
    return 0.5;
  });
  await drift.openDeck(DEFAULT_DECK);
  expect(drift.state().cards).toEqual([]);
});
