import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/lib/tokens';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { usePalette } from './tone';

export interface RowContent {
  label: string;
  /** A second line. */
  detail?: string;
  /** At the right, in gray. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
}

interface Props extends RowContent {
  onPress?(): void;
  /** Shows that the row leads to another screen. */
  opens?: boolean;
  trailing?: ReactNode;
  role?: 'switch' | 'radio';
  'aria-checked'?: boolean;
}

export function ListRow({
  label,
  detail,
  value,
  icon,
  leading,
  opens,
  trailing,
  onPress,
  ...props
}: Props): ReactNode {
  const style = [styles.row, { borderColor: usePalette().hairline }];
  const content = (
    <>
      {icon ? <Icon name={icon} /> : leading}
      <View style={styles.labels}>
        <Text variant="bodyMedium" confined={!!value}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        )}
      </View>
      {!!value && (
        <Text variant="small" color="secondary" confined style={styles.value}>
          {value}
        </Text>
      )}
      {opens ? <Icon name="chevron-forward" size={16} color={colors.faint} /> : trailing}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tappable onPress={onPress} style={style} {...props}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 49,
    paddingVertical: 6,
    borderBottomWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
