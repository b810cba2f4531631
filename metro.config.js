const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server's packages are never bundled, and watching them slows Metro's start.
config.resolver.blockList = [
  ...config.resolver.blockList,
  new RegExp(`^${path.join(__dirname, 'server').replace(/\W/g, '\\$&')}[\\\\/]`),
];

// The browser preview loads Skia's WebAssembly build as an asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
