import type { TextStyle } from 'react-native';

export const colors = {
  white: '#FFFFFF',
  black: '#000000',
  ink: '#111111',
  fill: '#F2F2F7',
  fillStrong: '#E9E9EB',
  raised: '#1C1C1E',
  raisedStrong: '#2C2C2E',
  /** 3.3:1 on white: for icons and rules, never for text. */
  faint: '#8E8E93',
  success: '#30D158',
  heart: '#FF3B5C',
} as const;

/** Black at an opacity, for scrims and shadows. */
export function shade(opacity: number): string {
  return `rgba(0, 0, 0, ${opacity})`;
}

/** White at an opacity, for marks on black and on photos. */
export function tint(opacity: number): string {
  return `rgba(255, 255, 255, ${opacity})`;
}

/** A screen is light or dark by its job. The system's dark mode changes nothing. */
export type Tone = 'light' | 'dark';

const light = {
  page: colors.white,
  sheet: colors.white,
  fill: colors.fill,
  track: colors.fillStrong,
  text: colors.ink,
  secondary: '#6B6B70',
  /** Text on a surface filled with `text`. */
  inverse: colors.white,
  danger: '#C93A3F',
  hairline: shade(0.08),
  outline: shade(0.16),
};

export type Palette = Record<keyof typeof light, string>;

export const palettes: Record<Tone, Palette> = {
  light,
  dark: {
    page: colors.black,
    sheet: colors.raised,
    fill: tint(0.11),
    track: tint(0.18),
    text: colors.white,
    secondary: tint(0.6),
    inverse: colors.ink,
    danger: '#F0595E',
    hairline: tint(0.12),
    outline: tint(0.24),
  },
};

/** Each weight is a family of its own. Adding a `fontWeight` to one brings up the system font. */
export const fonts = {
  regular: 'InstrumentSans_400Regular',
  medium: 'InstrumentSans_500Medium',
  semibold: 'InstrumentSans_600SemiBold',
  bold: 'InstrumentSans_700Bold',
  serif: 'InstrumentSerif_400Regular',
  serifItalic: 'InstrumentSerif_400Regular_Italic',
  playfair: 'PlayfairDisplay_500Medium',
  playfairItalic: 'PlayfairDisplay_400Regular_Italic',
  bebas: 'BebasNeue_400Regular',
  mono: 'DMMono_400Regular',
  monoMedium: 'DMMono_500Medium',
  monoItalic: 'DMMono_500Medium_Italic',
} as const;

export const textStyles = {
  screenTitle: { fontFamily: fonts.bold, fontSize: 28, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 22, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 17, letterSpacing: -0.2 },
  nav: { fontFamily: fonts.semibold, fontSize: 17 },
  button: { fontFamily: fonts.semibold, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallMedium: { fontFamily: fonts.medium, fontSize: 14 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 14 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 13 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13 },
  label: { fontFamily: fonts.medium, fontSize: 12 },
  fine: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  tab: { fontFamily: fonts.medium, fontSize: 10 },
  capitals: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { xs: 4, sm: 8, md: 12, lg: 16, sheet: 20, xl: 24, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Without the bottom inset. */
export const TAB_BAR_HEIGHT = 49;
