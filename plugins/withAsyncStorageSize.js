import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withGradleProperties } = configPlugins;

/** Sets the size limit of AsyncStorage's database on Android, which is 6 MB by default. */
export function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', `${sizeMb}`);
    return mod;
  });
}
