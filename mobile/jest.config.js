module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/{src,test}/**/*.spec.{ts,tsx}'],
  globalSetup: '<rootDir>/test/support/startServer.js',
  globalTeardown: '<rootDir>/test/support/stopServer.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.js'],
  moduleNameMapper: { '^@countdown/core$': '<rootDir>/../core/src' },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|standard-navigation|@notifee|@invertase|react-error-boundary))',
  ],
  testTimeout: 120_000,
};
