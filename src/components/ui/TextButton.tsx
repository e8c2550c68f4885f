import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/lib/tokens';

import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress(): void;
  /** For when the label alone doesn't say what it acts on. */
  'aria-label'?: string;
  quiet?: boolean;
  disabled?: boolean;
}

export function TextButton({ label, quiet, ...props }: Props): ReactNode {
  return (
    <Tappable style={styles.target} {...props}>
      <Text
        variant={quiet ? 'caption' : 'smallStrong'}
        color={quiet ? 'secondary' : 'text'}
        confined
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
