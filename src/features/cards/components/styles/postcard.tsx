import { range } from 'es-toolkit';
import type { ReactNode } from 'react';

import { sizeToFit } from '@/lib/typeFit';

import { Box, Lettering, Picture, type CardStyle } from './parts';
import { AirmailEdge, PostageStamp, Postmark } from './postage';
import { fitCaption } from '../../engine/caption';
import { windowFor } from '../../engine/card';
import { cardColors } from '../../tokens';

const MARGIN = 60;
const RULE_PITCH = 74;
const RULE_WIDTH = 590;
const FEWEST_RULES = 3;

/** An airmail edge, the photo again as its stamp, and a postmark with the real date. */
export const postcard: CardStyle = (content) => {
  const { picture, caption, day, place } = content;
  const window = windowFor(picture, { width: 960, height: 720 });
  const bottom = MARGIN + window.height;
  const { size, lines } = fitCaption(caption, {
    face: 'playfairItalic',
    size: 44,
    width: RULE_WIDTH,
    lines: FEWEST_RULES,
  });
  const rules = Math.max(lines, place ? FEWEST_RULES : FEWEST_RULES + 2);
  const captionTop = bottom + (place ? 274 : 70);
  const height = captionTop + rules * RULE_PITCH + RULE_PITCH;

  return {
    height,
    paper: cardColors.postcardPaper,
    pictures: 2,
    face: (
      <>
        <AirmailEdge height={height} />
        <Picture name="view" picture={picture} y={MARGIN} {...window} />
        {place !== null && <Greeting place={place} y={bottom + 34} />}
        {range(1, rules + 1).map((rule) => (
          <Box
            key={rule}
            x={MARGIN}
            y={captionTop + rule * RULE_PITCH}
            width={RULE_WIDTH}
            height={2}
            style={{ backgroundColor: cardColors.blueInk, opacity: 0.22 }}
          />
        ))}
        <Box x={MARGIN} y={captionTop + 8} width={RULE_WIDTH}>
          <Lettering
            font="playfairItalic"
            size={size}
            lineHeight={RULE_PITCH}
            color={cardColors.blueInk}
          >
            {caption}
          </Lettering>
        </Box>
        <PostageStamp content={content} y={bottom + 46} />
        {day !== null && <Postmark day={day} place={place} y={bottom + 246} />}
      </>
    ),
  };
};

function Greeting({ place, y }: { place: string; y: number }): ReactNode {
  return (
    <Box x={MARGIN} y={y} width={720}>
      <Lettering font="playfairItalic" size={46} color={cardColors.blueInk}>
        Greetings from
      </Lettering>
      <Lettering
        font="bebas"
        size={sizeToFit(place, 'bebas', 700, 176)}
        lineHeight={194}
        color={cardColors.postcardRed}
      >
        {place}
      </Lettering>
    </Box>
  );
}
