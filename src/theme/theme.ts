import { palettes, radius, shadows, size, space, type Scheme } from './tokens';

function themeOf(scheme: Scheme) {
  return { scheme, colors: palettes[scheme], shadow: shadows[scheme], space, radius, size };
}

export type Theme = ReturnType<typeof themeOf>;

export const themes: Record<Scheme, Theme> = { light: themeOf('light'), dark: themeOf('dark') };
