import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Scrim } from '@/components/ui/Scrim';
import { fonts, spacing, tint } from '@/lib/tokens';

import type { LayoutProps } from './layoutProps';
import { DateRule, DisplayText, PagePhoto, Parallax, Stage, Titling } from './parts';
import { mastheadSize } from '../../engine/heroPages';

const RULE = tint(0.5);

/** Full bleed, with the place across the top like a magazine's name. */
export function Masthead(page: LayoutProps): ReactNode {
  const { title, frame } = page;
  const size = mastheadSize(title, frame);
  return (
    <>
      <Parallax page={page}>
        <PagePhoto page={page} style={StyleSheet.absoluteFill} />
      </Parallax>
      <Scrim edge="top" height={frame.stage.top + 270} opacity={0.66} hold={0.68} />
      <Stage page={page}>
        <Titling page={page} style={styles.titling}>
          <DisplayText
            font={fonts.playfairItalic}
            size={22}
            lineHeight={1.3}
            style={styles.centered}
          >
            {title.lead}
          </DisplayText>
          <DisplayText
            font={fonts.playfair}
            size={size}
            lineHeight={1.3}
            style={[styles.centered, { marginTop: size * -0.16 }]}
          >
            {title.accent}
          </DisplayText>
          <DateRule page={page} ruleColor={RULE} />
        </Titling>
      </Stage>
    </>
  );
}

const styles = StyleSheet.create({
  titling: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: RULE },
  centered: { textAlign: 'center', fontVariant: ['lining-nums'] },
});
