import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { fullDate } from '@/lib/dayLabels';
import { dotted } from '@/lib/words';

import { Box, Lettering, Picture, type CardStyle } from './parts';
import { fitCaption } from '../../engine/caption';
import { windowFor } from '../../engine/card';
import { cardColors } from '../../tokens';

/** Warm paper, a deep foot and a caption in blue ink. */
export const polaroid: CardStyle = ({ picture, caption, day, place }) => {
  const window = windowFor(picture, { width: 960, height: 960 });
  const { size, lines } = fitCaption(caption, { face: 'serifItalic', size: 80, width: 940 });
  const footTop = 72 + window.height;
  const footHeight = Math.max(282, Math.round(lines * size * 1.25) + 150);
  const meta = dotted(place, day && fullDate(day)).toUpperCase();

  return {
    height: footTop + footHeight,
    paper: cardColors.polaroidPaper[0],
    pictures: 1,
    face: (
      <>
        <LinearGradient colors={cardColors.polaroidPaper} style={StyleSheet.absoluteFill} />
        <Picture name="print" picture={picture} y={72} {...window} />
        <Box
          y={footTop + 16}
          width={940}
          height={footHeight - 48}
          style={{ justifyContent: 'space-evenly' }}
        >
          {caption !== '' && (
            <View style={{ transform: [{ rotate: '-2deg' }] }}>
              <Lettering
                font="serifItalic"
                size={size}
                lineHeight={size * 1.25}
                color={cardColors.blueInk}
                align="center"
              >
                {caption}
              </Lettering>
            </View>
          )}
          {meta !== '' && (
            <Lettering font="mono" size={26} tracking={3} color={cardColors.pencil} align="center">
              {meta}
            </Lettering>
          )}
        </Box>
      </>
    ),
  };
};
