const esModules = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
  'd3-',
  'internmap',
];

// A zone with daylight saving, so that the tests of local days mean the same on every computer.
process.env.TZ = 'Europe/Madrid';

module.exports = {
  // With a cold cache, the first render also compiles React Native.
  testTimeout: 180_000,
  projects: [
    {
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/**/*.test.ts?(x)', '!**/test/loopback/**'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!${esModules.join('|')})`],
    },
    // These use real sockets, which the Android preset replaces with mocks.
    { displayName: 'Loopback', testMatch: ['<rootDir>/test/loopback/*.test.ts'] },
  ],
};
