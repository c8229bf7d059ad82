import { AndroidConfig, type AndroidManifest, XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  listAndroidLibraryDirectories,
  listExpoModules,
  listFiles,
  type NativeChecks,
} from './project';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const APP_DIRECTORY = 'android/app';
const SURFACES_DIRECTORY = 'modules/accalmie-surfaces/android';
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  // expo-screen-capture crashes at launch on Android 14 without it.
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
  'health.READ_ACTIVE_CALORIES_BURNED',
  'health.READ_EXERCISE',
  'health.READ_HEALTH_DATA_HISTORY',
  'health.READ_HEALTH_DATA_IN_BACKGROUND',
  'health.READ_HEART_RATE_VARIABILITY',
  'health.READ_MENSTRUATION',
  'health.READ_RESTING_HEART_RATE',
  'health.READ_SKIN_TEMPERATURE',
  'health.READ_SLEEP',
].map((name) => `android.permission.${name}`);

function readManifest(projectRoot: string, directory: string): Promise<AndroidManifest> {
  return readAndroidManifestAsync(path.resolve(projectRoot, directory, MANIFEST_PATH));
}

/** Merges the manifests that npm installs. Those of Maven dependencies need Gradle. */
async function listMergedPermissions(projectRoot: string): Promise<string[]> {
  const libraryDirectories = listAndroidLibraryDirectories(projectRoot).filter((directory) =>
    existsSync(path.join(directory, MANIFEST_PATH)),
  );
  const manifests = await Promise.all(
    [APP_DIRECTORY, ...libraryDirectories].map((directory) => readManifest(projectRoot, directory)),
  );
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  entries
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .forEach(({ $ }) => names.delete($['android:name']));
  return [...names].sort();
}

export const ANDROID_CHECKS: NativeChecks = {
  async 'Android permissions'(projectRoot) {
    assert.deepEqual(await listMergedPermissions(projectRoot), EXPECTED_PERMISSIONS);
  },

  async 'Android backup and device transfer exclusion'(projectRoot) {
    const application = getMainApplicationOrThrow(await readManifest(projectRoot, APP_DIRECTORY));
    assert.equal(application.$['android:allowBackup'], 'false');
    assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');

    const rules = await XML.readXMLAsync({
      path: path.join(projectRoot, APP_DIRECTORY, 'src/main/res/xml/data_extraction_rules.xml'),
    });
    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    const exclusions = [{ exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) }];
    // The parser's objects have no prototype, which the strict comparison would report.
    assert.deepEqual(structuredClone(rules), {
      'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions },
    });
  },

  'Android local modules'(projectRoot) {
    const entries = listExpoModules(projectRoot, 'android')
      .filter(({ packageName }) => packageName.startsWith('accalmie-'))
      .map(({ packageName, projects = [] }) => [
        packageName,
        projects.flatMap(({ modules }) => modules.map(({ classifier }) => classifier)),
      ]);
    assert.deepEqual(Object.fromEntries(entries), {
      'accalmie-health-rationale': [],
      'accalmie-surfaces': ['com.accalmie.surfaces.SurfacesModule'],
    });
  },

  async 'Android components that write are not exported'(projectRoot) {
    const { manifest } = await readManifest(projectRoot, SURFACES_DIRECTORY);
    const entries = (manifest.application ?? [])
      .flatMap(({ activity = [], service = [], receiver = [] }) =>
        [activity, service, receiver].flat(),
      )
      .map(({ $ }) => [$['android:name'], $['android:exported']]);
    assert.deepEqual(Object.fromEntries(entries), {
      '.StartAttackActivity': 'false',
      '.StartRequestService': 'false',
      '.StartWidgetProvider': 'false',
    });
  },

  async 'Android launcher shortcut'(projectRoot) {
    const mainActivity = getMainActivityOrThrow(await readManifest(projectRoot, APP_DIRECTORY));
    assert.match(JSON.stringify(mainActivity), /"@xml\/start_shortcuts"/);

    const shortcutsPath = `${SURFACES_DIRECTORY}/src/main/res/xml/start_shortcuts.xml`;
    const targetPackage = readFileSync(shortcutsPath, 'utf8').match(/targetPackage="(.+)"/)?.[1];
    assert.equal(targetPackage, await AndroidConfig.Package.getApplicationIdAsync(projectRoot));
  },

  async 'Android XML syntax'() {
    for (const filePath of listFiles('modules', '.xml')) {
      await assert.doesNotReject(XML.parseXMLAsync(readFileSync(filePath, 'utf8')), filePath);
    }
  },
};
