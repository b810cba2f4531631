module.exports = {
  preset: '@react-native/jest-preset',
  // With a cold cache, each further worker compiles React Native again.
  maxWorkers: 1,
  roots: ['<rootDir>/src'],
  resolver: '<rootDir>/test/app/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.js'],
  testEnvironment: '<rootDir>/test/app/environment.js',
  transform: {
    // Compiles for Hermes, as Metro does, and leaves the libraries' own source maps unread.
    '\\.(js|jsx|mjs|ts|tsx)$': [
      'babel-jest',
      { caller: { engine: 'hermes' }, inputSourceMap: false },
    ],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  // These packages publish ES modules or untranspiled source.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@notifee|@react-navigation|@?expo|@shopify|@gorhom|lucide|@reduxjs|immer|react-redux|standard-navigation|d3-|internmap))',
  ],
  // Reading a global is slow in Jest's sandbox, and the simulations read these in their loops.
  sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object'],
  // The first test of a file also pays for compiling the screens that it renders.
  testTimeout: 60_000,
};
