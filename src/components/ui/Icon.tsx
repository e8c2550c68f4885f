import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { usePalette } from './tone';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 22, color }: Props): ReactNode {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette.text} />;
}
