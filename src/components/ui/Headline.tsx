import type { ReactNode } from 'react';

import { fonts } from '@/lib/tokens';
import type { Title } from '@/lib/words';

import { Text } from './Text';

interface Props {
  title: Title;
  size: number;
  /** Puts the accent on a line of its own. */
  stacked?: boolean;
  centered?: boolean;
  numberOfLines?: number;
}

/** The app's signature: bold sans, then the last words in serif italic. */
export function Headline({ title, size, stacked, ...props }: Props): ReactNode {
  const lineHeight = Math.round(size * 1.18);
  const gap = stacked ? '\n' : ' ';
  return (
    <Text
      role="heading"
      confined
      style={{ fontFamily: fonts.bold, fontSize: size, lineHeight, letterSpacing: size * -0.02 }}
      {...props}
    >
      {title.lead}
      {title.lead && title.accent ? gap : ''}
      <Text
        confined
        style={{ fontFamily: fonts.serifItalic, fontSize: size + 2, lineHeight, letterSpacing: 0 }}
      >
        {title.accent}
      </Text>
    </Text>
  );
}
