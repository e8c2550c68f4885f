import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Scrim } from '@/components/ui/Scrim';
import { PhotoImage } from '@/features/photos/components/PhotoImage';
import { colors } from '@/lib/tokens';

import { useShowcaseIds } from '../api/pro.queries';

/** The relative heights of the tiles in each column. */
const COLUMNS = [
  [11, 12, 20],
  [17, 16, 10],
  [10, 18, 15],
];

/** The user's own photos, melting into black. */
export function Showcase(): ReactNode {
  const assetIds = useShowcaseIds(COLUMNS.flat().length);
  return (
    <View aria-hidden style={styles.wall}>
      {COLUMNS.map((heights, column) => (
        <View key={column} style={styles.column}>
          {heights.map((flex, row) => {
            const assetId = assetIds[row * COLUMNS.length + column];
            return (
              <View key={row} style={[styles.tile, { flex }]}>
                {!!assetId && <PhotoImage assetId={assetId} />}
              </View>
            );
          })}
        </View>
      ))}
      <Scrim edge="bottom" height="45%" opacity={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  wall: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '54%',
    flexDirection: 'row',
    gap: 2,
  },
  column: { flex: 1, gap: 2, opacity: 0.7 },
  tile: { backgroundColor: colors.raised },
});
