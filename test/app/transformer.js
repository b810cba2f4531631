const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

const FLOW_PATH_PATTERN = /node_modules\/(react-native|@react-native|react-native-ble-plx)\//;

// Compiles for Hermes, as Metro does, and leaves the libraries' own source maps unread.
const babel = babelJest.createTransformer({ caller: { engine: 'hermes' }, inputSourceMap: false });

const createSwcTransformer = (parser) =>
  swcJest.createTransformer({
    jsc: { parser, transform: { react: { runtime: 'automatic' } } },
    inputSourceMap: false,
  });

const javascriptSwc = createSwcTransformer({ syntax: 'ecmascript', jsx: true });
const typescriptSwc = createSwcTransformer({ syntax: 'typescript' });
const tsxSwc = createSwcTransformer({ syntax: 'typescript', tsx: true });

function selectTransformer(source, path) {
  const hasWorklets = !path.includes('node_modules') && source.includes('react-native-reanimated');
  if (hasWorklets || FLOW_PATH_PATTERN.test(path)) return babel;
  if (path.endsWith('.ts')) return typescriptSwc;
  return path.endsWith('.tsx') ? tsxSwc : javascriptSwc;
}

/**
 * Compiles Flow and the app's worklets with Babel, and the rest with SWC, which is many times faster.
 * The browser tests run Babel's output. SWC's exports are read-only: replace one with `jest.mock`,
 * not with `jest.spyOn`.
 */
module.exports = {
  getCacheKey: (source, path, options) =>
    selectTransformer(source, path).getCacheKey(source, path, options),
  process: (source, path, options) =>
    selectTransformer(source, path).process(source, path, options),
};
