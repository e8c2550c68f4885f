import type { ComponentType } from 'react';

import type { Tone } from '@/lib/tokens';

import { Backdrop } from './Backdrop';
import { Band } from './Band';
import { Cover } from './Cover';
import type { LayoutProps } from './layoutProps';
import { Masthead } from './Masthead';
import { Print } from './Print';
import type { HeroPage, LayoutName } from '../../engine/heroPages';

interface HeroLayout {
  Layout: ComponentType<LayoutProps>;
  tone: Tone;
  variantTone: Tone;
}

export const HERO_LAYOUTS: Record<LayoutName, HeroLayout> = {
  cover: { Layout: Cover, tone: 'dark', variantTone: 'dark' },
  masthead: { Layout: Masthead, tone: 'dark', variantTone: 'dark' },
  backdrop: { Layout: Backdrop, tone: 'dark', variantTone: 'dark' },
  print: { Layout: Print, tone: 'light', variantTone: 'dark' },
  band: { Layout: Band, tone: 'dark', variantTone: 'light' },
};

export function toneOf({ layout, isVariant }: HeroPage): Tone {
  return HERO_LAYOUTS[layout][isVariant ? 'variantTone' : 'tone'];
}
