import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/lib/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { usePalette } from './tone';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  /** The ways on. */
  children?: ReactNode;
}

/** Fills the space of something that is empty, locked or has failed. */
export function Message({ icon, title, text, children }: Props): ReactNode {
  const palette = usePalette();
  return (
    <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
      <View style={[styles.disc, { backgroundColor: palette.fill }]}>
        <Icon name={icon} size={28} />
      </View>
      <Text role="heading" variant="nav" centered>
        {title}
      </Text>
      <Text variant="small" color="secondary" centered>
        {text}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    padding: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  disc: {
    width: 64,
    height: 64,
    marginBottom: 10,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { marginTop: spacing.lg, gap: spacing.md },
});
