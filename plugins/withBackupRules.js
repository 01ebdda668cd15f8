import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest, withInfoPlist, withPlugins } = configPlugins;

function withAndroidBackupRules(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
}

function withIosBackupRules(config) {
  return withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return mod;
  });
}

/**
 * Puts AsyncStorage, which holds the learner's records, in the device's backup. By default iOS excludes it, and Android
 * adds the downloads, with which the app exceeds the 25 MB quota and is not backed up at all.
 */
export function withBackupRules(config) {
  return withPlugins(config, [withAndroidBackupRules, withIosBackupRules]);
}
