const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'fast-check',
  'pure-rand',
];

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/dev/testing/mockNativeViews.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/stopAppsAfterEach.js'],
  transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`],
  testTimeout: 60_000,
};
