import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Scrim } from '@/components/ui/Scrim';
import { fonts, spacing } from '@/lib/tokens';
import { sizeToFit } from '@/lib/typeFit';

import type { LayoutProps } from './layoutProps';
import { DateLine, DisplayText, PagePhoto, Parallax, Stage, Titling } from './parts';

/** Full bleed, with the title at the foot. */
export function Cover(page: LayoutProps): ReactNode {
  const { title, frame } = page;
  const size = Math.min(40, frame.width / 9.5);
  const accentSize = sizeToFit(title.accent, 'serifItalic', frame.width - 2 * spacing.lg, size + 2);
  return (
    <>
      <Parallax page={page}>
        <PagePhoto page={page} style={StyleSheet.absoluteFill} />
      </Parallax>
      <Scrim edge="top" height={frame.stage.top * 1.6} opacity={0.66} hold={0.5} />
      <Scrim edge="bottom" height={Math.min(260, frame.height * 0.55)} opacity={0.72} hold={0.5} />
      <Stage page={page} style={styles.stage}>
        <Titling page={page}>
          <DisplayText font={fonts.bold} size={size} lineHeight={1.2} style={styles.lead}>
            {title.lead}
          </DisplayText>
          <DisplayText font={fonts.serifItalic} size={accentSize} lineHeight={1.25}>
            {title.accent}
          </DisplayText>
          <DateLine page={page} />
        </Titling>
      </Stage>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'flex-end', paddingBottom: spacing.xl },
  lead: { letterSpacing: -1, marginBottom: -spacing.sm },
});
