import { fullDate } from '@/lib/dayLabels';
import { fitWithin } from '@/lib/geometry';
import { colors } from '@/lib/tokens';
import { accentLast } from '@/lib/words';

import { Box, Lettering, Picture, type CardStyle } from './parts';
import { fitCaption } from '../../engine/caption';
import { CARD_WIDTH } from '../../engine/card';
import { cardColors } from '../../tokens';

const MARGIN = 72;
const ACCENT_SCALE = 1.13;
const TEXT_WIDTH = CARD_WIDTH - 2 * MARGIN;

/** The whole photo, white space and one rule. */
export const minimal: CardStyle = ({ picture, caption, day, fullPlace }) => {
  const window = fitWithin(picture, { width: TEXT_WIDTH, height: 760 });
  const { size, lines } = fitCaption(caption, {
    face: 'bold',
    size: 60,
    width: TEXT_WIDTH / ACCENT_SCALE,
  });
  const lineHeight = size * 1.35;
  const ruleY = Math.round(MARGIN + window.height + Math.max(128, 44 + lines * lineHeight));
  const { lead, accent } = accentLast(caption, 2);

  return {
    height: ruleY + 120,
    paper: colors.white,
    pictures: 1,
    face: (
      <>
        <Picture
          name="print"
          picture={picture}
          x={CARD_WIDTH - MARGIN - window.width}
          y={MARGIN}
          {...window}
        />
        <Box y={0} width={TEXT_WIDTH} height={ruleY - 16} style={{ justifyContent: 'flex-end' }}>
          <Lettering
            font="bold"
            size={size}
            lineHeight={lineHeight}
            tracking={size * -0.02}
            color={colors.ink}
          >
            {lead && `${lead} `}
            <Lettering
              font="serifItalic"
              size={size * ACCENT_SCALE}
              lineHeight={lineHeight}
              color={colors.ink}
            >
              {accent}
            </Lettering>
          </Lettering>
        </Box>
        <Box y={ruleY} width={TEXT_WIDTH} height={2} style={{ backgroundColor: colors.ink }} />
        <Box x={MARGIN} y={ruleY + 24} width={640}>
          <Lettering font="medium" size={26} color={cardColors.minimalGray}>
            {fullPlace}
          </Lettering>
        </Box>
        <Box y={ruleY + 24} width={TEXT_WIDTH}>
          <Lettering font="medium" size={26} color={cardColors.minimalGray} align="right">
            {day && fullDate(day)}
          </Lettering>
        </Box>
      </>
    ),
  };
};
