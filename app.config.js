import { withAndroidResources } from './plugins/withAndroidResources.js';
import { withAsyncStorageSize } from './plugins/withAsyncStorageSize.js';
import { withBackupRules } from './plugins/withBackupRules.js';
import { withOptionalCamera } from './plugins/withOptionalCamera.js';

const BACKGROUND_COLORS = { light: '#FAF6F4', dark: '#171215' };
const ACCENT_COLOR = '#7A2E52';
const FONTS = ['Manrope-Medium', 'Manrope-Bold', 'PlayfairDisplay-SemiBold'];
/** Expo's template or a library requests these Android permissions. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];
const CAMERA_PERMISSION_TEXTS = {
  en: 'The mirror shows you beside the dancer, so you can check your position. Nothing is recorded or sent.',
  nl: 'In de spiegel zie je jezelf naast de danseres, zodat je je houding kunt controleren. Er wordt niets opgenomen of verstuurd.',
  ru: 'Зеркало показывает вас рядом с балериной, чтобы вы могли проверить позу. Ничего не записывается и не отправляется.',
};

/** `assetsPath` is relative to the Expo project root. */
export function createAppConfig({ name, scheme, applicationId, assetsPath, extraMavenRepos }) {
  return {
    name,
    slug: scheme,
    description: 'Ballet, stretching and the splits at home, for adults',
    version: '2.0.1',
    // The scheme of Google's OAuth redirect URI is the application id.
    scheme: [scheme, applicationId],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: `${assetsPath}/icons/icon.png`,
    ios: { bundleIdentifier: applicationId, supportsTablet: true, config: { usesNonExemptEncryption: false } },
    android: {
      package: applicationId,
      adaptiveIcon: { foregroundImage: `${assetsPath}/icons/adaptive-icon.png`, backgroundColor: ACCENT_COLOR },
      blockedPermissions: UNUSED_PERMISSIONS.map((id) => `android.permission.${id}`),
    },
    web: { favicon: `${assetsPath}/icons/favicon.png` },
    locales: Object.fromEntries(
      Object.entries(CAMERA_PERMISSION_TEXTS).map(([language, text]) => [
        language,
        { ios: { NSCameraUsageDescription: text } },
      ]),
    ),
    plugins: [
      ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
      ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PERMISSION_TEXTS.en,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      ['expo-font', { fonts: FONTS.map((font) => `${assetsPath}/fonts/${font}.ttf`) }],
      ['expo-localization', { supportedLocales: ['en', 'nl', 'ru'] }],
      [
        'expo-splash-screen',
        {
          image: `${assetsPath}/icons/splash-icon.png`,
          imageWidth: 200,
          backgroundColor: BACKGROUND_COLORS.light,
          dark: { image: `${assetsPath}/icons/splash-icon-dark.png`, backgroundColor: BACKGROUND_COLORS.dark },
        },
      ],
      'expo-web-browser',
      // An app built with Xcode 27 crashes at launch without a scene manifest.
      ['expo-build-properties', { ios: { enableSceneSupport: true }, android: { extraMavenRepos } }],
      [withAsyncStorageSize, { sizeMb: 64 }],
      withAndroidResources,
      withBackupRules,
      withOptionalCamera,
    ],
  };
}

export default createAppConfig({
  name: 'Aplomb',
  scheme: 'aplomb',
  applicationId: 'app.aplomb.ballet',
  assetsPath: './assets',
});
