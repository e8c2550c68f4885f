import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Scrim } from '@/components/ui/Scrim';
import { Text } from '@/components/ui/Text';
import { PhotoImage } from '@/features/photos/components/PhotoImage';
import type { Photo } from '@/features/photos/engine/photo';
import { colors, fonts, radii, shade, spacing } from '@/lib/tokens';

import { widgetLines } from '../engine/rotation';

export function WidgetPreview({ photo }: { photo: Photo | undefined }): ReactNode {
  return (
    <View style={styles.wallpaper}>
      <View accessible testID="widget preview" style={[styles.widget, !photo && styles.empty]}>
        {photo ? (
          <>
            <PhotoImage assetId={photo.assetId} />
            <Scrim edge="bottom" height="55%" opacity={0.66} />
            <Text color="inverse" allowFontScaling={false} numberOfLines={1} style={styles.place}>
              {widgetLines(photo).place}
            </Text>
            <Text variant="label" color="inverse" allowFontScaling={false}>
              {widgetLines(photo).date}
            </Text>
          </>
        ) : (
          <>
            <Icon name="heart-outline" size={28} />
            <Text variant="smallStrong" confined>
              Add favorites in the app
            </Text>
          </>
        )}
      </View>
      <Text variant="caption" color="secondary" centered>
        To add it, touch and hold your Home Screen.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    marginHorizontal: -spacing.xl,
    padding: spacing.xl,
    paddingBottom: 14,
    backgroundColor: colors.fill,
    gap: spacing.md,
  },
  widget: {
    aspectRatio: 2.14,
    padding: 14,
    borderRadius: radii.xl,
    backgroundColor: colors.white,
    boxShadow: `0 4px 14px ${shade(0.14)}`,
    overflow: 'hidden',
    justifyContent: 'flex-end',
  },
  empty: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  place: { fontFamily: fonts.serifItalic, fontSize: 24, lineHeight: 30 },
});
