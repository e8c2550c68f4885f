import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

export function TabTitle({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="screenTitle" confined>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
