import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { darkColors, lightColors } from './themeColors';

extend([a11yPlugin]);

const pageTextTokens = ['text', 'textSecondary', 'primary', 'warning', 'error'];
const textTokensByFill = {
  background: pageTextTokens,
  surface: pageTextTokens,
  primary: ['onPrimary'],
  primaryContainer: ['onPrimaryContainer', 'primary', 'text'],
  warningContainer: ['warning', 'text'],
  warningFill: ['onWarningFill'],
  error: ['onError'],
  errorContainer: ['error', 'text'],
  disabledFill: ['textSecondary'],
  inverseSurface: ['onInverseSurface', 'inversePrimary', 'inverseError'],
};
const textPairs = Object.entries(textTokensByFill).flatMap(([fill, tokens]) =>
  tokens.map(token => [token, fill]),
);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s scheme', (_scheme, colors) => {
  test.each(textPairs)('%s on %s has a contrast of 4.5', (token, fill) => {
    const contrast = colord(colors[token]).contrast(colors[fill]);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });

  test('outline on surface has a contrast of 3', () => {
    const contrast = colord(colors.outline).contrast(colors.surface);

    expect(contrast).toBeGreaterThanOrEqual(3);
  });
});
