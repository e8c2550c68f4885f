import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle, type ViewStyle } from 'react-native';

import { PhotoImage } from '@/features/photos/components/PhotoImage';
import { aspectOf, type Size } from '@/lib/geometry';
import { fonts } from '@/lib/tokens';

import { CARD_WIDTH, type CardContent } from '../../engine/card';

/** Lays a card out. Its height follows the photo's shape and the caption's length. */
export type CardStyle = (content: CardContent) => CardLayout;

export interface CardLayout {
  height: number;
  paper: string;
  /** How many times the photo is drawn. An export waits for them all. */
  pictures: number;
  face: ReactNode;
}

export interface Canvas {
  /** Points on screen for each pixel of the card. */
  unit: number;
  /** Called with each picture's name as it is drawn. */
  onDrawn?(name: string): void;
}

export const CanvasContext = createContext<Canvas>({ unit: 1 });

interface Frame {
  /** Centered on the card when absent. */
  x?: number;
  y: number;
  width: number;
  height?: number;
  radius?: number;
  style?: ViewStyle;
  children?: ReactNode;
}

export function Box({ x, y, width, height, radius = 0, style, children }: Frame): ReactNode {
  const { unit } = use(CanvasContext);
  const place = {
    left: (x ?? (CARD_WIDTH - width) / 2) * unit,
    top: y * unit,
    width: width * unit,
    height: height && height * unit,
    borderRadius: radius * unit,
  };
  return <View style={[styles.box, place, style]}>{children}</View>;
}

/** The photo, filling a window. It is sized by hand, since a capture ignores `contentFit`. */
export function Picture({
  picture,
  name,
  children,
  ...frame
}: Frame & Size & { picture: CardContent['picture']; name: string }): ReactNode {
  const { unit, onDrawn } = use(CanvasContext);
  const width = Math.max(frame.width, frame.height * aspectOf(picture)) * unit;
  return (
    <Box {...frame} style={{ ...styles.window, ...frame.style }}>
      <PhotoImage
        assetId={picture.assetId}
        onDisplay={() => onDrawn?.(name)}
        style={{ width, height: width / aspectOf(picture) }}
      />
      {children}
    </Box>
  );
}

interface LetteringProps {
  font: keyof typeof fonts;
  size: number;
  color: string;
  lineHeight?: number;
  tracking?: number;
  align?: TextStyle['textAlign'];
  children: ReactNode;
}

export function Lettering({
  font,
  size,
  color,
  lineHeight,
  tracking = 0,
  align,
  children,
}: LetteringProps): ReactNode {
  const { unit } = use(CanvasContext);
  const style = {
    fontFamily: fonts[font],
    fontSize: size * unit,
    lineHeight: (lineHeight ?? size * 1.3) * unit,
    letterSpacing: tracking * unit,
    textAlign: align,
    color,
  };
  return (
    <Text allowFontScaling={false} style={style}>
      {children}
    </Text>
  );
}

export const SPREAD: ViewStyle = { flexDirection: 'row', justifyContent: 'space-between' };

const styles = StyleSheet.create({
  box: { position: 'absolute' },
  window: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
