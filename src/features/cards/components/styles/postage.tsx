import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import type { Day } from '@/lib/days';
import type { Size } from '@/lib/geometry';
import { sizeToFit } from '@/lib/typeFit';

import { Box, Lettering, Picture } from './parts';
import { CARD_WIDTH, type CardContent } from '../../engine/card';
import { cardColors } from '../../tokens';

const { postcardPaper: PAPER, blueInk: INK } = cardColors;
const EDGE = 20;
/** Along the edge, for stripes 48 wide at 45°. */
const STRIPE = 68;
const STAMP = { width: 204, height: 252 };
const POSTMARK = { width: 330, height: 196 };

export function AirmailEdge({ height }: { height: number }): ReactNode {
  return (
    <Drawing width={CARD_WIDTH} height={height}>
      {range(STRIPE, CARD_WIDTH + height, 2 * STRIPE).map((x, index) => (
        <Path
          key={x}
          d={`M${x} 0h${STRIPE}l${-height} ${height}h${-STRIPE}z`}
          fill={cardColors.airmailStripes[index % 2]}
        />
      ))}
      <Rect
        x={EDGE}
        y={EDGE}
        width={CARD_WIDTH - 2 * EDGE}
        height={height - 2 * EDGE}
        fill={PAPER}
      />
    </Drawing>
  );
}

export function PostageStamp({
  content: { picture, country },
  y,
}: {
  content: CardContent;
  y: number;
}): ReactNode {
  const { width, height } = STAMP;
  const holes = [
    ...range(9).flatMap((step) => [0, height].map((cy) => ({ cx: (step * width) / 8, cy }))),
    ...range(1, 10).flatMap((step) => [0, width].map((cx) => ({ cx, cy: (step * height) / 10 }))),
  ];
  const pictureTop = country ? 56 : 20;
  return (
    <Box x={810} y={y} {...STAMP} style={{ transform: [{ rotate: '3deg' }] }}>
      <Drawing {...STAMP}>
        <Rect x={1} y={1} width={width - 2} height={height - 2} fill={cardColors.postcardRed} />
        {holes.map((hole, index) => (
          <Circle key={index} {...hole} r={7} fill={PAPER} />
        ))}
      </Drawing>
      {country !== null && (
        <Box x={10} y={16} width={width - 20}>
          <Lettering
            font="bebas"
            size={sizeToFit(country, 'bebas', 150, 30)}
            lineHeight={38}
            tracking={1}
            color={PAPER}
            align="center"
          >
            {country}
          </Lettering>
        </Box>
      )}
      <Picture
        name="stamp"
        picture={picture}
        x={20}
        y={pictureTop}
        width={width - 40}
        height={height - pictureTop - 20}
      />
    </Box>
  );
}

export function Postmark({
  day,
  place,
  y,
}: {
  day: Day;
  place: string | null;
  y: number;
}): ReactNode {
  const ring = POSTMARK.height;
  return (
    <Box x={692} y={y} {...POSTMARK} style={{ opacity: 0.78, transform: [{ rotate: '-10deg' }] }}>
      <Drawing {...POSTMARK}>
        <Circle cx={ring / 2} cy={ring / 2} r={96} stroke={INK} strokeWidth={3} fill="none" />
        <Circle cx={ring / 2} cy={ring / 2} r={88} stroke={INK} strokeWidth={1.5} fill="none" />
        <Path d="M44 70h108M44 126h108" stroke={INK} strokeWidth={1.5} />
        {range(96, 170, 22).map((top) => (
          <Path
            key={top}
            d={`M206 ${top}q30-10 60 0t60 0`}
            stroke={INK}
            strokeWidth={2.5}
            fill="none"
          />
        ))}
      </Drawing>
      <Box x={0} y={38} width={ring}>
        <Lettering
          font="monoMedium"
          size={sizeToFit(place ?? '', 'monoMedium', 128, 21)}
          lineHeight={32}
          color={INK}
          align="center"
        >
          {place?.toUpperCase() ?? '·'}
        </Lettering>
        <Lettering font="bebas" size={50} lineHeight={60} color={INK} align="center">
          {dayjs(day).format('MMM D')}
        </Lettering>
        <Lettering font="monoMedium" size={21} color={INK} align="center">
          {dayjs(day).format('YYYY')}
        </Lettering>
      </Box>
    </Box>
  );
}

/** Fills its parent, with coordinates in the card's pixels. */
function Drawing({ width, height, children }: Size & { children: ReactNode }): ReactNode {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}
