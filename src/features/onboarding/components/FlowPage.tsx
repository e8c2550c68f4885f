import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Wordmark } from '@/components/ui/Wordmark';
import { spacing, TOUCH_TARGET } from '@/lib/tokens';
import { useHideSplash } from '@/lib/useHideSplash';

/** The buttons of these first screens are squarer than the pills inside the app. */
export const FLOW_BUTTON = { minHeight: 54, borderRadius: 14 };

/** A black page that scrolls, over buttons that stay put. */
export function FlowPage({ children, foot }: { children: ReactNode; foot?: ReactNode }): ReactNode {
  useHideSplash(true);
  return (
    <Screen tone="dark" clears="both">
      <ScrollView contentContainerStyle={styles.page}>
        <View style={styles.wordmark}>
          <Wordmark />
        </View>
        {children}
      </ScrollView>
      {foot && <View style={styles.foot}>{foot}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: spacing.xl, overflow: 'hidden' },
  wordmark: { height: TOUCH_TARGET, justifyContent: 'center' },
  foot: {
    minHeight: 96,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    gap: spacing.sm,
  },
});
