import { palettes, radius, shadows, size, space, toneTints, typography, type Scheme } from '../../src/theme/tokens';

const ROOT_FONT_PX = 16;

function formatCssVariables<Value>(
  prefix: string,
  values: Record<string, Value>,
  css: (value: Value) => string,
): string {
  return Object.entries(values)
    .map(([name, value]) => `--${prefix}${name}:${css(value)};`)
    .join('');
}

const formatPx = (length: number) => `${length}px`;
const formatRem = (length: number) => `${length / ROOT_FONT_PX}rem`;
const formatSchemeVariables = (scheme: Scheme) =>
  `${formatCssVariables('', palettes[scheme], String)}--shadow:${shadows[scheme]};`;

/** The app's theme as CSS variables. */
export function buildThemeCss(): string {
  const shapes =
    formatCssVariables('space-', space, formatPx) +
    formatCssVariables('radius-', radius, formatPx) +
    formatCssVariables('', size, formatPx);
  const type = formatCssVariables<{ fontFamily: string; fontSize: number; lineHeight: number }>(
    'font-',
    typography,
    ({ fontFamily, fontSize, lineHeight }) =>
      `${formatRem(fontSize)}/${formatRem(lineHeight)} '${fontFamily}',sans-serif`,
  );
  const tones = Object.entries(toneTints).map(
    ([tone, tint]) => `[data-tone=${tone}]{--tone:var(--${tone});--tone-background:var(--${tint})}`,
  );
  return `:root{${formatSchemeVariables('light')}${shapes}${type}}@media(prefers-color-scheme:dark){:root{${formatSchemeVariables('dark')}}}${tones.join('')}`;
}
