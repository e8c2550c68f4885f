import { colors } from '@/lib/tokens';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { DevControls } from '../devKit';
import { DevPanel } from './DevPanel';

/** A strip that unfolds the dev panel. It takes its room from the app, so it covers nothing. */
export function DevDrawer({ controls }: { controls: DevControls }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={isOpen && styles.open}>
      <Pressable role="button" onPress={() => setIsOpen(!isOpen)} style={styles.strip}>
        <Text style={styles.label}>{isOpen ? 'Close dev panel' : 'Dev panel'}</Text>
      </Pressable>
      {isOpen && <DevPanel controls={controls} />}
    </View>
  );
}

const styles = StyleSheet.create({
  open: { height: 260 },
  strip: {
    height: 24,
    backgroundColor: colors.raisedStrong,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { color: colors.white, fontSize: 11 },
});
