import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

import { PROJECT_ROOT } from '../engine/paths';
import { runAutolinking, runExpo } from './runCommand';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

const EXPECTED_RELEASE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'READ_EXTERNAL_STORAGE maxSdkVersion=28',
  'WRITE_EXTERNAL_STORAGE maxSdkVersion=28',
];
const EXPECTED_INTENT_FILTERS = [
  'MAIN',
  'SEND application/pdf image/*',
  'SEND_MULTIPLE application/pdf image/*',
  'VIEW content application/pdf content image/*',
  'VIEW formnaap',
];
const EXPECTED_QUERIED_PACKAGES = ['com.whatsapp', 'com.whatsapp.w4b'];

/** Runs prebuild in a copy of the project. Returns the generated android/app/src directory. */
function prebuildCopy(copyDirectory: string): string {
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_ROOT, name), join(copyDirectory, name), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(copyDirectory, 'node_modules'), 'junction');
  runExpo(['prebuild', '--platform', 'android', '--no-install'], copyDirectory);
  return join(copyDirectory, 'android/app/src');
}

function readLibraryManifests(): Promise<AndroidManifest[]> {
  const { modules } = runAutolinking<{ modules: { projects: { sourceDir: string }[] }[] }>(
    'resolve',
  );
  const { dependencies } = runAutolinking<{
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
  }>('react-native-config');
  const paths = [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'));
  return Promise.all(paths.filter(existsSync).map(readAndroidManifestAsync));
}

/** As in Android's manifest merger, the first manifest that names a permission decides. */
function mergePermissions(manifestsByPriority: AndroidManifest[]): string[] {
  const attributesByName = new Map<string, Record<string, string | undefined>>();
  for (const { manifest } of manifestsByPriority) {
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const name = attributes['android:name'].replace('android.permission.', '');
      if (!attributesByName.has(name)) attributesByName.set(name, attributes);
    }
  }
  return [...attributesByName]
    .filter(([, attributes]) => attributes['tools:node'] !== 'remove')
    .map(([name, { 'android:maxSdkVersion': maxSdkVersion }]) =>
      maxSdkVersion ? `${name} maxSdkVersion=${maxSdkVersion}` : name,
    )
    .sort();
}

function describeIntentFilters(manifest: AndroidManifest): string[] {
  return (getMainActivityOrThrow(manifest)['intent-filter'] ?? [])
    .map(({ action = [], data = [] }) =>
      [
        ...action.map(({ $ }) => $['android:name'].replace('android.intent.action.', '')),
        ...data.flatMap(({ $ }) => Object.values($)),
      ].join(' '),
    )
    .sort();
}

function listQueriedPackages({ manifest }: AndroidManifest): string[] {
  return manifest.queries.flatMap((query) => query.package ?? []).map(({ $ }) => $['android:name']);
}

function checkBackupIsOff(manifest: AndroidManifest, resourceDirectory: string): void {
  const { $: attributes } = getMainApplicationOrThrow(manifest);
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rules = readFileSync(join(resourceDirectory, 'xml/data_extraction_rules.xml'), 'utf8');
  for (const domain of ['root', 'file', 'database']) {
    assert.match(rules, new RegExp(`<device-transfer>.*<exclude domain="${domain}" path="."`, 's'));
  }
}

export async function checkManifests(copyDirectory: string): Promise<void> {
  const sourceDirectory = prebuildCopy(copyDirectory);
  const resourceDirectory = join(sourceDirectory, 'main/res');
  const main = await readAndroidManifestAsync(join(sourceDirectory, 'main/AndroidManifest.xml'));
  const release = await readAndroidManifestAsync(
    join(sourceDirectory, 'release/AndroidManifest.xml'),
  );
  const libraries = await readLibraryManifests();

  assert.deepEqual(mergePermissions([release, main, ...libraries]), EXPECTED_RELEASE_PERMISSIONS);
  assert.ok(
    mergePermissions([main]).includes('INTERNET'),
    'a debug build needs INTERNET for Metro',
  );
  assert.deepEqual(describeIntentFilters(main), EXPECTED_INTENT_FILTERS);
  assert.deepEqual(listQueriedPackages(main), EXPECTED_QUERIED_PACKAGES);
  checkBackupIsOff(main, resourceDirectory);
  assert.match(
    readFileSync(join(resourceDirectory, 'values-b+hi/strings.xml'), 'utf8'),
    /<string name="app_name">फ़ॉर्म नाप</,
  );
}
