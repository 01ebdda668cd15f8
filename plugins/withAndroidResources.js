import { cp } from 'node:fs/promises';
import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withDangerousMod } = configPlugins;

const SOURCE_DIRECTORY = new URL('android/res', import.meta.url);

/** Copies `android/res`, which holds the backup rules and the notification icon, into the Android project. */
export function withAndroidResources(config) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
      await cp(SOURCE_DIRECTORY, resourceDirectory, { recursive: true });
      return mod;
    },
  ]);
}
