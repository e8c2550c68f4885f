import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitWithin } from '@/lib/geometry';
import { colors, fonts, shade, spacing } from '@/lib/tokens';
import { sizeToFit } from '@/lib/typeFit';
import { titleText } from '@/lib/words';

import type { LayoutProps } from './layoutProps';
import { DateLine, DisplayText, PagePhoto, Stage, Titling } from './parts';

const FRAME_WIDTH = 6;
const SMALLEST_TITLE = 15;
const LABEL_ROOM = 110;

/** Matted and framed on a gallery wall. The variant hangs unframed on a dark one. */
export function Print(page: LayoutProps): ReactNode {
  const { photo, title, frame, isVariant } = page;
  const outerSide = Math.min(frame.width - 54, frame.stage.height - LABEL_ROOM);
  const mat = Math.round(outerSide / 14);
  const side = outerSide - 2 * (mat + FRAME_WIDTH);
  const photoSize = fitWithin(photo, { width: side, height: side });
  // The variant's label lines up with the mat, as long as that leaves it room.
  const indent = isVariant
    ? Math.min(spacing.xl, (frame.width - photoSize.width) / 2 - mat - spacing.lg)
    : 0;
  const oneLine = sizeToFit(
    titleText(title),
    'monoMedium',
    frame.width - 2 * spacing.lg - indent,
    22,
  );
  const size = Math.max(SMALLEST_TITLE, oneLine);
  return (
    <>
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: isVariant ? colors.raised : colors.fillStrong },
        ]}
      />
      <Stage page={page} style={[styles.stage, { gap: frame.stage.height * 0.07 }]}>
        <View style={[styles.mat, { padding: mat }, !isVariant && styles.framed]}>
          <PagePhoto page={page} style={photoSize} />
        </View>
        <Titling page={page} style={isVariant ? { paddingLeft: indent } : styles.centered}>
          <DisplayText
            font={fonts.monoMedium}
            size={size}
            lineHeight={1.35}
            style={!isVariant && styles.centeredText}
          >
            {titleText(title)}
          </DisplayText>
          <DateLine page={page} textStyle={styles.date} />
        </Titling>
      </Stage>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'center', paddingBottom: spacing.md },
  mat: { backgroundColor: colors.white, boxShadow: `0 14px 24px ${shade(0.22)}` },
  framed: { borderWidth: FRAME_WIDTH, borderColor: colors.ink },
  centered: { alignItems: 'center' },
  centeredText: { textAlign: 'center' },
  date: { marginTop: spacing.xs, fontFamily: fonts.mono, fontSize: 13, opacity: 0.7 },
});
