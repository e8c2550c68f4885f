import { clamp } from 'es-toolkit';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Scrim } from '@/components/ui/Scrim';
import { colors, radii, spacing, tint } from '@/lib/tokens';

import bloom from '../../../../assets/onboarding/bloom.webp';
import coast from '../../../../assets/onboarding/coast.webp';
import ridges from '../../../../assets/onboarding/ridges.webp';
import town from '../../../../assets/onboarding/town.webp';

const TALLEST = 210;
const SCENES = [
  { source: town, width: 130, height: 88 },
  { source: coast, width: 140, height: TALLEST },
  { source: bloom, width: 96, height: 96 },
  { source: ridges, width: 94, height: 138 },
];
/** What the rest of the page needs. On a small phone the pictures give way to it. */
const PAGE_WITHOUT_PICTURES = 634;

/** Pictures standing on the tideline, or their empty frames. */
export function Shoreline({ isEmpty }: { isEmpty?: boolean }): ReactNode {
  const frame = useSafeAreaFrame();
  const tallness = clamp((frame.height - PAGE_WITHOUT_PICTURES) / TALLEST, 0.4, 1.2);
  if (!isEmpty && frame.height < PAGE_WITHOUT_PICTURES) return null;

  const scenes = SCENES.map(({ source, width, height }) => (
    <View key={height} style={[styles.scene, { width, height: height * tallness }]}>
      {!isEmpty && <Image source={source} alt="" style={StyleSheet.absoluteFill} />}
      {isEmpty && height === TALLEST && <Icon name="lock-closed-outline" size={28} />}
    </View>
  ));

  return (
    <View aria-hidden style={[styles.shore, { marginTop: 22 * tallness }]}>
      <View style={styles.row}>{scenes}</View>
      <View style={styles.line} />
      <View style={[styles.water, { height: 72 * tallness ** 2 }]}>
        {!isEmpty && <View style={[styles.row, styles.reflection]}>{scenes}</View>}
        <Scrim edge="bottom" height="100%" opacity={1} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shore: { marginHorizontal: -spacing.xl, marginBottom: spacing.sm },
  row: { marginLeft: -50, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  scene: {
    borderRadius: radii.xs,
    backgroundColor: colors.raised,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { height: 1, marginVertical: spacing.xs, backgroundColor: tint(0.35) },
  water: { overflow: 'hidden' },
  reflection: { opacity: 0.3, transform: [{ scaleY: -1 }] },
});
