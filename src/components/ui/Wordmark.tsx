import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

export function Wordmark(): ReactNode {
  return (
    <Text
      aria-label="Tideline"
      variant="captionStrong"
      allowFontScaling={false}
      style={styles.mark}
    >
      TIDELINE
    </Text>
  );
}

const styles = StyleSheet.create({ mark: { letterSpacing: 3.6 } });
