import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { DiscButton } from '@/components/ui/DiscButton';
import { colors, palettes, spacing, TOUCH_TARGET } from '@/lib/tokens';

import { ACTION_LABELS, type Action } from '../engine/actions';
import type { SwipeAction } from '../engine/swipe';

const LARGE = 56;
const QUICK = { duration: 120 };

interface Props {
  lean: SharedValue<SwipeAction | null>;
  canUndo: boolean;
  onAct(action: Action): void;
  onUndo(): void;
}

export function ActionBar({ lean, canUndo, onAct, onUndo }: Props): ReactNode {
  function button(
    action: Action,
    look: Omit<ComponentProps<typeof DiscButton>, 'label' | 'onPress'>,
  ): ReactNode {
    return (
      <Spotlight lean={lean} action={action}>
        <DiscButton
          showsLabel
          label={ACTION_LABELS[action]}
          onPress={() => onAct(action)}
          {...look}
        />
      </Spotlight>
    );
  }

  return (
    <View style={styles.bar}>
      {button('markDelete', {
        icon: 'trash-outline',
        bare: true,
        iconColor: palettes.dark.danger,
        discStyle: [styles.small, styles.trash],
      })}
      <View style={styles.divider} />
      <Spotlight lean={lean}>
        <DiscButton
          showsLabel
          icon="arrow-undo-outline"
          label="Undo"
          discStyle={styles.small}
          disabled={!canUndo}
          onPress={onUndo}
        />
      </Spotlight>
      {button('skip', { icon: 'play-skip-forward-outline', size: LARGE })}
      {button('favorite', { icon: 'heart-outline', size: LARGE })}
      {button('keep', {
        icon: 'checkmark',
        size: LARGE,
        iconColor: colors.ink,
        discStyle: styles.keep,
      })}
    </View>
  );
}

/** During a drag, lights up if its action is the one meant, and dims if not. */
export function Spotlight({
  lean,
  action,
  children,
}: {
  lean: Props['lean'];
  action?: Action;
  children: ReactNode;
}): ReactNode {
  const light = useAnimatedStyle(() => {
    const isMeant = lean.get() === action;
    return {
      opacity: withTiming(lean.get() === null || isMeant ? 1 : 0.35, QUICK),
      transform: [{ scale: withTiming(isMeant ? 1.1 : 1, QUICK) }],
    };
  });
  return <Animated.View style={light}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  small: { marginVertical: (LARGE - TOUCH_TARGET) / 2 },
  trash: { borderWidth: 1, borderColor: palettes.light.danger },
  keep: { backgroundColor: colors.white },
  divider: { width: 1, height: 32, marginTop: spacing.md, backgroundColor: palettes.dark.outline },
});
