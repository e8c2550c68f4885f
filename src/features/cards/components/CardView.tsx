import type { ReactNode, Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { fitWithin, type Size } from '@/lib/geometry';
import { shade } from '@/lib/tokens';

import { CARD_WIDTH } from '../engine/card';
import { CanvasContext, type Canvas, type CardLayout } from './styles/parts';

/** Large enough for lettering to be laid out truly, and a quarter of the memory. */
const SWATCH_RESOLUTION = 0.5;

interface Props extends Pick<Canvas, 'onDrawn'> {
  /** The view to capture. */
  ref?: Ref<View>;
  layout: CardLayout;
  room: Size;
  isSwatch?: boolean;
}

/** Lays the card out at its exported size, and shows it scaled down. */
export function CardView({ ref, layout, room, isSwatch, onDrawn }: Props): ReactNode {
  const unit = (isSwatch ? SWATCH_RESOLUTION : 1) / PixelRatio.get();
  const laidOut = { width: CARD_WIDTH * unit, height: layout.height * unit };
  const shown = fitWithin(laidOut, room);
  return (
    <View style={[styles.shown, shown]}>
      <View
        style={[styles.scaler, laidOut, { transform: [{ scale: shown.width / laidOut.width }] }]}
      >
        <View
          ref={ref}
          collapsable={false}
          style={[styles.paper, laidOut, { backgroundColor: layout.paper }]}
        >
          <CanvasContext value={{ unit, onDrawn }}>{layout.face}</CanvasContext>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { overflow: 'hidden', boxShadow: `0 2px 10px ${shade(0.16)}` },
  scaler: { transformOrigin: 'top left' },
  paper: { overflow: 'hidden' },
});
