const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Adds the debug ids that match a crash report to its source map. Session replay is unused, so it is not bundled.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
