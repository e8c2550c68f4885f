import { createContext, use } from 'react';

import { palettes, type Palette, type Tone } from '@/lib/tokens';

/** Set by each screen and sheet, and around anything drawn over a photo. */
export const ToneContext = createContext<Tone>('light');

export function usePalette(): Palette {
  return palettes[use(ToneContext)];
}
