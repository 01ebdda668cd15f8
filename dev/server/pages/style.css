@font-face {
  font-family: Manrope;
  src: url('/assets/fonts/Manrope-Medium.ttf');
}
@font-face {
  font-family: Manrope;
  font-weight: bold;
  src: url('/assets/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: Playfair;
  font-weight: bold;
  src: url('/assets/fonts/PlayfairDisplay-SemiBold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}
html {
  color-scheme: light dark;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 Manrope,
    sans-serif;
  accent-color: var(--accent);
}
main {
  display: grid;
  gap: 16px;
  max-width: 560px;
  margin: auto;
  padding: 32px 16px;
}
h1,
h2 {
  font-family: Playfair, serif;
  line-height: 1.25;
}
h2 {
  font-size: 1.25rem;
}
h3 {
  font-size: 1rem;
}
small,
main > p {
  color: var(--muted);
}
[role='alert'] {
  color: var(--danger);
}
label {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 36px;
}
label input {
  width: 20px;
  height: 20px;
}
button,
[type='email'] {
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
}
button:enabled {
  cursor: pointer;
}
button:disabled {
  opacity: 0.45;
}
button:hover,
[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--tint);
}
button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--onAccent);
  font-weight: bold;
}
.card {
  display: grid;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.account {
  display: grid;
  text-align: start;
}
.choices {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 8px;
}
#mail p {
  margin-bottom: 12px;
  white-space: pre-wrap;
}
