import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { REPOSITORY_DIRECTORY, runExpo } from './runExpo';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src'];
const EXPECTED_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.VIBRATE'];
/** Gradle merges these in from libraries unless the app's manifest removes them. */
const LIBRARY_PERMISSIONS_TO_REMOVE = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.gms.permission.AD_ID',
];

function checkBackupIsOff(manifest: AndroidManifest, rulesXml: string): void {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:allowBackup'], 'false', 'android:allowBackup is not false.');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.match(rulesXml, /<device-transfer>.*<exclude domain="database".*<\/device-transfer>/s);
}

function checkPermissions(manifest: AndroidManifest): void {
  const permissions = (manifest.manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'],
    isRemoved: $['tools:node'] === 'remove',
  }));
  const requestedNames = permissions.filter(({ isRemoved }) => !isRemoved).map(({ name }) => name);

  assert.deepEqual(requestedNames.sort(), EXPECTED_PERMISSIONS);
  for (const expectedName of LIBRARY_PERMISSIONS_TO_REMOVE) {
    assert.ok(
      permissions.some(({ name, isRemoved }) => name === expectedName && isRemoved),
      `AndroidManifest.xml does not remove ${expectedName}.`,
    );
  }
}

/** Generates the native projects in `projectDirectory`, because prebuild edits its project. */
export async function checkPrebuild(projectDirectory: string): Promise<void> {
  const resolvePath = (relativePath: string): string => path.join(projectDirectory, relativePath);
  const readText = (relativePath: string): string =>
    readFileSync(resolvePath(relativePath), 'utf8');

  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, input), resolvePath(input), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    resolvePath('node_modules'),
    'junction',
  );
  runExpo(projectDirectory, ['prebuild', '--no-install']);

  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    resolvePath('android/app/src/main/AndroidManifest.xml'),
  );
  checkBackupIsOff(manifest, readText('android/app/src/main/res/xml/data_extraction_rules.xml'));
  checkPermissions(manifest);
  assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=128$/m);
}
