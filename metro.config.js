const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const {
  BUILD_VARIABLE_NAMES,
  validateReleaseVariables,
} = require('./src/native/buildVariables');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines these values, so they are part of the transform cache key.
  cacheVersion: JSON.stringify(
    BUILD_VARIABLE_NAMES.map(name => process.env[name]),
  ),
  transformer: {
    // Metro calls this for every bundle, including a fully cached one.
    getTransformOptions: (entryFiles, options, getDependencies) => {
      if (!options.dev) {
        validateReleaseVariables(process.env);
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
});
