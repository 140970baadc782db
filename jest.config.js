// These ship untranspiled code, which Metro would compile.
const SOURCE_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
];

/** The app's tests, once as each platform. Vitest runs all the others. */
module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map(platform => ({
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['src', 'tests/app'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./tests/app/support/stopTimers.ts'],
    transformIgnorePatterns: [
      `node_modules/(?!(${SOURCE_PACKAGES.join('|')})/)`,
    ],
  })),
};
