import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/lib/tokens';

import { Text } from './Text';

interface Props {
  title: string;
  /** 'heading' is for the dates in a grid. */
  variant?: 'capitals' | 'heading';
  /** At the right, in gray. */
  note?: string;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({
  title,
  variant = 'capitals',
  note,
  action,
  style,
}: Props): ReactNode {
  return (
    <View style={[styles.row, !!action && styles.besideAction, style]}>
      <Text role="heading" variant={variant} confined style={styles.title}>
        {title}
      </Text>
      {!!note && (
        <Text variant="caption" color="secondary" confined>
          {note}
        </Text>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginTop: spacing.xl,
    marginBottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  besideAction: { marginTop: spacing.sm, marginBottom: 0 },
  title: { flex: 1 },
});
