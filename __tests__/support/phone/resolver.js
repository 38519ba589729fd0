const resolve = require('@react-native/jest-preset/jest/resolver');

/** Loads the files that Metro would: a library's `react-native` entry before its `main`. */
const asMetro = manifest =>
  typeof manifest['react-native'] === 'string'
    ? {...manifest, main: manifest['react-native']}
    : manifest;

module.exports = (path, options) =>
  resolve(path, {...options, packageFilter: asMetro});
