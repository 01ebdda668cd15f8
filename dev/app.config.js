import { createAppConfig } from '../app.config.js';

// Separate identifiers allow this build and a release to be installed on one phone.
export default createAppConfig({
  name: 'Aplomb',
  scheme: 'aplomb-dev',
  applicationId: 'app.aplomb.ballet.dev',
  assetsPath: '../assets',
  // Notifee has no config plugin. Gradle resolves this path from dev/android/app.
  extraMavenRepos: ['../../../node_modules/@notifee/react-native/android/libs'],
});
