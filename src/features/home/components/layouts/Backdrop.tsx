import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/features/photos/components/PhotoImage';
import { fitWithin } from '@/lib/geometry';
import { fonts, radii, shade, spacing } from '@/lib/tokens';
import { sizeToFit } from '@/lib/typeFit';
import { titleText } from '@/lib/words';

import type { LayoutProps } from './layoutProps';
import { DateLine, DisplayText, PagePhoto, Parallax, Stage, Titling } from './parts';

/** The whole photo over its own blur. The variant has the title above and a wider photo. */
export function Backdrop(page: LayoutProps): ReactNode {
  const { photo, title, frame, isVariant } = page;
  const textWidth = frame.width - 2 * spacing.lg;
  const size = sizeToFit(titleText(title), 'serif', textWidth, frame.width / 8.8);
  const photoSize = fitWithin(photo, {
    width: isVariant ? frame.width : textWidth,
    height: frame.stage.height * 0.9 - 100,
  });
  return (
    <>
      <Parallax page={page}>
        <PhotoImage
          assetId={photo.assetId}
          blurRadius={36}
          priority="low"
          style={[StyleSheet.absoluteFill, styles.blur]}
        />
      </Parallax>
      <View style={[StyleSheet.absoluteFill, styles.dim]} />
      <Stage
        page={page}
        style={[styles.stage, { gap: frame.stage.height * 0.055 }, isVariant && styles.titleAbove]}
      >
        <PagePhoto page={page} style={[photoSize, !isVariant && styles.floating]} />
        <Titling page={page} style={!isVariant && styles.centered}>
          <DisplayText font={fonts.serif} size={size} lineHeight={1.25}>
            {title.lead}{' '}
            <DisplayText font={fonts.serifItalic} size={size} lineHeight={1.25}>
              {title.accent}
            </DisplayText>
          </DisplayText>
          <DateLine page={page} />
        </Titling>
      </Stage>
    </>
  );
}

const styles = StyleSheet.create({
  blur: { transform: [{ scale: 1.3 }] },
  dim: { backgroundColor: shade(0.55) },
  stage: { justifyContent: 'center' },
  titleAbove: { flexDirection: 'column-reverse' },
  floating: { borderRadius: radii.md, boxShadow: `0 12px 32px ${shade(0.35)}` },
  centered: { alignItems: 'center' },
});
