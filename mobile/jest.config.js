// Packages that ship untranspiled source.
const TRANSPILED =
  '@?react-native.*|@react-navigation|@shopify/flash-list|standard-navigation|react-error-boundary';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>', '<rootDir>/../domain'],
  testMatch: ['<rootDir>/test/*.test.jsx'],
  // React Query holds a timer for as long as it keeps each list, which is weeks.
  forceExit: true,
  testTimeout: 180_000,
  moduleNameMapper: { '^#domain/(.*)$': '<rootDir>/../domain/$1' },
  transform: {
    '\\.(m?js|jsx|tsx?)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSPILED})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/device.js'],
};
