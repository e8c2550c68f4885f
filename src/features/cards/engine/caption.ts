import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { emWidth, type Face } from '@/lib/typeFit';

export const LONGEST_CAPTION = 80;
const SMALLEST_SHARE = 0.6;

/** One line of at most 80 characters as people count them: an emoji or an accented letter is one. */
export function limitCaption(text: string): string {
  return [...splitGraphemes(text.replace(/[\r\n\t]+/g, ' '))].slice(0, LONGEST_CAPTION).join('');
}

interface CaptionRoom {
  face: Face;
  size: number;
  width: number;
  /** How many lines it may fill before it starts to shrink. */
  lines?: number;
}

/** A long caption shrinks to 60% of its size, and then takes more lines. */
export function fitCaption(caption: string, room: CaptionRoom): { size: number; lines: number } {
  const { face, width, lines = 1 } = room;
  const smallest = room.size * SMALLEST_SHARE;
  let { size } = room;
  while (size > smallest && countLines(caption, face, width / size) > lines)
    size = Math.max(smallest, size - 2);
  return { size, lines: countLines(caption, face, width / size) };
}

function countLines(text: string, face: Face, emsALine: number): number {
  const space = emWidth(' ', face);
  let lines = 1;
  let used = 0;
  for (const word of text.split(' ')) {
    const width = emWidth(word, face);
    if (used > 0 && used + width > emsALine) {
      lines += 1;
      used = 0;
    }
    // A word longer than the line breaks in the middle.
    lines += Math.floor(width / emsALine);
    used += (width % emsALine) + space;
  }
  return lines;
}
