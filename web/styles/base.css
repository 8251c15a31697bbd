@font-face {
  font-family: Barlow;
  font-weight: 700;
  src: url('asset:barlow-bold.woff2') format('woff2');
}

/* Fetched when a style first asks for it, which must not hide the digits. */
@font-face {
  font-family: Barlow;
  font-weight: 500;
  font-display: swap;
  src: url('asset:barlow-medium.woff2') format('woff2');
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

/* A TV is read from across the room. */
@media (min-width: 1400px) and (min-height: 800px) {
  html {
    font-size: 2.2vmin;
  }
}

body {
  background: var(--background);
  font:
    500 0.9375rem/1.4 system-ui,
    sans-serif;
}

body,
.always-dark {
  color: var(--text);
}

[hidden],
.sprite {
  display: none !important;
}

:focus {
  outline: 0.1875rem solid var(--primary);
  outline-offset: 0.125rem;
}

/* A browser that lacks the selector drops this rule, and always shows focus. */
:focus:not(:focus-visible) {
  outline: none;
}

h1 {
  font-size: 1.25rem;
  font-weight: 800;
  line-height: 1.25;
}

.numerals {
  font-family: Barlow, system-ui, sans-serif;
  font-variant-numeric: tabular-nums;
}

.overline {
  color: var(--primary);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.caption {
  color: var(--textSecondary);
  font-size: 0.8125rem;
}

h1 + .caption {
  margin-top: 0.25rem;
}

.centered {
  text-align: center;
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
