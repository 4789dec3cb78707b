export const COLORS = {
  primary: '#134686',
  primaryPressed: '#0E3566',
  accent: '#0060FE',
  /** The accent, darkened to keep a 4.5 contrast ratio on `chip`. */
  accentText: '#0055E0',
  page: '#F2F5F8',
  card: '#FFFFFF',
  chip: '#EAF5FF',
  chipPressed: '#D5E9FC',
  track: '#EAEDF0',
  border: '#DDE3EA',
  handle: '#C9D0D9',
  text: '#161A20',
  textSecondary: '#58616D',
  textOnPrimary: '#FFFFFF',
  error: '#C50F1F',
  errorSurface: '#FDECEC',
  errorSurfacePressed: '#F9D9DA',
  warning: '#D97A00',
  warningText: '#8A4B00',
  warningSurface: '#FFF5E2',
  success: '#1B7A43',
  successSurface: '#E5F5EB',
  toast: '#1E232B',
  toastAction: '#9CC6FF',
  backdrop3d: '#E7EDF5',
  scrim: '#101722',
  transparent: 'transparent',
} as const;

export const FONTS = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  value: { fontFamily: FONTS.medium, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
} as const;

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { medium: 12, large: 16, sheet: 24, pill: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  button: 48,
  chip: 34,
  header: 52,
  iconChip: 40,
  iconSmall: 18,
  icon: 24,
  iconLarge: 32,
  border: 1,
  focusBorder: 2,
  sheetHandle: 20,
  sidePane: 312,
  maxContentWidth: 900,
  maxSheetWidth: 600,
} as const;

export const SHADOWS = {
  card: { boxShadow: '0 1px 4px rgba(16, 23, 34, 0.06)' },
  floating: { boxShadow: '0 2px 12px rgba(16, 23, 34, 0.14)' },
} as const;

export const OPACITIES = { pressed: 0.6, disabled: 0.4, scrim: 0.4 } as const;

/** Milliseconds. */
export const DURATIONS = {
  short: 150,
  medium: 280,
  doubleTap: 350,
  toast: 4000,
  toastWithAction: 6000,
} as const;

/** Upper bounds on the system text scale: `compact` is for bars and tabs, whose width is fixed. */
export const MAX_FONT_SCALES = { content: 2, compact: 1.25 } as const;
