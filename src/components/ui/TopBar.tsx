import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '@/lib/routes';
import { spacing, TOUCH_TARGET } from '@/lib/tokens';

import { DiscButton } from './DiscButton';
import { Text } from './Text';

interface Props {
  title?: string;
  /** A screen that covers the app closes; one that was pushed goes back. */
  closes?: boolean;
  action?: ReactNode;
}

export function TopBar({ title, closes, action }: Props): ReactNode {
  const navigation = useStackNavigation();
  return (
    <View style={styles.bar}>
      <DiscButton
        bare
        icon={closes ? 'close' : 'chevron-back'}
        label={closes ? 'Close' : 'Back'}
        onPress={navigation.goBack}
      />
      {!!title && (
        <Text role="heading" variant="nav" confined numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: { flexShrink: 1 },
  action: { width: TOUCH_TARGET },
});
