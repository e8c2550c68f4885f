import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';
import { useStackNavigation } from '@/lib/routes';
import { colors } from '@/lib/tokens';

import { PhotoImage } from './PhotoImage';
import type { Photo } from '../engine/photo';
import { describePhoto } from '../engine/photoLabels';

interface Props {
  photo: Photo;
  style: StyleProp<ViewStyle>;
}

/** A small photo that opens Photo Detail. */
export function PhotoTile({ photo, style }: Props): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Tappable
      aria-label={describePhoto(photo)}
      onPress={() => navigation.push('Detail', { assetId: photo.assetId })}
      style={[styles.tile, style]}
    >
      <PhotoImage assetId={photo.assetId} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { backgroundColor: colors.fillStrong, overflow: 'hidden' },
});
