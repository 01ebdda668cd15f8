import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useFontsLoaded, useTheme } from '../../context/ThemeContext';
import { useLanguage } from '../../i18n/I18nProvider';
import { typography, type ColorName, type TextPreset } from '../../theme/tokens';

const MAX_SCALE = 2;
/** As in both systems' own type ramps, text that is already large grows less, so its words still fit a line. */
const MAX_SCALE_OF: Partial<Record<TextPreset, number>> = { display: 1.3, title: 1.5, figure: 1.5, heading: 1.7 };

/** Limits the text scale inside a region that cannot grow with it, such as a fixed bar or a picture. */
export const MaxTextScaleContext = createContext(MAX_SCALE);

interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ preset = 'body', color = 'text', centered, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const fontsLoaded = useFontsLoaded();
  const language = useLanguage();
  const maxScale = use(MaxTextScaleContext);
  return (
    <NativeText
      accessibilityLanguage={language}
      maxFontSizeMultiplier={Math.min(maxScale, MAX_SCALE_OF[preset] ?? MAX_SCALE)}
      style={[
        presets[preset],
        preset === 'figure' ? styles.tabularFigures : styles.liningFigures,
        { color: colors[color] },
        centered && styles.centered,
        style,
        !fontsLoaded && styles.systemFont,
      ]}
      {...props}
    />
  );
}

const presets = StyleSheet.create(typography);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  liningFigures: { fontVariant: ['lining-nums'] },
  tabularFigures: { fontVariant: ['tabular-nums'] },
  // A phone measures text again only when its style changes, so the family is named once it has loaded.
  systemFont: { fontFamily: 'System' },
});
