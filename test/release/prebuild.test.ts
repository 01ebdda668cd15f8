import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { inRoot } from '../../dev/run/paths';
import { runPrebuild } from './prebuild';

const ENTRIES = [
  { name: 'release', projectPath: '.', mavenRepoCount: 0 },
  { name: 'dev', projectPath: 'dev', mavenRepoCount: 1 },
];

// A change to these lists also changes the data inventory in docs/releasing.md.
const REQUESTED_PERMISSIONS = ['CAMERA', 'INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE'];
const BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];
const IOS_USAGE_DESCRIPTION_KEYS = ['NSCameraUsageDescription'];

const BARCODE_SCANNER_PROPERTY = 'expo.camera.barcode-scanner-enabled';

const ASYNC_STORAGE_SOURCE = inRoot(
  'node_modules/@react-native-async-storage/async-storage/android/src/main/java',
  'com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
);
const [, DATABASE_NAME] = /DATABASE_NAME = "(\w+)"/.exec(readFileSync(ASYNC_STORAGE_SOURCE, 'utf8'));
const ASYNC_STORAGE_ONLY = { include: [{ $: { domain: 'database', path: DATABASE_NAME } }] };

describe.each(ENTRIES)('the $name entry', ({ projectPath, mavenRepoCount }) => {
  let project;
  beforeAll(async () => {
    const copyRoot = mkdtempSync(path.join(tmpdir(), 'aplomb-prebuild-'));
    project = await runPrebuild(copyRoot, projectPath);
    return () => rmSync(copyRoot, { recursive: true });
  });

  const getApplicationAttribute = (attribute) => project.manifest.application[0].$[`android:${attribute}`];
  const listPermissions = (mergeRule) =>
    project.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  describe('on Android', () => {
    test('requests only the permissions that the app uses', () => {
      expect(listPermissions(undefined)).toEqual(REQUESTED_PERMISSIONS);
    });

    test('blocks the unused permissions of the template and the libraries', () => {
      expect(listPermissions('remove')).toEqual(BLOCKED_PERMISSIONS);
    });

    test('installs on a device without a camera', () => {
      expect(project.manifest['uses-feature']).toContainEqual({
        $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
      });
    });

    test('leaves out the barcode scanner', () => {
      expect(project.gradleProperties[BARCODE_SCANNER_PROPERTY]).toBe('false');
    });

    test('gives AsyncStorage 64 MB', () => {
      expect(project.gradleProperties.AsyncStorage_db_size_in_MB).toBe('64');
    });

    test('allows backups', () => {
      expect(getApplicationAttribute('allowBackup')).toBe('true');
    });

    test('backs up only AsyncStorage up to Android 11', async () => {
      const rules = await project.readResource(getApplicationAttribute('fullBackupContent'));
      expect(rules).toEqual({ 'full-backup-content': ASYNC_STORAGE_ONLY });
    });

    test('backs up and transfers only AsyncStorage from Android 12', async () => {
      const rules = await project.readResource(getApplicationAttribute('dataExtractionRules'));
      expect(rules).toEqual({
        'data-extraction-rules': { 'cloud-backup': [ASYNC_STORAGE_ONLY], 'device-transfer': [ASYNC_STORAGE_ONLY] },
      });
    });

    test('has the notification icon', async () => {
      expect(await project.readResource('@drawable/ic_notification')).toHaveProperty('vector.path');
    });

    test('handles the sign-in redirect, whose scheme is the application id', () => {
      const filters = project.manifest.application[0].activity[0]['intent-filter'];
      const schemes = filters.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']));
      expect(schemes).toContain(project.applicationId);
    });

    test('names only Maven repositories that exist', () => {
      const repositories = JSON.parse(project.gradleProperties['android.extraMavenRepos'] ?? '[]');
      const existing = repositories.filter(({ url }) => existsSync(inRoot(projectPath, 'android/app', url)));
      expect([repositories.length, existing.length]).toEqual([mavenRepoCount, mavenRepoCount]);
    });
  });

  describe('on iOS', () => {
    test('declares the scene manifest that Xcode 27 requires', () => {
      const { UIWindowSceneSessionRoleApplication } =
        project.infoPlist.UIApplicationSceneManifest.UISceneConfigurations;
      expect(UIWindowSceneSessionRoleApplication).toMatchObject([
        { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
      ]);
    });

    test('leaves starting React Native to the scene delegate', () => {
      expect(project.appDelegate).toContain('ExpoReactNativeFactoryProvider');
      expect(project.appDelegate).not.toContain('startReactNative');
    });

    test('backs up AsyncStorage', () => {
      expect(project.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
    });

    test('declares only the permissions that the app uses', () => {
      const keys = Object.keys(project.infoPlist).filter((key) => key.endsWith('UsageDescription'));
      expect(keys).toEqual(IOS_USAGE_DESCRIPTION_KEYS);
    });

    test.each([
      ['en', 'mirror'],
      ['nl', 'spiegel'],
      ['ru', 'Зеркало'],
    ])('explains the camera permission in %s', async (language, word) => {
      expect(await project.readInfoPlistStrings(language)).toMatch(new RegExp(`NSCameraUsageDescription.+${word}`));
    });

    test('leaves out the barcode scanner', () => {
      expect(project.podfileProperties[BARCODE_SCANNER_PROPERTY]).toBe('false');
    });

    test('declares no background mode', () => {
      expect(project.infoPlist.UIBackgroundModes ?? []).toEqual([]);
    });
  });
});
