const { getSentryExpoConfig } = require('@sentry/react-native/metro');

/** Returns the Metro configuration that the release and dev projects share. */
function createMetroConfig(projectRoot) {
  // Adds the debug ids that match a crash report to its source map. Session replay is unused, so it is not bundled.
  const config = getSentryExpoConfig(projectRoot, { includeWebReplay: false });
  // `inlineRequires` evaluates each module on first use instead of at launch, so no module may rely on a side effect
  // of being imported by name.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
