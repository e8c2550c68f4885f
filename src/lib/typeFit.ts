import { deburr, sumBy } from 'es-toolkit';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** The width of an ordinary letter, in ems, a little on the generous side. */
const LETTER_WIDTHS = {
  bold: 0.6,
  serif: 0.45,
  serifItalic: 0.47,
  playfair: 0.56,
  playfairItalic: 0.53,
  bebas: 0.42,
  monoMedium: 0.6,
};
const NARROW_LETTERS = /[iljtfrI1 .,'’!-]/;
const WIDE_LETTERS = /[mwMW]/;
// Our fonts are Latin. Other scripts come from the system's fonts, whatever the face.
const LATIN = /^[ -\u024f\u2000-\u206f]/;
const OTHER_ALPHABETS = /^[\u0250-\u10ff]/;
const OTHER_LETTER_WIDTH = 0.75;
const IDEOGRAPH_WIDTH = 1.25;

export type Face = keyof typeof LETTER_WIDTHS;

/** About how wide a line is at a font size of 1. Measuring would cost a frame of wrong layout. */
export function emWidth(text: string, face: Face): number {
  return sumBy([...splitGraphemes(text)], (character) => characterWidth(character, face));
}

/** The largest font size, up to `most`, at which the text fits on one line. */
export function sizeToFit(text: string, face: Face, width: number, most: number): number {
  return Math.min(most, Math.floor(width / emWidth(text, face)));
}

function characterWidth(character: string, face: Face): number {
  const letter = deburr(character);
  if (!LATIN.test(letter))
    return OTHER_ALPHABETS.test(letter) ? OTHER_LETTER_WIDTH : IDEOGRAPH_WIDTH;

  const ordinary = LETTER_WIDTHS[face];
  if (face === 'monoMedium') return ordinary;
  const width = WIDE_LETTERS.test(letter) ? ordinary * 1.55 : ordinary;
  if (face === 'bebas') return width;
  if (NARROW_LETTERS.test(letter)) return ordinary * 0.62;
  return /[A-Z]/.test(letter) ? width * 1.25 : width;
}
