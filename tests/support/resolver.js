const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// The Worklets Babel plugin must see the source of gesture-handler, as it does under Metro.
function selectSourceEntry(packageJson) {
  return { ...packageJson, main: packageJson['react-native'] ?? packageJson.main };
}

module.exports = (request, options) =>
  resolveReactNative(request, {
    ...options,
    packageFilter: request.startsWith('react-native-gesture-handler')
      ? selectSourceEntry
      : undefined,
    defaultResolver: (path, resolverOptions) =>
      resolveWorklets(path, { ...resolverOptions, defaultResolver: options.defaultResolver }),
  });
