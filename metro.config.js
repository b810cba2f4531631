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

// A release bundle inlines the server's address, which Metro's cache key otherwise ignores.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
