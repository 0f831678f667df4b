const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

// The environment overrides every .env file, so this is the value that react-native-dotenv inlines.
const apiUrl = process.env.API_URL ?? '';

function validateReleaseApiUrl() {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(`A release bundle requires an https URL in the environment variable API_URL; received "${apiUrl}"`);
  }
}

module.exports = mergeConfig(defaultConfig, {
  // Without this, a cached transform would keep the API_URL of an earlier build.
  cacheVersion: `API_URL=${apiUrl}`,
  transformer: {
    async getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        validateReleaseApiUrl();
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
