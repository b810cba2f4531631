module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: '<rootDir>/test/app/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.js'],
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  transform: {
    '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  // These packages publish ES modules or untranspiled source.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@notifee|@react-navigation|@?expo|@shopify|@gorhom|lucide|@reduxjs|immer|react-redux|standard-navigation|d3-|internmap))',
  ],
  // The first test of a file also pays for compiling the screens that it renders.
  testTimeout: 60_000,
};
