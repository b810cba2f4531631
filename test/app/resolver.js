const resolveWorklets = require('react-native-worklets/jest/resolver');

const selectSourceEntry = (manifest) =>
  manifest.name === 'react-native-worklets'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;

// The real bottom sheet runs in Jest only when worklets resolves to its source entry.
module.exports = (request, options) =>
  resolveWorklets(request, { ...options, packageFilter: selectSourceEntry });
