import configPlugins from 'expo/config-plugins.js';

const { withAndroidManifest } = configPlugins;

const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/** The CAMERA permission implies these features, and Google Play would hide the app from devices that lack them. */
export function withOptionalCamera(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(
      ({ $ }) => !CAMERA_FEATURES.includes($['android:name']),
    );
    const cameraFeatures = CAMERA_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    manifest['uses-feature'] = [...otherFeatures, ...cameraFeatures];
    return mod;
  });
}
