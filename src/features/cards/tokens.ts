export const cardColors = {
  blueInk: '#22304F',
  pencil: '#6B665C',
  polaroidPaper: ['#FCFBF7', '#F3F0E8'],
  filmBase: '#15100C',
  filmPaper: '#F3EEE3',
  edgePrint: '#F2A33C',
  dateStamp: '#FFAA3B',
  dateStampGlow: '#FF5A00',
  minimalGray: '#6E6E73',
  postcardPaper: '#F6EEDC',
  postcardRed: '#B93A30',
  airmailStripes: ['#C4453A', '#2B4A86'],
} as const;
