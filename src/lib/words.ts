const NUMBER_WORDS = (
  'No One Two Three Four Five Six Seven Eight Nine Ten Eleven Twelve Thirteen Fourteen Fifteen ' +
  'Sixteen Seventeen Eighteen Nineteen Twenty'
).split(' ');

const NEEDS_ARTICLE =
  /^(United |(Netherlands|Philippines|Bahamas|Maldives|Seychelles)$)| (Republic|Islands)$/;

const numberFormat = new Intl.NumberFormat('en-US');

/** A headline whose last words, the accent, are set in italics: "Autumn in" "Porto". */
export interface Title {
  lead: string;
  accent: string;
}

export function titleText({ lead, accent }: Title): string {
  return `${lead} ${accent}`.trim();
}

/** Makes the last words of a text its accent. */
export function accentLast(text: string, wordCount = 1): Title {
  const words = text.trim().split(/\s+/);
  return { lead: words.slice(0, -wordCount).join(' '), accent: words.slice(-wordCount).join(' ') };
}

/** "Autumn in" "Porto", but "Autumn in the" "Netherlands". */
export function withPlace(lead: string, place: string): Title {
  return { lead: NEEDS_ARTICLE.test(place) ? `${lead} the` : lead, accent: place };
}

export function formatNumber(count: number): string {
  return numberFormat.format(count);
}

/** "1 photo", "1,200 photos". */
export function countOf(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "7 of 1,200" */
export function outOf(part: number, whole: number): string {
  return `${formatNumber(part)} of ${formatNumber(whole)}`;
}

/** "Six", to open a sentence. Digits above twenty. */
export function spelledOut(count: number): string {
  return NUMBER_WORDS[count] ?? formatNumber(count);
}

/** Joins the parts that exist: "Kyoto · 3 years ago". */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
