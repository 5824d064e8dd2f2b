const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@bugsnag',
  '@reduxjs',
  '@shopify',
  'culori',
  'immer',
  'react-redux',
  'standard-navigation',
  'suncalc',
  'uniwind',
  'uuid',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')}))`],
  moduleNameMapper: {
    '\\.(css|wav)$': '<rootDir>/test/support/asset.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
  // Each file loads the whole app. This also keeps tests in a worker when there is only one core.
  workerIdleMemoryLimit: '2GB',
};
