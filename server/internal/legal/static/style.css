/* The colours are those of src/constants/themeColors.ts. */
:root {
  --background: #f9faf9;
  --surface: #ffffff;
  --border: #e5e7eb;
  --text: #111827;
  --text-secondary: #5b6472;
  --primary: #047857;
  --primary-container: #d1fae5;
  --on-primary-container: #065f46;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b110d;
    --surface: #15201a;
    --border: #273f32;
    --text: #f9fafb;
    --text-secondary: #9ca3af;
    --primary: #34d399;
    --primary-container: #064e3b;
    --on-primary-container: #a7f3d0;
  }
}

/* Latin subsets of the fonts in src/assets/fonts. */
@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url(Inter-Medium.woff2) format('woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 800;
  font-display: swap;
  src: url(Inter-ExtraBold.woff2) format('woff2');
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    500 0.9375rem/1.55 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
}

main {
  max-width: 42rem;
  margin: 0 auto;
  padding: 20px 20px 48px;
}

h1,
h2,
.overline {
  margin: 0;
  font-weight: 800;
  line-height: 1.25;
}

h1 {
  margin: 4px 0 20px;
  font-size: 1.875rem;
  letter-spacing: -0.02em;
}

h2 {
  margin-bottom: 10px;
  font-size: 1.25rem;
  letter-spacing: -0.01em;
}

.overline {
  color: var(--primary);
  font-size: 0.75rem;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

section {
  margin-top: 12px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
}

section p,
section ul {
  margin: 0;
}

section p + p {
  margin-top: 12px;
}

ul {
  padding-left: 1.2em;
}

li + li {
  margin-top: 6px;
}

a {
  color: var(--primary);
}

.summary {
  border-color: transparent;
  background: var(--primary-container);
  color: var(--on-primary-container);
}

details {
  border-top: 1px solid var(--border);
}

summary {
  display: flex;
  align-items: center;
  box-sizing: border-box;
  min-height: 48px;
  padding: 10px 0;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

summary span {
  flex: 1;
  min-width: 0;
}

summary::after {
  content: '';
  width: 7px;
  height: 7px;
  margin: 0 4px 4px 16px;
  border: solid var(--text-secondary);
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
}

details[open] summary::after {
  margin-bottom: -4px;
  transform: rotate(225deg);
}

details p,
summary small {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

summary small {
  white-space: nowrap;
}

details p:last-child {
  margin-bottom: 16px;
}
