import { useImperativeHandle, useRef } from 'react';
import PagerView, {
  type PageScrollStateChangedNativeEvent,
  type PagerViewOnPageScrollEvent,
  type PagerViewOnPageSelectedEvent,
} from 'react-native-pager-view';
import Animated, { useEvent } from 'react-native-reanimated';

import type { PagerProps } from '@/services/pager';

const AnimatedPagerView = Animated.createAnimatedComponent(PagerView);

export function Pager({ ref, position, onPageChange, onMovingChange, ...viewProps }: PagerProps) {
  const view = useRef<PagerView>(null);
  const page = useRef(viewProps.initialPage);

  useImperativeHandle(ref, () => ({
    jumpTo: (target) => view.current?.setPageWithoutAnimation(target),
  }));

  const followScroll = useEvent<PagerViewOnPageScrollEvent>(
    (event) => {
      'worklet';
      position?.set(event.position + event.offset);
    },
    ['onPageScroll'],
  );

  function reportPage({ nativeEvent }: PagerViewOnPageSelectedEvent) {
    // The native view also announces the page that it starts on.
    if (nativeEvent.position === page.current) return;
    page.current = nativeEvent.position;
    onPageChange(nativeEvent.position);
  }

  function reportMoving({ nativeEvent }: PageScrollStateChangedNativeEvent) {
    if (nativeEvent.pageScrollState === 'dragging') onMovingChange?.(true);
    if (nativeEvent.pageScrollState === 'idle') onMovingChange?.(false);
  }

  return (
    <AnimatedPagerView
      {...viewProps}
      ref={view}
      onPageScroll={followScroll}
      onPageSelected={reportPage}
      onPageScrollStateChanged={reportMoving}
    />
  );
}
