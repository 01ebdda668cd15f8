import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { palettes, type Scheme } from '../theme/tokens';

function themeOf(scheme: Scheme): NavigationTheme {
  const { accent, page, card, text, border, danger } = palettes[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary: accent, background: page, card, text, border, notification: danger },
  };
}

export const navigationThemes = { light: themeOf('light'), dark: themeOf('dark') };
