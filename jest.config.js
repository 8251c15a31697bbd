const esmPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'expo[^/]*',
  '@expo',
  'lucide-react-native',
  '@noble',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

const shared = {
  transform: { '^.+\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${esmPackages.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/out/', '/dist/'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...shared, displayName: 'node', testMatch: ['**/*.test.ts'] },
    {
      ...shared,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupApp.ts'],
    },
  ],
};
