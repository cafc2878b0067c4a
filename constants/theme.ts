/** Violet is reserved for estimates. */
export const TONES = ['orange', 'blue', 'green', 'amber', 'red', 'rose', 'teal', 'violet'] as const;
export type Tone = (typeof TONES)[number];

export type ToneColors = { foreground: string; background: string };

const lightColors = {
  background: '#F6F4F1',
  surface: '#FFFFFF',
  mutedSurface: '#F1EEEA',
  border: '#E4DFD8',
  text: '#221F1C',
  secondaryText: '#675F57',
  accent: '#B93C0B',
  onAccent: '#FFFFFF',
  hero: '#C2410C',
  onHero: '#FFFFFF',
  heroHighlight: '#FFFFFF12',
  heroControl: '#00000033',
  scrim: '#151311A6',
  photoBackground: '#000000',
  onPhoto: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;

export type Theme = {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tones: Record<Tone, ToneColors>;
};

export const THEMES: Record<'light' | 'dark', Theme> = {
  light: {
    isDark: false,
    colors: lightColors,
    tones: {
      orange: { foreground: '#B93C0B', background: '#FDEDE3' },
      blue: { foreground: '#1D4ED8', background: '#E8EFFE' },
      green: { foreground: '#1F6B43', background: '#E3F4EA' },
      amber: { foreground: '#8A5200', background: '#FDF1D7' },
      red: { foreground: '#B42318', background: '#FDEBE9' },
      rose: { foreground: '#B0245B', background: '#FCE9F0' },
      teal: { foreground: '#0F6B6B', background: '#DFF3F1' },
      violet: { foreground: '#5B43BE', background: '#F0EDFD' },
    },
  },
  dark: {
    isDark: true,
    colors: {
      ...lightColors,
      background: '#151311',
      surface: '#211E1B',
      mutedSurface: '#2C2824',
      border: '#3A352F',
      text: '#F5F1EC',
      secondaryText: '#B3AAA0',
      accent: '#FFA574',
      onAccent: '#2A1205',
      hero: '#7C2D12',
      scrim: '#000000B3',
    },
    tones: {
      orange: { foreground: '#FFA574', background: '#40230F' },
      blue: { foreground: '#9DBBFF', background: '#1D2A48' },
      green: { foreground: '#7FD3A2', background: '#173324' },
      amber: { foreground: '#F2C265', background: '#3B2D10' },
      red: { foreground: '#FF9C92', background: '#451C18' },
      rose: { foreground: '#FF9DC0', background: '#431C2B' },
      teal: { foreground: '#72D4CE', background: '#123433' },
      violet: { foreground: '#C0B2FF', background: '#2B2548' },
    },
  },
};

export const FONTS = {
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34 },
  value: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 24 },
  title: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  captionLabel: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
};
export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const RADII = { iconTile: 14, input: 16, button: 18, card: 22, sheet: 28, pill: 999 };

export const SIZES = { input: 50, button: 52, row: 56, iconTile: 42, touchTarget: 44 };

/** Only toasts and sheets have a shadow. */
export const OVERLAY_SHADOW = '0 8px 24px #00000029';

export const ANIMATION_DURATION_MS = 200;
