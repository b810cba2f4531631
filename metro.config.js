const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server's packages are never bundled, and watching them slows Metro's start.
config.resolver.blockList = [
  ...config.resolver.blockList,
  new RegExp(`^${path.join(__dirname, 'server').replace(/\W/g, '\\$&')}[\\\\/]`),
];

module.exports = config;
