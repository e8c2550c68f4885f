import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { haptics } from '@/lib/haptics';
import { radii, TOUCH_TARGET } from '@/lib/tokens';

import { Tappable } from './Tappable';
import { Text } from './Text';
import { usePalette } from './tone';

interface Props<Value> {
  options: { value: Value; label: string }[];
  chosen: Value;
  onChoose(value: Value): void;
}

export function Segments<Value extends string>({
  options,
  chosen,
  onChoose,
}: Props<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: palette.fill }]}>
      {options.map(({ value, label }) => (
        <Tappable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          style={styles.target}
          onPress={() => {
            haptics.select();
            onChoose(value);
          }}
        >
          <View style={[styles.segment, value === chosen && { backgroundColor: palette.text }]}>
            <Text
              variant="smallMedium"
              color={value === chosen ? 'inverse' : 'text'}
              centered
              confined
            >
              {label}
            </Text>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, padding: 3 },
  segment: { flexGrow: 1, borderRadius: radii.pill, justifyContent: 'center' },
});
