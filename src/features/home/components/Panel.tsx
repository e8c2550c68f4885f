import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Grabber, SHEET_SPRING } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { ToneContext } from '@/components/ui/tone';
import type { Edition } from '@/features/recommendations/api/today.api';
import { haptics } from '@/lib/haptics';
import { colors, radii, spacing, TOUCH_TARGET } from '@/lib/tokens';
import { useServices } from '@/services/context';

import { OnThisDay } from './OnThisDay';
import { Suggestions } from './Suggestions';
import { TodaysCollection } from './TodaysCollection';

const PULLED_AWAY = -1;
const RESTING = 0;
const OPEN = 1;

interface Props {
  edition: Edition;
  notices: ReactNode;
  restingHeight: number;
  openHeight: number;
  /** Set to how far below its resting place the panel has been pulled. */
  pull: SharedValue<number>;
  isOpen: boolean;
  onPullAway(): void;
  onOpenChange(isOpen: boolean): void;
  onMovingChange(isMoving: boolean): void;
}

export function Panel({
  edition,
  notices,
  restingHeight,
  openHeight,
  pull,
  isOpen,
  onPullAway,
  onOpenChange,
  onMovingChange,
}: Props): ReactNode {
  const { lifecycle } = useServices();
  const sheet = useRef<BottomSheet>(null);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const openness = useSharedValue(PULLED_AWAY);
  const isLaidOut = useSharedValue(false);

  useEffect(() => lifecycle.onForeground(() => sheet.current?.snapToIndex(RESTING)), [lifecycle]);

  useAnimatedReaction(
    () => openness.get(),
    (index) => {
      // Until its first layout the sheet reports itself as pulled away.
      if (index > -0.01) isLaidOut.set(true);
      if (isLaidOut.get()) pull.set(Math.max(0, -index) * restingHeight);
    },
  );
  useAnimatedReaction(
    () => Math.abs(openness.get() - Math.round(openness.get())) > 0.01,
    (isMoving, wasMoving) => {
      if (isMoving !== (wasMoving ?? false)) scheduleOnRN(onMovingChange, isMoving);
    },
  );

  function handleRelease(to: number): void {
    onOpenChange(to === OPEN);
    if (to === RESTING) scroller.current?.scrollTo({ y: 0 });
    if (to !== PULLED_AWAY) return;
    haptics.tap();
    onPullAway();
    sheet.current?.snapToIndex(RESTING);
  }

  const renderHandle = (): ReactNode => (
    <Tappable
      aria-label={isOpen ? 'Lower the panel' : 'Raise the panel'}
      onPress={() => sheet.current?.snapToIndex(isOpen ? RESTING : OPEN)}
      style={styles.handle}
    >
      <Grabber />
    </Tappable>
  );

  const { date, onThisDay, collection, suggestions } = edition;
  return (
    <ToneContext value="light">
      <BottomSheet
        ref={sheet}
        accessible={false}
        snapPoints={[restingHeight, openHeight]}
        enableDynamicSizing={false}
        enablePanDownToClose
        animateOnMount={false}
        animatedIndex={openness}
        animationConfigs={SHEET_SPRING}
        activeOffsetY={[-8, 8]}
        failOffsetX={[-12, 12]}
        onAnimate={(_from, to) => handleRelease(to)}
        // With Reduce Motion the sheet arrives at once, and skips `onAnimate`.
        onChange={handleRelease}
        handleComponent={renderHandle}
        backgroundComponent={Paper}
      >
        <BottomSheetScrollView
          ref={scroller}
          contentContainerStyle={styles.content}
          showsVerticalScrollIndicator={false}
        >
          {notices}
          <View style={styles.sections}>
            {onThisDay.length > 0 && (
              <OnThisDay today={date} years={onThisDay} openness={openness} />
            )}
            {collection && <TodaysCollection story={collection} />}
            {suggestions.length > 0 && <Suggestions suggestions={suggestions} />}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </ToneContext>
  );
}

function Paper({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.paper]} />;
}

const styles = StyleSheet.create({
  paper: {
    backgroundColor: colors.white,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  // Its target reaches down over the first line of the content, which has none of its own there.
  handle: { width: 88, height: TOUCH_TARGET, marginBottom: -24, alignSelf: 'center', zIndex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  sections: { gap: 28 },
});
