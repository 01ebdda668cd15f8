import { appConfig } from '../app.config.js';

// Identifiers of its own let this build sit beside a release on one phone.
const config = appConfig({
  name: 'Aplomb',
  scheme: 'aplomb-dev',
  applicationId: 'app.aplomb.ballet.dev',
  assets: '../assets',
});

// Notifee has no config plugin. Gradle resolves this path from dev/android/app.
const NOTIFEE_REPOSITORY = '../../../node_modules/@notifee/react-native/android/libs';

export default {
  ...config,
  plugins: [...config.plugins, ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_REPOSITORY] } }]],
};
