import { palettes, type Colors } from '../../src/theme/tokens';

function variablesOf(colors: Colors): string {
  const variables = Object.entries(colors).map(([name, value]) => `--${name}: ${value};`);
  return `:root { ${variables.join(' ')} }`;
}

/** A page in the app's colours. Neither argument is escaped, so neither may hold anything from a request. */
export function page(title: string, body: string): string {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>${title} · Aplomb</title>
  <link rel="icon" href="/assets/icons/favicon.png" />
  <link rel="stylesheet" href="/pages/style.css" />
  <style>${variablesOf(palettes.light)} @media (prefers-color-scheme: dark) { ${variablesOf(palettes.dark)} }</style>
  <main><h1>${title}</h1>${body}</main>
</html>`;
}
