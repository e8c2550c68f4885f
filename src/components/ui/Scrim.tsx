import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';

import { shade } from '@/lib/tokens';

interface Props {
  edge: 'top' | 'bottom';
  height: DimensionValue;
  /** At the edge. */
  opacity: number;
  /** The share of the height over which it stays nearly that dark. */
  hold?: number;
}

/** Darkens one edge of a photo, so that white text can be read even over snow. */
export function Scrim({ edge, height, opacity, hold = 0.4 }: Props): ReactNode {
  const fromTop = edge === 'top';
  return (
    <LinearGradient
      colors={[shade(opacity), shade(opacity * 0.82), shade(opacity * 0.26), shade(0)]}
      locations={[0, hold, hold + (1 - hold) * 0.6, 1]}
      start={{ x: 0, y: fromTop ? 0 : 1 }}
      end={{ x: 0, y: fromTop ? 1 : 0 }}
      style={[styles.scrim, { height, [edge]: 0 }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
