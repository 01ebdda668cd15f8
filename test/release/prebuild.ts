import { cp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import configPlugins from 'expo/config-plugins.js';
import plist from '@expo/plist';
import { EXPO, OFFLINE_EXPO_ENV } from '../../dev/run/expo';
import { inRoot } from '../../dev/run/paths';

const { AndroidConfig, IOSConfig, XML } = configPlugins;

const INPUT_PATHS = ['package.json', 'app.config.js', 'plugins', 'assets', 'dev/package.json', 'dev/app.config.js'];

/** Generates the native projects of the Expo project at `projectPath` in the empty `copyRoot`, and parses their settings. */
export async function runPrebuild(copyRoot: string, projectPath: string) {
  await symlink(inRoot('node_modules'), path.join(copyRoot, 'node_modules'));
  for (const input of INPUT_PATHS) await cp(inRoot(input), path.join(copyRoot, input), { recursive: true });

  const projectRoot = path.join(copyRoot, projectPath);
  await execa(EXPO, ['prebuild', '--no-install'], {
    cwd: projectRoot,
    env: { ...OFFLINE_EXPO_ENV, EXPO_NO_GIT_STATUS: '1' },
  });

  const readText = (file) => readFile(path.resolve(projectRoot, file), 'utf8');
  const readXml = async (file) => XML.parseXMLAsync(await readText(`android/app/src/main/${file}.xml`));
  const properties = AndroidConfig.Properties.parsePropertiesFile(await readText('android/gradle.properties'));
  const iosSourceRoot = IOSConfig.Paths.getSourceRoot(projectRoot);
  return {
    applicationId: await AndroidConfig.Package.getApplicationIdAsync(projectRoot),
    manifest: (await readXml('AndroidManifest')).manifest,
    gradleProperties: Object.fromEntries(properties.map(({ key, value }) => [key, value])),
    /** `reference` is an Android resource reference, such as `@xml/backup_rules`. */
    readResource: (reference) => readXml(`res/${reference.slice(1)}`),
    infoPlist: plist.parse(await readText(path.join(iosSourceRoot, 'Info.plist'))),
    readInfoPlistStrings: (language) =>
      readText(path.join(iosSourceRoot, `Supporting/${language}.lproj/InfoPlist.strings`)),
    podfileProperties: JSON.parse(await readText('ios/Podfile.properties.json')),
    appDelegate: await readText(path.join(iosSourceRoot, 'AppDelegate.swift')),
  };
}
