const { availableParallelism } = require('node:os');

// These packages ship untranspiled modules.
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  'nativewind',
];

process.env.TZ = 'America/Sao_Paulo';

module.exports = {
  // With a cold cache, a file's first test also transpiles the modules that load lazily.
  testTimeout: 300_000,
  // A container can report more cores than it may use.
  maxWorkers: Math.min(3, availableParallelism()),
  workerIdleMemoryLimit: '1GB',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // Time passes only when a test waits, so no result depends on the date or the machine's speed.
    fakeTimers: { enableGlobally: true, now: Date.parse('2027-01-09T12:00:00-03:00') },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyModule.js',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
  })),
};
