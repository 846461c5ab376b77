export const LIGHT_COLORS = {
  background: '#F5F5F2',
  surface: '#FFFFFF',
  surfaceMuted: '#ECECE8',
  /** Lighter than `surfaceMuted` in both themes, for what lies on it. */
  surfaceRaised: '#FFFFFF',
  border: '#E2E2DD',
  text: '#14161A',
  textSecondary: '#5C626E',
  accent: '#1F4FD8',
  onAccent: '#FFFFFF',
  accentSoft: '#E9EEFD',
  success: '#146C43',
  successSoft: '#DFF3E8',
  warning: '#855400',
  warningSoft: '#FDF0D2',
  danger: '#B92D27',
  dangerSoft: '#FCE8E6',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0E1013',
  surface: '#1A1D22',
  surfaceMuted: '#262A31',
  surfaceRaised: '#414753',
  border: '#2C3038',
  text: '#F2F3F5',
  textSecondary: '#A0A6B2',
  accent: '#8AA6FF',
  onAccent: '#0E1013',
  accentSoft: '#1D2748',
  success: '#5FD39A',
  successSoft: '#14301F',
  warning: '#F2C14E',
  warningSoft: '#362A0E',
  danger: '#FF8F87',
  dangerSoft: '#3B1A18',
};

/** The same in both themes. */
export const TRAFFIC_LIGHT_COLORS = { green: '#22A565', yellow: '#F2B01E', red: '#E0483F' };

/** For what is drawn over photos, the same in both themes. */
export const PHOTO_COLORS = {
  light: '#FFFFFF',
  dark: '#14161A',
  scrim: 'rgba(20, 22, 26, 0.66)',
  lightScrim: 'rgba(20, 22, 26, 0.42)',
  backdrop: '#000000',
};

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
};

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TYPOGRAPHY = {
  largeTitle: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  headline: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  row: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADII = { card: 16, button: 14, field: 12, badge: 7, sheet: 28, round: 999 };

export const HEIGHTS = { button: 52, field: 48, touchTarget: 44, chip: 36, header: 56, tabBar: 56 };

/** The avatar, icon tile or thumbnail at the start of a two-line row. */
export const ROW_LEADING_SIZE = 40;

/** Layouts hold up to this multiple of the default text size. */
export const MAX_FONT_SCALE = 1.5;
