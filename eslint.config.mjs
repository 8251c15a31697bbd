import js from '@eslint/js';
import hooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const toolingImports = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Code that ships must not import dev/ or test/.',
};
const iconBarrelImport = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 2.7 MB.',
};
const userInterfaceImports = {
  regex: '^(react|react-native|react-redux)$|/(redux|hooks|components)/',
  message: 'The browser display shares this code: keep React out of it.',
};

const restrictImports = (files, patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  {
    ignores: [
      'out',
      '**/dist',
      '**/.expo',
      'android',
      'ios',
      'src/api/schema.ts',
    ],
  },
  js.configs.recommended,
  ts.configs.recommended,
  { files: ['src/**', 'dev/**'], extends: [hooks.configs.flat.recommended] },
  {
    rules: {
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(ttf|png|wav)$'] },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(
    ['index.js', 'src/**', 'modules/**'],
    [toolingImports, iconBarrelImport],
  ),
  restrictImports(
    ['src/domain/**', 'src/realtime/**', 'src/api/**', 'web/**'],
    [toolingImports, userInterfaceImports],
  ),
);
