const { getSentryExpoConfig } = require('@sentry/react-native/metro');

/** Returns the Metro configuration that the release and dev projects share. */
function createMetroConfig(projectRoot) {
  // Adds the debug ids that match a crash report to its source map. Session replay is unused, so it is not bundled.
  const config = getSentryExpoConfig(projectRoot, { includeWebReplay: false });
  // `inlineRequires` evaluates each module on first use instead of at launch, so no module may rely on a side effect
  // of being imported by name. It stays off for phones, where it adds 0.5 MB of bytecode.
  config.transformer.getTransformOptions = async (_entryPoints, { platform }) => ({
    transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
  });
  return config;
}

module.exports = { createMetroConfig };
