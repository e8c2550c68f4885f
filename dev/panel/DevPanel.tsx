import { SECOND } from '@/lib/time';
import { colors, palettes, radii, spacing } from '@/lib/tokens';
import dayjs from 'dayjs';
import { useEffect, useReducer, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { DevControls } from '../devKit';
import { panelRows } from './panelRows';

export function DevPanel({ controls }: { controls: DevControls }): ReactNode {
  const look = (): { time: number; rows: ReturnType<typeof panelRows> } => ({
    time: controls.clock.now(),
    rows: panelRows(controls),
  });
  const [{ time, rows }, lookAgain] = useReducer(look, null, look);
  useEffect(() => {
    const timer = setInterval(lookAgain, SECOND);
    return () => clearInterval(timer);
  }, []);

  return (
    <ScrollView testID="dev panel" style={styles.panel} contentContainerStyle={styles.rows}>
      <Text style={styles.label}>{dayjs(time).format('dddd, MMMM D, YYYY, HH:mm')}</Text>
      {Object.entries(rows).map(([title, buttons]) => (
        <View key={title} style={styles.row}>
          <Text style={styles.title}>{title}</Text>
          {buttons.map(({ label, isOn, run }) => (
            <Pressable
              key={label}
              role="button"
              style={[styles.button, isOn && styles.buttonOn]}
              onPress={() => {
                run();
                lookAgain();
              }}
            >
              <Text style={[styles.label, isOn && styles.labelOn]}>{label}</Text>
            </Pressable>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.raised },
  rows: { padding: spacing.lg, gap: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  title: { width: '100%', color: palettes.dark.secondary, fontSize: 12 },
  button: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.sm,
    backgroundColor: colors.raisedStrong,
  },
  buttonOn: { backgroundColor: colors.white },
  label: { color: colors.white, fontSize: 13 },
  labelOn: { color: colors.ink },
});
