const os = require('node:os');

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'marked',
  'github-slugger',
  'standard-navigation',
];

module.exports = {
  // With an empty cache, the first test also transforms React Native.
  testTimeout: 180_000,
  maxWorkers: Math.min(os.availableParallelism(), 4),
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    testMatch: ['**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/mocks.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  })),
};
