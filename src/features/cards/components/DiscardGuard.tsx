import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useStackNavigation } from '@/lib/routes';
import { spacing } from '@/lib/tokens';

/** Asks before a caption that went nowhere is lost, however the screen is left. */
export function DiscardGuard({ isArmed }: { isArmed: boolean }): ReactNode {
  const navigation = useStackNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  usePreventRemove(isArmed, ({ data }) => setExit(data.action));

  if (!exit) return null;
  return (
    <Sheet title="Discard this card?" onClose={() => setExit(null)}>
      <View style={styles.choices}>
        <Button label="Keep editing" onPress={() => setExit(null)} />
        <Button kind="secondary" label="Discard" onPress={() => navigation.dispatch(exit)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ choices: { padding: spacing.lg, gap: spacing.md } });
