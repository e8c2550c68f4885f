import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { textStyles, type Palette } from '@/lib/tokens';

import { usePalette } from './tone';

const LARGEST_SCALE = 2;
/** For text in a frame that can't grow with it: bars, tiles and covers. */
export const CONFINED_SCALE = 1.3;

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: keyof Palette;
  centered?: boolean;
  confined?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  confined,
  style,
  ...props
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={confined ? CONFINED_SCALE : LARGEST_SCALE}
      style={[
        textStyles[variant],
        { color: palette[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
