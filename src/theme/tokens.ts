/** Plain values with no React Native import: the editors' console reads them too. */

const light = {
  page: '#FAF6F4',
  card: '#FFFFFF',
  tint: '#F6E4E8',
  text: '#2B2027',
  muted: '#6B5B64',
  accent: '#7A2E52',
  premium: '#835A12',
  success: '#2F6F55',
  danger: '#B3261E',
  /** Text and icons on a fill of accent, premium, success or danger. */
  onAccent: '#FFFFFF',
  premiumTint: '#F8EEDA',
  successTint: '#E4F1EA',
  dangerTint: '#FBE9E7',
  /** Dividers and tracks. Too faint to outline a field: use `outline`. */
  border: '#EADFE1',
  outline: '#94838C',
  scrim: 'rgba(23, 18, 21, 0.55)',
  gradientStart: '#5E2140',
  gradientEnd: '#9A4468',
  onGradient: '#FFFFFF',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: '#171215',
  card: '#231B20',
  tint: '#3A2430',
  text: '#F7EFF2',
  muted: '#BCABB4',
  accent: '#F0A9C3',
  premium: '#E6C27A',
  success: '#8FD3B1',
  danger: '#F2A19B',
  onAccent: '#2B1420',
  premiumTint: '#372C1B',
  successTint: '#1E3229',
  dangerTint: '#3D2120',
  border: '#3A2F36',
  outline: '#84737C',
  scrim: 'rgba(0, 0, 0, 0.65)',
  gradientStart: '#421A2F',
  gradientEnd: '#7A2E52',
  onGradient: '#FFFFFF',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** A foreground colour and the wash that goes behind it. */
export const toneTints = {
  accent: 'tint',
  premium: 'premiumTint',
  success: 'successTint',
  danger: 'dangerTint',
  muted: 'border',
} as const satisfies Partial<Record<ColorName, ColorName>>;
export type Tone = keyof typeof toneTints;

export const shadows: Record<Scheme, string> = {
  light: '0 1px 2px rgba(43, 32, 39, 0.05), 0 4px 14px rgba(43, 32, 39, 0.06)',
  dark: '0 2px 10px rgba(0, 0, 0, 0.35)',
};

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, card: 16, sheet: 24, pill: 999 } as const;
export const iconSize = { sm: 16, md: 22, lg: 28, xl: 36 } as const;

export const size = {
  /** The least height and width of anything that can be tapped. */
  touch: 48,
  /** The widest that a screen's content grows. */
  column: 600,
} as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

/** Each name is both the file's in assets/fonts/ and the font's PostScript name. */
export const fonts = {
  heading: 'PlayfairDisplay-SemiBold',
  text: 'Manrope-Medium',
  strong: 'Manrope-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.heading, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.heading, fontSize: 25, lineHeight: 32 },
  heading: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 27 },
  body: { fontFamily: fonts.text, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.text, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16, letterSpacing: 1, textTransform: 'uppercase' },
  figure: { fontFamily: fonts.strong, fontSize: 28, lineHeight: 36 },
} as const;
export type TextPreset = keyof typeof typography;
