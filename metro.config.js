const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default config, plus the ids that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname);

// Evaluates a module on its first use, so start-up does not pay for screens that are not open.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
