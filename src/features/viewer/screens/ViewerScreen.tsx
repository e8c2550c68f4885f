import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusBarOver } from '@/components/ui/Screen';
import { ToneContext } from '@/components/ui/tone';
import { PhotoPager } from '@/features/photos/components/PhotoPager';
import { useCurrentPage } from '@/features/photos/hooks/useCurrentPage';
import { useRecordShown } from '@/features/photos/hooks/useRecordShown';
import { useViewing } from '@/features/photos/store/viewing';
import { haptics } from '@/lib/haptics';
import type { StackProps } from '@/lib/routes';
import { turningActions } from '@/lib/spokenActions';
import { outOf } from '@/lib/words';

import { useRemainingIds } from '../api/viewer.queries';
import { DragToClose } from '../components/DragToClose';
import { ViewerFooter, ViewerHeader } from '../components/ViewerOverlay';
import { ZoomablePhoto } from '../components/ZoomablePhoto';
import { useHeldExit } from '../hooks/useHeldExit';

export function ViewerScreen({ navigation, route }: StackProps<'Viewer'>): ReactNode {
  const { startId, isReview = false } = route.params;
  const assetIds = useRemainingIds(route.params.assetIds, isReview);
  const [index, turnTo] = useCurrentPage(assetIds, startId);
  const currentId = assetIds[index];
  const [showsOverlay, setShowsOverlay] = useState(true);
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  const isZoomed = zoomedId === currentId;
  const isFocused = useIsFocused();

  const [isTurning, setIsTurning] = useState(false);
  // Android crashes when a screen is removed while its pager is still sliding.
  useHeldExit(isTurning);
  useRecordShown(isTurning ? undefined : currentId);
  useEffect(() => {
    if (currentId) useViewing.setState({ assetId: currentId });
    else if (isFocused) navigation.goBack();
  }, [currentId, isFocused, navigation]);
  useEffect(() => () => useViewing.setState({ assetId: null }), []);

  function close(): void {
    haptics.tap();
    navigation.goBack();
  }

  if (!currentId) return null;
  const counter = assetIds.length > 1 ? outOf(index + 1, assetIds.length) : null;
  return (
    <ToneContext value="dark">
      <View style={styles.screen} onAccessibilityEscape={close}>
        <StatusBarOver tone="dark" />
        <DragToClose
          isEnabled={!isZoomed}
          onClose={close}
          header={
            showsOverlay && <ViewerHeader assetId={currentId} counter={counter} onClose={close} />
          }
          footer={showsOverlay && <ViewerFooter assetId={currentId} isReview={isReview} />}
        >
          <PhotoPager
            testID="viewer"
            assetIds={assetIds}
            index={index}
            onTurn={turnTo}
            onMovingChange={setIsTurning}
            scrollEnabled={!isZoomed}
            renderPage={(assetId, number) => (
              <ZoomablePhoto
                assetId={assetId}
                isCurrent={number === index}
                isZoomed={assetId === zoomedId}
                actions={turningActions(assetIds, number, turnTo)}
                onTap={() => setShowsOverlay((shows) => !shows)}
                onZoomChange={(isNowZoomed) => setZoomedId(isNowZoomed ? assetId : null)}
              />
            )}
          />
        </DragToClose>
      </View>
    </ToneContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
