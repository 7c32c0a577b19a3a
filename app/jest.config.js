const SHIPPED_AS_SOURCE = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  '@sentry',
  'uuid',
  'standard-navigation',
];

function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.js'],
    moduleNameMapper: { '^#rules/(.*)$': '<rootDir>/../rules/$1' },
    // Named outright so that it also covers rules/, which lies outside this package.
    transform: { '\\.[jt]sx?$': [babelJest, { ...babelOptions, configFile: require.resolve('./babel.config.js') }] },
    transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/testing/nativeModules.js'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
