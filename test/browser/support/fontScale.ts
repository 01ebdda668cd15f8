import type { Page } from '@playwright/test';

/** Both patterns match react-native-web by property names, which minification keeps. */
const DIMENSIONS_FONT_SCALE = /fontScale: ?1,/g;
const TEXT_STYLE_PROP = /\.textMultiLine, ?([\w$]+)\.style/;

/**
 * Emulates a phone's text size, which react-native-web ignores: `useWindowDimensions` reports `fontScale`, and each Text
 * grows as far as its `allowFontScaling` and `maxFontSizeMultiplier` allow. Call before `goto`.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  // Passed as a string, because the transpiler wraps named functions in a helper that the page lacks.
  await page.addInitScript(`
    window.fontScale = ${fontScale};
    window.getScaledTextStyle = ({ style, allowFontScaling = true, maxFontSizeMultiplier }) => {
      const { fontSize, lineHeight } = Object.assign({}, ...[style].flat(Infinity));
      const scale = allowFontScaling ? Math.min(window.fontScale, maxFontSizeMultiplier || Infinity) : 1;
      return [fontSize && { fontSize: fontSize * scale }, lineHeight && { lineHeight: lineHeight * scale }];
    };
  `);
  await page.route(/\.(js|bundle)(\?|$)/, async (route) => {
    const source = await (await route.fetch()).text();
    const body = source
      .replace(DIMENSIONS_FONT_SCALE, 'fontScale: window.fontScale,')
      .replace(TEXT_STYLE_PROP, '$&, window.getScaledTextStyle($1)');
    await route.fulfill({ contentType: 'text/javascript', body });
  });
}
