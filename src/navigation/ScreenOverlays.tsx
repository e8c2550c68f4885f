import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetOpenContext } from '@/components/ui/Sheet';
import { ToastView } from '@/components/ui/ToastView';

/** Each screen hosts its own sheets and toasts, because on iOS a modal screen covers the root's. */
export function ScreenOverlays({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.fill}>
      <BottomSheetModalProvider>
        <View aria-hidden={isSheetOpen} collapsable={false} style={styles.fill}>
          <SheetOpenContext value={setIsSheetOpen}>{children}</SheetOpenContext>
        </View>
      </BottomSheetModalProvider>
      {isFocused && <ToastView />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
