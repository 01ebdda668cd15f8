import type { CSSProperties } from 'react';
import { useTheme } from '../../context/ThemeContext';
import { typography } from '../../theme/tokens';

/** The theme for a DOM `input`, which the browser's date and time fields need. */
export function useInputElementStyle(preset: keyof typeof typography): CSSProperties {
  const { colors, scheme, radius } = useTheme();
  return {
    boxSizing: 'border-box',
    border: `1px solid ${colors.outline}`,
    borderRadius: radius.md,
    outlineColor: colors.accent,
    backgroundColor: colors.card,
    color: colors.accent,
    colorScheme: scheme,
    fontFamily: typography[preset].fontFamily,
    fontSize: typography[preset].fontSize,
  };
}
