import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { themes, type Theme } from '../theme/theme';
import type { Scheme } from '../theme/tokens';
import { useAppFonts } from '../theme/useAppFonts';

const ThemeContext = createContext(themes.light);
const FontsLoadedContext = createContext(false);

export function ThemeProvider({ preference, children }: { preference: Scheme | 'system'; children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const fontsLoaded = useAppFonts();
  return (
    <ThemeContext value={themes[preference === 'system' ? systemScheme : preference]}>
      <FontsLoadedContext value={fontsLoaded}>{children}</FontsLoadedContext>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useFontsLoaded(): boolean {
  return use(FontsLoadedContext);
}

/** Declares a component's styles in terms of the theme, and returns the hook that reads them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(declare: (theme: Theme) => Styles) {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (theme: Theme) => (sheets[theme.scheme] ??= StyleSheet.create(declare(theme)));
  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}
