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
  preset: 'jest-expo/android',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${esModules.join('|')})`],
};
