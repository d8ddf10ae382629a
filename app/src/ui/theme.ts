export type PaletteName = 'day' | 'night';

const dayColors = {
  background: '#F1F4F5',
  surface: '#FFFFFF',
  surfaceMuted: '#E4EAED',
  divider: '#D3DCE0',
  outline: '#748893',
  text: '#0B2231',
  textMuted: '#48606E',
  accent: '#00607A',
  accentSurface: '#DCEEF3',
  onAccent: '#FFFFFF',
  danger: '#C21F1F',
  dangerSurface: '#FCE9E7',
  warning: '#7A4B00',
  warningSurface: '#FFF1CF',
  success: '#1B6B3A',
  successSurface: '#E0F2E5',
  magenta: '#B5179E',
  instrument: '#0B2231',
  onInstrument: '#FFFFFF',
  onInstrumentMuted: '#A9C3D1',
  scrim: 'rgba(11, 34, 49, 0.45)',
};

export type ColorName = keyof typeof dayColors;
export type Colors = Record<ColorName, string>;

const nightColors: Colors = {
  background: '#05090C',
  surface: '#0E161C',
  surfaceMuted: '#19242C',
  divider: '#22303A',
  outline: '#566874',
  text: '#B4C0C7',
  textMuted: '#8495A0',
  accent: '#4C9DB0',
  accentSurface: '#0F2830',
  onAccent: '#04090C',
  danger: '#E0675E',
  dangerSurface: '#2B1210',
  warning: '#C9A04F',
  warningSurface: '#271E0B',
  success: '#62A87C',
  successSurface: '#0F2317',
  magenta: '#C465B6',
  instrument: '#0E161C',
  onInstrument: '#B4C0C7',
  onInstrumentMuted: '#8495A0',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export interface Theme {
  palette: PaletteName;
  colors: Colors;
}

export const themes: Record<PaletteName, Theme> = {
  day: { palette: 'day', colors: dayColors },
  night: { palette: 'night', colors: nightColors },
};

/** Each name is both the PostScript name (iOS) and the file name (Android). */
export const fonts = { regular: 'Barlow-Medium', strong: 'Barlow-SemiBold' };

export const textStyles = {
  readoutLarge: { fontFamily: fonts.strong, fontSize: 44, lineHeight: 50 },
  readout: { fontFamily: fonts.strong, fontSize: 32, lineHeight: 37 },
  title: { fontFamily: fonts.strong, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.strong, fontSize: 21, lineHeight: 26 },
  bodyStrong: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 15 },
};

/** The largest font scale for text that is already large, or that shares a row and cannot wrap. */
export const compactFontScale = 1.2;
/** The largest font scale for buttons and bars, which stay on screen and would crowd out the rest. */
export const pinnedFontScale = 1.5;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 };

export const radii = { control: 8, panel: 16, round: 999 };

export const sizes = {
  target: 48,
  /** For controls used under way. */
  largeTarget: 64,
  icon: 22,
  largeIcon: 30,
  /** Keeps forms and sheets readable on a tablet. */
  maxContentWidth: 640,
};

export const floatingShadow = { boxShadow: '0 2px 10px rgba(4, 16, 24, 0.28)' };
