/* The variables come from the app's theme: see commands/tokenStyles.ts. */

@font-face {
  font-family: 'PlayfairDisplay-SemiBold';
  src: url('../../assets/fonts/PlayfairDisplay-SemiBold.ttf');
}
@font-face {
  font-family: 'Manrope-Medium';
  src: url('../../assets/fonts/Manrope-Medium.ttf');
}
@font-face {
  font-family: 'Manrope-Bold';
  src: url('../../assets/fonts/Manrope-Bold.ttf');
}

* {
  box-sizing: border-box;
  min-width: 0;
}

html {
  color-scheme: light dark;
  /* A focused field stays clear of the save bar. */
  scroll-padding-block: 4rem 10rem;
}

body,
h1,
h2,
h3,
p,
ol,
ul,
fieldset,
legend {
  margin: 0;
  padding: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font: var(--font-body);
  overflow-wrap: break-word;
}

h1 {
  font: var(--font-display);
}
h2 {
  font: var(--font-heading);
}
h1,
h2 {
  font-variant-numeric: lining-nums;
}
h3,
strong,
a {
  font: var(--font-strong);
}

a {
  color: var(--accent);
  text-underline-offset: 3px;
}

:focus-visible {
  outline: 2px solid var(--focus, var(--accent));
  outline-offset: 2px;
}
[tabindex='-1']:focus-visible {
  outline: none;
}

.muted,
.hint {
  color: var(--muted);
}
.hint,
.error-text {
  font: var(--font-caption);
}
.error-text {
  color: var(--danger);
}

.overline {
  font: var(--font-overline);
  letter-spacing: 1px;
  text-transform: uppercase;
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
