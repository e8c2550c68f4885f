import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { LibraryBanner } from '@/features/indexing/components/LibraryBanner';
import { useViewing } from '@/features/photos/store/viewing';
import type { Edition } from '@/features/recommendations/api/today.api';
import { colors, radii, spacing, TAB_BAR_HEIGHT, TOUCH_TARGET } from '@/lib/tokens';

import { Hero, type HeroHandle } from './Hero';
import { IndexingNote } from './IndexingNote';
import { Panel } from './Panel';
import { PullHint } from './PullHint';

const RESTING_PANEL_HEIGHT = 168;

/** The hero and its panel. They take up a newer edition only while nobody is using them. */
export function FrontPage({ latest }: { latest: Edition }): ReactNode {
  const hero = useRef<HeroHandle>(null);
  const pull = useSharedValue(0);
  const [isTouched, setIsTouched] = useState(false);
  const [isHeroMoving, setIsHeroMoving] = useState(false);
  const [isPanelMoving, setIsPanelMoving] = useState(false);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [noticesHeight, setNoticesHeight] = useState(0);

  const isViewerOpen = useViewing(({ assetId }) => assetId !== null);
  const isInUse = isTouched || isHeroMoving || isPanelMoving || isViewerOpen;
  const [edition, setEdition] = useState(latest);
  if (!isInUse && edition !== latest) setEdition(latest);

  const window = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const height = window.height - TAB_BAR_HEIGHT - insets.bottom;
  const panelTop = height - RESTING_PANEL_HEIGHT - noticesHeight;
  const stageTop = insets.top + TOUCH_TARGET;
  const frame = {
    width: window.width,
    height: panelTop + radii.sheet,
    stage: { top: stageTop, height: panelTop - stageTop },
  };

  return (
    <View
      testID="home"
      style={styles.page}
      onTouchStart={() => setIsTouched(true)}
      onTouchEnd={() => setIsTouched(false)}
      onTouchCancel={() => setIsTouched(false)}
    >
      <Hero
        key={edition.heroKey}
        ref={hero}
        edition={edition}
        frame={frame}
        pull={pull}
        isSettled={!isHeroMoving && !isPanelOpen}
        onMovingChange={setIsHeroMoving}
      />
      <Panel
        edition={edition}
        restingHeight={height - panelTop}
        openHeight={height - insets.top - spacing.sm}
        pull={pull}
        isOpen={isPanelOpen}
        onPullAway={() => hero.current?.openViewer()}
        onOpenChange={setIsPanelOpen}
        onMovingChange={setIsPanelMoving}
        notices={
          <View onLayout={({ nativeEvent }) => setNoticesHeight(nativeEvent.layout.height)}>
            <IndexingNote />
            <LibraryBanner />
          </View>
        }
      />
      <PullHint panelTop={panelTop} isPanelAtRest={!isPanelOpen && !isPanelMoving} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.black, overflow: 'hidden' },
});
