import type { ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

export interface PagerHandle {
  jumpTo(page: number): void;
}

export interface PagerProps {
  ref?: Ref<PagerHandle>;
  /** One keyed view a page. */
  children: ReactElement[];
  initialPage: number;
  /** Follows the finger on the UI thread: 1.5 is halfway from page 1 to page 2. */
  position?: SharedValue<number>;
  scrollEnabled?: boolean;
  /** Called after a swipe or `jumpTo`. */
  onPageChange(page: number): void;
  /** True from the start of a drag until the pages are at rest. */
  onMovingChange?(isMoving: boolean): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}
