const DARK_COLORS = {
  background: '#000000',
  surface: '#222222',
  textPrimary: '#FFFFFF',
  textSecondary: '#8A8A8A',
  accent: '#5F9EA0',
  accentTint: '#5F9EA033',
  income: '#339E2F',
  expense: '#E16151',
  warning: '#DAA520',
  danger: '#DD6455',
  border: '#808080',
  highlight: '#DAA520',
  textOnHighlight: '#000000',
  scrim: '#000000B3',
  chart1: '#AD3DAB',
  chart2: '#6752EF',
  chart3: '#008B8B',
  chart4: '#287D24',
};

export type ColorName = keyof typeof DARK_COLORS;

const LIGHT_COLORS: Record<ColorName, string> = {
  background: '#FFFFFF',
  surface: '#DDDDDD',
  textPrimary: '#000000',
  textSecondary: '#616161',
  accent: '#2A6A6D',
  accentTint: '#2A6A6D26',
  income: '#037102',
  expense: '#C50402',
  warning: '#7C5B00',
  danger: '#800000',
  border: '#7C7C7C',
  highlight: '#DAA520',
  textOnHighlight: '#000000',
  scrim: '#00000080',
  chart1: '#800080',
  chart2: '#00008B',
  chart3: '#008B8B',
  chart4: '#006400',
};

export interface Theme {
  colorScheme: 'dark' | 'light';
  colors: Record<ColorName, string>;
}

export const THEMES: Record<Theme['colorScheme'], Theme> = {
  dark: { colorScheme: 'dark', colors: DARK_COLORS },
  light: { colorScheme: 'light', colors: LIGHT_COLORS },
};
