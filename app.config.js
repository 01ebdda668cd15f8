const PAGE = { light: '#FAF6F4', dark: '#171215' };
const ACCENT = '#7A2E52';
const FONTS = ['Manrope-Medium', 'Manrope-Bold', 'PlayfairDisplay-SemiBold'];

/** `assets` is the way to that folder from the Expo project that uses the result. */
export function appConfig({ name, scheme, applicationId, assets }) {
  return {
    name,
    slug: scheme,
    description: 'Ballet, stretching and the splits at home, for adults',
    version: '1.0.0',
    // Google sends its answer to an address whose scheme is the application id.
    scheme: [scheme, applicationId],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: `${assets}/icons/icon.png`,
    ios: { bundleIdentifier: applicationId, supportsTablet: true, config: { usesNonExemptEncryption: false } },
    android: {
      package: applicationId,
      adaptiveIcon: { foregroundImage: `${assets}/icons/adaptive-icon.png`, backgroundColor: ACCENT },
      // Expo's template asks for these, but downloads stay in the app's own folder.
      blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map((id) => `android.permission.${id}`),
    },
    web: { favicon: `${assets}/icons/favicon.png` },
    plugins: [
      ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
      ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
      ['expo-font', { fonts: FONTS.map((font) => `${assets}/fonts/${font}.ttf`) }],
      ['expo-localization', { supportedLocales: ['en', 'nl', 'ru'] }],
      [
        'expo-splash-screen',
        {
          image: `${assets}/icons/splash-icon.png`,
          imageWidth: 200,
          backgroundColor: PAGE.light,
          dark: { image: `${assets}/icons/splash-icon-dark.png`, backgroundColor: PAGE.dark },
        },
      ],
      'expo-web-browser',
    ],
  };
}

export default appConfig({ name: 'Aplomb', scheme: 'aplomb', applicationId: 'app.aplomb.ballet', assets: './assets' });
