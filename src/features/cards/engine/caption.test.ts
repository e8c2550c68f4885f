import { expect, test } from '@jest/globals';

import { fitCaption, limitCaption } from './caption';

const FAMILY = '👨‍👩‍👧‍👦';
const ROOM = { face: 'monoMedium', size: 50, width: 960 };

test('80 emoji all fit', () => {
  expect(limitCaption(FAMILY.repeat(80))).toBe(FAMILY.repeat(80));
});

test.each(['x', FAMILY, '🇵🇹', 'e\u0301'])(
  '100 pasted %s are cut at 80, none split',
  (character) => {
    expect(limitCaption(character.repeat(100))).toBe(character.repeat(80));
  },
);

test('pasted line breaks become spaces', () => {
  expect(limitCaption('one\r\ntwo')).toBe('one two');
});

test('a short caption keeps its size', () => {
  expect(fitCaption('Hello', ROOM)).toEqual({ size: 50, lines: 1 });
});

test('a long caption shrinks to 60%, then wraps', () => {
  expect(fitCaption('word '.repeat(16).trim(), ROOM)).toEqual({ size: 30, lines: 2 });
});
