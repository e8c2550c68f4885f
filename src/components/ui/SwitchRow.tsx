import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { haptics } from '@/lib/haptics';
import { colors, radii, shade } from '@/lib/tokens';

import { ListRow, type RowContent } from './ListRow';

const KNOB_TRAVEL = 20;

interface Props extends RowContent {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that it is one large target with one name. */
export function SwitchRow({ isOn, onChange, ...content }: Props): ReactNode {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? KNOB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <ListRow
      {...content}
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        haptics.select();
        onChange(!isOn);
      }}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.knob, slide]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: radii.pill, backgroundColor: colors.fillStrong },
  trackOn: { backgroundColor: colors.ink },
  knob: {
    width: 27,
    height: 27,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    boxShadow: `0 1px 4px ${shade(0.3)}`,
  },
});
