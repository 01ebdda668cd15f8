import { createAppConfig } from '../app.config.js';

// Separate identifiers allow this build and a release to be installed on one phone.
const config = createAppConfig({
  name: 'Aplomb',
  scheme: 'aplomb-dev',
  applicationId: 'app.aplomb.ballet.dev',
  assetsPath: '../assets',
});

// Notifee has no config plugin. Gradle resolves this path from dev/android/app.
const NOTIFEE_REPOSITORY = '../../../node_modules/@notifee/react-native/android/libs';

export default {
  ...config,
  plugins: [...config.plugins, ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_REPOSITORY] } }]],
};
