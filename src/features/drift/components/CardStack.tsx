import { uniqBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Photo } from '@/features/photos/engine/photo';
import { fitWithin } from '@/lib/geometry';
import { useStackNavigation } from '@/lib/routes';
import { spacing } from '@/lib/tokens';

import { PEEK, SwipeCard } from './SwipeCard';
import { ACTION_LABELS, ACTIONS, type Action, type Decision } from '../engine/actions';
import type { SwipeAction } from '../engine/swipe';
import type { SessionState } from '../store/session';

const CARDS_LOADED = 3;

interface Props extends Pick<SessionState, 'cards' | 'departed' | 'returned'> {
  lean: SharedValue<SwipeAction | null>;
  onDecide(decision: Decision): void;
  /** Lies on the top card. */
  children: ReactNode;
}

export function CardStack({
  cards,
  departed,
  returned,
  lean,
  onDecide,
  children,
}: Props): ReactNode {
  const navigation = useStackNavigation();
  const window = useSafeAreaFrame();
  const [height, setHeight] = useState(window.height / 2);
  const room = { width: window.width - 2 * spacing.lg, height };

  const flying = departed.map(({ card, action }) => ({ photo: card, depth: 0, leftBy: action }));
  const waiting = cards.slice(0, CARDS_LOADED).map((photo, depth) => ({ photo, depth }));
  // Back to front. One key serves a card from the back of the stack until it has flown.
  const stack = uniqBy<{ photo: Photo; depth: number; leftBy?: Action }, number>(
    [...waiting.reverse(), ...flying],
    ({ photo }) => photo.id,
  );

  return (
    <View
      testID="cards"
      style={styles.stage}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
    >
      {stack.map(({ photo, depth, leftBy }) => {
        const { assetId } = photo;
        const isTop = depth === 0 && !leftBy;
        const zoom = (): void =>
          navigation.navigate('Viewer', { assetIds: [assetId], startId: assetId });
        const decide = (action: Action): void => onDecide({ assetId, action });
        return (
          <SwipeCard
            key={assetId}
            photo={photo}
            depth={depth}
            size={fitWithin(photo, room)}
            frame={fitWithin(depth === 0 ? photo : (cards[0] ?? photo), room)}
            isTop={isTop}
            leftBy={leftBy}
            returnsFrom={returned?.assetId === assetId ? returned.action : undefined}
            lean={lean}
            onSwipe={decide}
            onTap={zoom}
            actions={[
              ...ACTIONS.map((action) => ({
                label: ACTION_LABELS[action],
                run: () => decide(action),
              })),
              { label: 'View full screen', run: zoom },
            ]}
          >
            {isTop && children}
          </SwipeCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    marginTop: 2 * PEEK + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    zIndex: 1,
  },
});
