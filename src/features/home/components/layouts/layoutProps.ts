import type { DerivedValue } from 'react-native-reanimated';

import type { Size } from '@/lib/geometry';

import type { HeroPage } from '../../engine/heroPages';

export interface HeroFrame extends Size {
  /** The clear space between the wordmark and the panel. */
  stage: { top: number; height: number };
}

export interface LayoutProps extends HeroPage {
  frame: HeroFrame;
  date: string;
  age: string | null;
  isCurrent: boolean;
  /** How many pages the pager is past this one: -1 to 1 while it is in view. */
  offset: DerivedValue<number>;
  /** How far down the panel is pulled. */
  pull: DerivedValue<number>;
  onDisplay(): void;
}
