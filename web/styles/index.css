/*
 * Written for Safari 12 and Chrome 69: `gap` works only on a grid, and there is
 * no `inset`, `clamp()` or `aspect-ratio`. The build declares the color
 * variables, from the app's theme.
 */
@import './base.css';
@import './controls.css';
@import './page.css';
@import './display.css';
