import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { palettes, spacing } from '@/lib/tokens';

export function Point({
  icon,
  title,
  text,
}: {
  icon: IconName;
  title: string;
  text: string;
}): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} />
      <View style={styles.words}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="secondary">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 13,
    borderTopWidth: 1,
    borderColor: palettes.dark.hairline,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  words: { flex: 1, gap: 2 },
});
