@font-face {
  font-family: "Source Sans 3";
  font-weight: 400;
  font-display: swap;
  src: url("fonts/source-sans-3-latin-400-normal.woff2");
}
@font-face {
  font-family: "Source Sans 3";
  font-weight: 700;
  font-display: swap;
  src: url("fonts/source-sans-3-latin-700-normal.woff2");
}

/* The colours of the app's theme. */
:root {
  color-scheme: light;
  --band: #3d6874;
  --on-band: #fafdfd;
  --background: #f0f7f9;
  --surface: #ffffff;
  --text: #134449;
  --muted: #4a5d5f;
  --primary: #3d6874;
  --on-primary: #ffffff;
  --tile: #c1dfe6;
  --outline: #617778;
  --hairline: #c7ddde;
  --error: #b33f2e;
  --error-panel: #f9dcd7;
  --on-error-panel: #5a2017;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 "Source Sans 3",
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}

header {
  background: var(--band);
  color: var(--on-band);
  font-weight: 700;
}
header div,
main {
  max-width: 30rem;
  margin: auto;
  padding: 16px;
}
header div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 76px;
  font-size: 1.125rem;
}
header a {
  flex: none;
  padding: 9px 16px;
  border: 1px solid;
  border-radius: 22px;
  color: inherit;
  font-size: 1rem;
  text-decoration: none;
}
header :focus-visible {
  outline-color: var(--on-band);
}

main,
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
main {
  padding-block: 24px 48px;
}
h1 {
  font-size: 1.5rem;
  line-height: 2rem;
}
h2 {
  font-size: 1.25rem;
}
h1 + p,
h2 + p {
  margin-top: -12px;
}
.card {
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 20px;
  background: var(--surface);
}
.hint {
  color: var(--muted);
  font-size: 0.875rem;
}
.alert {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--error-panel);
  color: var(--on-error-panel);
}
.problem {
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 700;
}

label {
  font-weight: 700;
}
input {
  width: 100%;
  min-height: 48px;
  margin-top: 4px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: transparent;
  color: inherit;
  font: inherit;
  scroll-margin-top: 8rem;
}
input[aria-invalid] {
  border: 2px solid var(--error);
}
input[readonly] {
  border-color: var(--hairline);
  background: var(--background);
}

button,
.button {
  min-height: 48px;
  padding: 11px 8px;
  border: 1px solid transparent;
  border-radius: 20px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button {
  border-color: var(--primary);
  background: none;
  color: var(--primary);
}
:is(button, a):active {
  opacity: 0.7;
}
.accounts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7.5rem, 1fr));
  gap: 8px;
}
.accounts .teacher {
  grid-column: 1 / -1;
}
.accounts .student {
  padding-inline: 2px;
  background: var(--tile);
  color: var(--text);
  font-size: 0.9375rem;
}
