import { chunk, clamp, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { FadeIn } from '@/components/ui/FadeIn';
import { PhotoImage } from '@/features/photos/components/PhotoImage';
import { colors, radii, spacing } from '@/lib/tokens';

import { useNewestIds } from '../api/onboarding.queries';

const COLUMNS = 6;
const ROW_HEIGHT = 58;
const PAGE_WITHOUT_WALL = 510;
const STAGGER = 40;

/** The user's newest photos, which fill in as the index does. */
export function FillingWall({ share }: { share: number }): ReactNode {
  const rows = clamp(
    Math.floor((useSafeAreaFrame().height - PAGE_WITHOUT_WALL) / ROW_HEIGHT),
    1,
    4,
  );
  const tiles = rows * COLUMNS;
  const assetIds = useNewestIds(tiles).slice(0, Math.ceil((tiles * (1 + share)) / 2));
  return (
    <View aria-hidden style={styles.wall}>
      {chunk(range(tiles), COLUMNS).map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((tile) => (
            <View key={tile} style={styles.tile}>
              {!!assetIds[tile] && (
                <FadeIn delay={tile * STAGGER} style={StyleSheet.absoluteFill}>
                  <PhotoImage assetId={assetIds[tile]} />
                </FadeIn>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wall: { marginTop: spacing.lg, gap: 3 },
  row: { flexDirection: 'row', gap: 3 },
  tile: {
    flex: 1,
    aspectRatio: 1,
    borderRadius: radii.xs,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
});
