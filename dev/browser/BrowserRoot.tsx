import { App } from '@/App';
import { colors, radii, spacing } from '@/lib/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type Rect,
} from 'react-native-safe-area-context';

import { browserControls, browserServices } from './browserServices';
import { PromptView } from './PromptView';
import { DevDrawer } from '../panel/DevDrawer';
import { DevPanel } from '../panel/DevPanel';

const NARROWEST_DESK = 720;
const SHORTEST_NOTCHED_PHONE = 740;
const LONGEST_CLICK_TRAVEL = 10;
const NOTCHED = { top: 47, bottom: 34, left: 0, right: 0 };
const UNNOTCHED = { top: 20, bottom: 0, left: 0, right: 0 };

// A browser would drag the image away in place of swiping it.
document.addEventListener('dragstart', (event) => event.preventDefault());

// A browser ends a mouse drag with a click, which would open whatever was dragged.
let pressedAt = { x: 0, y: 0 };
document.addEventListener('pointerdown', ({ x, y }) => (pressedAt = { x, y }), { capture: true });
document.addEventListener(
  'click',
  (event) => {
    const isFromPointer = event.detail > 0;
    const travel = Math.hypot(event.x - pressedAt.x, event.y - pressedAt.y);
    if (isFromPointer && travel > LONGEST_CLICK_TRAVEL) event.stopPropagation();
  },
  { capture: true },
);

// A phone keeps a covered screen laid out. Here it would collapse, and its lists lose their place.
const coveredScreens = new CSSStyleSheet();
coveredScreens.replaceSync(
  '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }',
);
document.adoptedStyleSheets.push(coveredScreens);

/** The app at a phone's size, with the dev panel beside it or, in a narrow window, under it. */
export default function BrowserRoot(): ReactNode {
  const isDesk = useWindowDimensions().width >= NARROWEST_DESK;
  const [frame, setFrame] = useState<Rect>();
  return (
    <View style={[styles.window, isDesk && styles.desk]}>
      <View
        testID="phone"
        style={[styles.phone, isDesk && styles.phoneOnDesk]}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        {frame && (
          <SafeAreaFrameContext value={frame}>
            <SafeAreaInsetsContext
              value={frame.height >= SHORTEST_NOTCHED_PHONE ? NOTCHED : UNNOTCHED}
            >
              <App services={browserServices} />
            </SafeAreaInsetsContext>
          </SafeAreaFrameContext>
        )}
        <PromptView />
      </View>
      {isDesk ? (
        <View style={styles.panel}>
          <DevPanel controls={browserControls} />
        </View>
      ) : (
        <DevDrawer controls={browserControls} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.fillStrong },
  desk: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  phone: {
    flex: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    overflow: 'hidden',
    userSelect: 'none',
  },
  phoneOnDesk: { maxWidth: 390, height: '100%', maxHeight: 844, borderRadius: radii.xl },
  panel: { width: 280, maxHeight: '100%', borderRadius: radii.lg, overflow: 'hidden' },
});
