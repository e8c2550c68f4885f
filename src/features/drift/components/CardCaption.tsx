import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Headline } from '@/components/ui/Headline';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/features/photos/components/Thumbnail';
import type { Photo } from '@/features/photos/engine/photo';
import { dateAndAge, photoTitle } from '@/features/photos/engine/photoLabels';
import { useOpenDay } from '@/features/photos/hooks/useOpenDay';
import { colors, radii, spacing, TOUCH_TARGET } from '@/lib/tokens';
import { useToday } from '@/services/context';

/** Place, date and age, over the shots taken around the photo. Its height never changes. */
export function CardCaption({ photo, strip }: { photo: Photo; strip: Photo[] }): ReactNode {
  const today = useToday();
  const openDay = useOpenDay();
  const { day, assetId } = photo;
  return (
    <View style={styles.caption}>
      <Headline size={22} title={photoTitle(photo)} numberOfLines={1} />
      <Text variant="caption" color="secondary" confined numberOfLines={1}>
        {dateAndAge(photo, today)}
      </Text>
      {day !== null && strip.length > 1 ? (
        <Tappable
          aria-label="See that day"
          onPress={() => openDay([day], assetId)}
          style={styles.strip}
        >
          {strip.map((shot) => (
            <Thumbnail
              key={shot.assetId}
              assetId={shot.assetId}
              style={shot.assetId === assetId ? styles.current : styles.neighbor}
            />
          ))}
        </Tappable>
      ) : (
        <View style={styles.strip} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: 14, paddingHorizontal: spacing.lg, alignItems: 'center' },
  strip: {
    height: TOUCH_TARGET,
    marginTop: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
  neighbor: { width: 36, height: 36, borderRadius: radii.xs, opacity: 0.7 },
  current: {
    width: 42,
    height: 42,
    marginHorizontal: 2,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.white,
  },
});
