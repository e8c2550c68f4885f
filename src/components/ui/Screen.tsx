import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palettes, type Tone } from '@/lib/tokens';

import { ToneContext } from './tone';

interface Props {
  tone?: Tone;
  /** The tone of what lies under the status bar, where that is not the page. */
  statusTone?: Tone;
  /** The system bars to keep clear of. A tab's screen ends above the bottom one anyway. */
  clears?: 'top' | 'bottom' | 'both' | 'neither';
  children: ReactNode;
}

export function Screen({ tone = 'light', statusTone, clears = 'top', children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const page = {
    backgroundColor: palettes[tone].page,
    paddingTop: clears === 'top' || clears === 'both' ? insets.top : 0,
    paddingBottom: clears === 'bottom' || clears === 'both' ? insets.bottom : 0,
  };
  return (
    <ToneContext value={tone}>
      <View style={[styles.page, page]}>
        <StatusBarOver tone={statusTone ?? tone} />
        {children}
      </View>
    </ToneContext>
  );
}

/** Screens stay mounted out of sight, so only the one in focus may set the bar. */
export function StatusBarOver({ tone }: { tone: Tone }): ReactNode {
  return useIsFocused() && <StatusBar style={tone === 'dark' ? 'light' : 'dark'} animated />;
}

const styles = StyleSheet.create({ page: { flex: 1, overflow: 'hidden' } });
