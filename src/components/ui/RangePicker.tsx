import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, TOUCH_TARGET } from '@/lib/tokens';

import { Button } from './Button';
import { Text } from './Text';

interface Props {
  /** Their values must sort as text in the order of time. */
  options: { value: string; label: string }[];
  initial: [string, string];
  buttonLabel(from: string, to: string): string;
  onPick(from: string, to: string): void;
}

/** Two of the system's pickers and a button. A reversed range is put right. */
export function RangePicker({ options, initial, buttonLabel, onPick }: Props): ReactNode {
  const [first, setFirst] = useState(initial[0]);
  const [second, setSecond] = useState(initial[1]);
  const [from, to] = first <= second ? [first, second] : [second, first];

  function end(name: string, value: string, onChange: (value: string) => void): ReactNode {
    return (
      <View style={styles.end}>
        <Text variant="capitals" confined>
          {name}
        </Text>
        <Picker
          accessibilityLabel={name}
          selectedValue={value}
          onValueChange={onChange}
          style={styles.picker}
          itemStyle={styles.item}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    );
  }

  return (
    <View style={styles.range}>
      <View style={styles.ends}>
        {end('From', first, setFirst)}
        {end('To', second, setSecond)}
      </View>
      <Button label={buttonLabel(from, to)} onPress={() => onPick(from, to)} />
    </View>
  );
}

const styles = StyleSheet.create({
  range: { paddingVertical: spacing.sm, gap: spacing.lg },
  ends: { flexDirection: 'row', gap: spacing.md },
  end: { flex: 1, gap: spacing.sm },
  picker: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
    borderWidth: 0,
    borderRadius: radii.md,
    backgroundColor: colors.fill,
    color: colors.ink,
    fontSize: 16,
  },
  item: { color: colors.ink, fontSize: 17 },
});
