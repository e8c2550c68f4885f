import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Scrim } from '@/components/ui/Scrim';
import type { Day } from '@/lib/days';

import { Box, Lettering, Picture, SPREAD, type CardStyle } from './parts';
import { fitCaption } from '../../engine/caption';
import { CARD_WIDTH, windowFor } from '../../engine/card';
import { cardColors } from '../../tokens';

const EDGE = 148;
const FRAME_GAP = 26;
const SPROCKET_PITCH = 108;
const GLOW_RADIUS = 3;

/** A cut of 35 mm: sprockets, edge print and the amber date stamp. */
export const film: CardStyle = ({ picture, caption, day, fullPlace }) => {
  const window = windowFor(picture, { width: 960, height: 640 });
  const left = (CARD_WIDTH - window.width) / 2;
  const bottom = EDGE + window.height;
  const { size, lines } = fitCaption(caption, { face: 'monoMedium', size: 36, width: 960 });
  const footHeight = caption || fullPlace ? Math.max(144, Math.round(lines * size * 1.3) + 84) : 0;

  return {
    height: bottom + EDGE + footHeight,
    paper: cardColors.filmBase,
    pictures: 3,
    face: (
      <>
        <EdgePrint y={16} middle="TIDELINE 400" />
        <Sprockets y={60} />
        {[-1, 1].map((side) => (
          <Picture
            key={side}
            name={`neighbor ${side}`}
            picture={picture}
            x={left + side * (window.width + FRAME_GAP)}
            y={EDGE}
            radius={8}
            style={{ opacity: 0.35 }}
            {...window}
          />
        ))}
        <Picture name="frame" picture={picture} y={EDGE} radius={8} {...window}>
          {day !== null && <Scrim edge="bottom" height="30%" opacity={0.6} />}
        </Picture>
        {day !== null && <DateStamp day={day} right={left + window.width - 36} y={bottom - 84} />}
        <Sprockets y={bottom + 24} />
        <EdgePrint y={bottom + 100} middle="▸ 24A" />
        <Box
          y={bottom + EDGE}
          width={CARD_WIDTH}
          height={footHeight}
          style={{ backgroundColor: cardColors.filmPaper }}
        />
        <Box y={bottom + EDGE} width={960} height={footHeight} style={{ justifyContent: 'center' }}>
          {caption !== '' && (
            <Lettering font="monoMedium" size={size} color={cardColors.filmBase}>
              {caption}
            </Lettering>
          )}
          {fullPlace !== null && (
            <Lettering font="mono" size={23} lineHeight={36} tracking={3} color={cardColors.pencil}>
              {fullPlace.toUpperCase()}
            </Lettering>
          )}
        </Box>
      </>
    ),
  };
};

function Sprockets({ y }: { y: number }): ReactNode {
  return range(30, CARD_WIDTH, SPROCKET_PITCH).map((x) => (
    <Box
      key={x}
      x={x}
      y={y}
      width={48}
      height={64}
      radius={10}
      style={{ backgroundColor: cardColors.filmPaper }}
    />
  ));
}

function EdgePrint({ y, middle }: { y: number; middle: string }): ReactNode {
  return (
    <Box y={y} width={960} style={SPREAD}>
      {['24', middle, '25'].map((text) => (
        <Lettering key={text} font="monoMedium" size={23} tracking={5} color={cardColors.edgePrint}>
          {text}
        </Lettering>
      ))}
    </Box>
  );
}

/** The glow is a ring of faint copies, which every platform captures alike. */
function DateStamp({ day, right, y }: { day: Day; right: number; y: number }): ReactNode {
  const copy = (angle: number, radius: number, color: string): ReactNode => (
    <Box
      key={angle}
      x={Math.cos(angle) * radius}
      y={y + Math.sin(angle) * radius}
      width={right}
      style={{ opacity: radius ? 0.16 : 1 }}
    >
      <Lettering font="monoItalic" size={44} tracking={3} color={color} align="right">
        {dayjs(day).format('’YY MM DD')}
      </Lettering>
    </Box>
  );
  return (
    <>
      {range(8).map((eighth) =>
        copy((eighth * Math.PI) / 4, GLOW_RADIUS, cardColors.dateStampGlow),
      )}
      {copy(0, 0, cardColors.dateStamp)}
    </>
  );
}
