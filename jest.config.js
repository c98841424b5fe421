const expoPreset = require('jest-expo/jest-preset');

// A zone far from the company's shows any code that depends on the device's zone.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'America/Los_Angeles';

/** Packages that ship untranspiled code or only ES modules. */
const transformedPackages = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'react-error-boundary',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(server/.venv|dev/.data|dist|ios|android)/'],
  resolver: '<rootDir>/dev/testing/jestResolver.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Reanimated's Babel plugin finds the sheet's worklets only in its source.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${transformedPackages.join('|')}))`,
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.ts'],
  // The first render in a file transpiles React Native's lazily required components.
  testTimeout: 60_000,
};
