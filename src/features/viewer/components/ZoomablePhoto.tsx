import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { usePhoto } from '@/features/photos/api/photos.queries';
import { LargePhoto } from '@/features/photos/components/LargePhoto';
import { PhotoImage } from '@/features/photos/components/PhotoImage';
import { describePhoto } from '@/features/photos/engine/photoLabels';
import { fitWithin } from '@/lib/geometry';
import { spokenActions, type SpokenAction } from '@/lib/spokenActions';

const MOST_ZOOM = 4;
/** An image is decoded at its view's size, so zooming lays a larger one over the first. */
const SHARPNESS = 2.5;

interface Props {
  assetId: string;
  isCurrent: boolean;
  isZoomed: boolean;
  actions: SpokenAction[];
  onTap(): void;
  onZoomChange(isZoomed: boolean): void;
}

export function ZoomablePhoto({
  assetId,
  isCurrent,
  isZoomed,
  actions,
  onTap,
  onZoomChange,
}: Props): ReactNode {
  const frame = useSafeAreaFrame();
  const { data: photo } = usePhoto(assetId);
  const zoom = useRef<ResumableZoomRefType>(null);

  useEffect(() => {
    if (!isCurrent) zoom.current?.reset(false);
  }, [isCurrent]);

  if (!photo) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={describePhoto(photo)}
      style={styles.page}
      {...spokenActions(actions)}
    >
      <ResumableZoom
        ref={zoom}
        extendGestures
        maxScale={MOST_ZOOM}
        // Until the photo is zoomed, drags belong to the pager and to closing.
        panEnabled={isZoomed}
        onTap={onTap}
        onPinchStart={() => onZoomChange(true)}
        onGestureEnd={() => onZoomChange((zoom.current?.getState().scale ?? 1) > 1.01)}
      >
        <View>
          <LargePhoto assetId={assetId} isCurrent={isCurrent} style={fitWithin(photo, frame)} />
          {isZoomed && (
            <View style={styles.sharpCopy}>
              <PhotoImage assetId={assetId} />
            </View>
          )}
        </View>
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  sharpCopy: {
    position: 'absolute',
    width: `${100 * SHARPNESS}%`,
    height: `${100 * SHARPNESS}%`,
    transformOrigin: 'top left',
    transform: [{ scale: 1 / SHARPNESS }],
  },
});
