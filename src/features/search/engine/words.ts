import { deburr, uniq } from 'es-toolkit';

const APOSTROPHES = /['‘’‛ʼʻ`]/g;
/** Signs such as % and _ are not among these: they stay in the word, as text. */
const SEPARATORS = /[\s,.;:!?/()"“”„«»\-‐‑–—·、。]+/;
const ANY_SIGNS = /[^\p{L}\p{M}\p{N}]+/u;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

/** The words that a user typed, without case, accents or apostrophes. */
export function typedWords(text: string): string[] {
  return uniq(fold(text).replace(APOSTROPHES, '').split(SEPARATORS).filter(Boolean));
}

/** The words that a name can be found by. "L’Aquila" has "laquila" and "aquila". */
export function nameWords(name: string): string[] {
  return [...typedWords(name), ...fold(name).split(ANY_SIGNS).filter(Boolean)];
}

export function hasPrefix(words: string[], typed: string): boolean {
  return words.some((word) => word.startsWith(typed));
}

function fold(text: string): string {
  // An acute accent typed as an apostrophe would otherwise normalize to a space.
  const plain = text.replace(/´/g, "'").normalize('NFKC').replace(INVISIBLE, '');
  return deburr(plain.toLowerCase()).replace(/ς/g, 'σ');
}
