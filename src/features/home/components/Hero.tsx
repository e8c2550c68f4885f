import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { PhotoPager } from '@/features/photos/components/PhotoPager';
import { assetIdsOf } from '@/features/photos/engine/photo';
import { useCurrentPage } from '@/features/photos/hooks/useCurrentPage';
import { useRecordShown } from '@/features/photos/hooks/useRecordShown';
import { useViewing } from '@/features/photos/store/viewing';
import { useHemisphere } from '@/features/preferences/api/settings.queries';
import type { Edition } from '@/features/recommendations/api/today.api';
import { useStackNavigation } from '@/lib/routes';
import { turningActions } from '@/lib/spokenActions';
import { useHideSplash } from '@/lib/useHideSplash';

import { HeroHeader } from './HeroHeader';
import { HeroPageView } from './HeroPageView';
import { toneOf } from './layouts';
import { planPages } from '../engine/heroPages';
import type { HeroFrame } from './layouts/layoutProps';

export interface HeroHandle {
  openViewer(): void;
}

interface Props {
  ref: Ref<HeroHandle>;
  edition: Edition;
  frame: HeroFrame;
  /** How far down the panel is pulled. The hero grows to follow it. */
  pull: SharedValue<number>;
  /** False while the pages move, or the panel covers them. */
  isSettled: boolean;
  onMovingChange(isMoving: boolean): void;
}

export function Hero({ ref, edition, frame, pull, isSettled, onMovingChange }: Props): ReactNode {
  const navigation = useStackNavigation();
  const pages = planPages(edition.hero, frame, useHemisphere());
  const assetIds = assetIdsOf(edition.hero);
  const [index, turnTo] = useCurrentPage(assetIds);
  const currentPage = pages[index];
  const position = useSharedValue(0);
  const [isDrawn, setIsDrawn] = useState(false);

  useHideSplash(isDrawn);
  useRecordShown(isSettled ? assetIds[index] : undefined);

  function openViewer(): void {
    if (currentPage)
      navigation.navigate('Viewer', { assetIds, startId: currentPage.photo.assetId });
  }
  useImperativeHandle(ref, () => ({ openViewer }));

  const followViewer = useEffectEvent((assetId: string | null) => {
    if (assetId && assetIds.includes(assetId)) turnTo(assetId);
  });
  useEffect(() => useViewing.subscribe(({ assetId }) => followViewer(assetId)), []);

  const { height } = frame;
  const stretch = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + pull.get() / height }],
  }));

  function renderPage(_assetId: string, number: number): ReactNode {
    const page = pages[number];
    if (!page) return null;
    return (
      <HeroPageView
        page={page}
        index={number}
        position={position}
        pull={pull}
        today={edition.date}
        frame={frame}
        isCurrent={number === index}
        actions={[
          { label: 'View full screen', run: openViewer },
          ...turningActions(assetIds, number, turnTo),
        ]}
        onDisplay={() => number === index && setIsDrawn(true)}
      />
    );
  }

  return (
    <>
      <Animated.View style={[styles.hero, { height }, stretch]}>
        <PhotoPager
          testID="hero"
          assetIds={assetIds}
          index={index}
          position={position}
          renderPage={renderPage}
          onTurn={turnTo}
          onMovingChange={onMovingChange}
        />
      </Animated.View>
      {currentPage && (
        <HeroHeader tone={toneOf(currentPage)} pageCount={pages.length} position={position} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ hero: { transformOrigin: 'top' } });
