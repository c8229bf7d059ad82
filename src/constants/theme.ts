const DARK_COLORS = {
  background: '#0D0F1A',
  surface: '#1A1D2E',
  raisedSurface: '#222639',
  text: '#ECEAE4',
  mutedText: '#B8B8B8',
  accent: '#D4A843',
  accentGradientEnd: '#B8922F',
  accentText: '#E8C468',
  accentTint: '#363231',
  textOnAccent: '#0D0F1A',
  successText: '#7CCB80',
  successTint: '#203230',
  dangerText: '#FF9C9C',
  dangerTint: '#382A38',
  cardBorder: '#2D2B30',
  controlBorder: '#6E7288',
  divider: '#30344A',
  scrim: '#05060CB3',
};

export type ThemeColors = typeof DARK_COLORS;
export type ColorName = keyof ThemeColors;

const LIGHT_COLORS: ThemeColors = {
  background: '#F5F5F7',
  surface: '#FFFFFF',
  raisedSurface: '#EAEAEF',
  text: '#1E2761',
  mutedText: '#5C5F6B',
  accent: '#D4A843',
  accentGradientEnd: '#B8922F',
  accentText: '#7A5C0E',
  accentTint: '#F7EED9',
  textOnAccent: '#0D0F1A',
  successText: '#23692A',
  successTint: '#E4F3E5',
  dangerText: '#B3261E',
  dangerTint: '#FBEAE9',
  cardBorder: '#EDE5D0',
  controlBorder: '#83869A',
  divider: '#DCDDE5',
  scrim: '#0D0F1A80',
};

export const PALETTES = { dark: DARK_COLORS, light: LIGHT_COLORS };

export type ColorScheme = keyof typeof PALETTES;

export const THEME_PREFERENCES = ['system', 'dark', 'light'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { small: 8, control: 12, card: 16, round: 999 };
export const MIN_TOUCH_TARGET = 44;

export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TEXT_STYLES = {
  overline: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 17 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 23 },
  heading: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30 },
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 38 },
} as const;
