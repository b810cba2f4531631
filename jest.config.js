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
    '\\.(js|jsx|mjs|ts|tsx)$': '<rootDir>/test/app/transformer.js',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  // These packages publish ES modules or untranspiled source.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@notifee|@react-navigation|@?expo|@shopify|@gorhom|lucide|@reduxjs|immer|react-redux|standard-navigation|d3-|internmap))',
  ],
  // Reading a global is slow in Jest's sandbox, and React and the simulations read these in loops.
  sandboxInjectedGlobals: [
    'Array',
    'Infinity',
    'JSON',
    'Math',
    'Number',
    'Object',
    'Set',
    'String',
  ],
  // The first test of a file also pays for compiling the screens that it renders.
  testTimeout: 60_000,
};
