import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { aspectOf } from '@/lib/geometry';
import { colors, fonts, palettes, spacing } from '@/lib/tokens';
import { sizeToFit } from '@/lib/typeFit';

import type { LayoutProps } from './layoutProps';
import { DateRule, DisplayText, PagePhoto, Stage, Titling } from './parts';

/** The share of a panorama's width that stays, so that the band is not too thin. */
const KEPT_WIDTH = 0.875;

/** A panorama from edge to edge, like a film still. The variant is ink on gray, title first. */
export function Band(page: LayoutProps): ReactNode {
  const { photo, title, frame, isVariant } = page;
  const wholeHeight = frame.width / aspectOf(photo);
  const height = Math.max(wholeHeight, Math.min(wholeHeight / KEPT_WIDTH, frame.stage.height / 2));
  const size = sizeToFit(
    title.accent,
    'bebas',
    frame.width - 2 * spacing.lg,
    frame.stage.height / 6,
  );
  return (
    <>
      {isVariant && <View style={[StyleSheet.absoluteFill, styles.wall]} />}
      <Stage
        page={page}
        style={[styles.stage, { gap: frame.stage.height * 0.05 }, isVariant && styles.titleAbove]}
      >
        <PagePhoto page={page} style={{ width: frame.width, height }} />
        <Titling page={page}>
          <DisplayText
            font={fonts.bebas}
            size={frame.stage.height / 18}
            lineHeight={1.1}
            style={styles.lead}
          >
            {title.lead}
          </DisplayText>
          <DisplayText font={fonts.bebas} size={size} lineHeight={1.15}>
            {title.accent}
          </DisplayText>
          <DateRule
            page={page}
            ruleColor={palettes[isVariant ? 'light' : 'dark'].outline}
            textStyle={styles.date}
          />
        </Titling>
      </Stage>
    </>
  );
}

const styles = StyleSheet.create({
  wall: { backgroundColor: colors.fillStrong },
  stage: { justifyContent: 'center' },
  titleAbove: { flexDirection: 'column-reverse' },
  lead: { opacity: 0.65, letterSpacing: 1 },
  date: { fontFamily: fonts.monoMedium, fontSize: 13, letterSpacing: 0.4 },
});
