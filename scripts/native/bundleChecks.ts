import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { getBundlePath, listModulePaths, type NativePlatform } from './bundleExport';

const HERMES_MAGIC_NUMBER = Buffer.from('c61fbc03c103191f', 'hex');
/** Source map paths start with a slash and are relative to the project root. */
const DEV_PATH_PREFIX = '/dev/';
/** A key of NativeWind's compiled style sheet that occurs nowhere else, not even in its runtime. */
const COMPILED_STYLES_KEY = '$compiled';

function isAdSdkPath(modulePath: string): boolean {
  return modulePath.includes('/node_modules/react-native-google-mobile-ads/');
}

function assertStyledBytecode(bundlePath: string): void {
  const bundle = readFileSync(bundlePath);
  const header = bundle.subarray(0, HERMES_MAGIC_NUMBER.length);

  assert.ok(header.equals(HERMES_MAGIC_NUMBER), `${bundlePath} is not Hermes bytecode.`);
  assert.ok(bundle.includes(COMPILED_STYLES_KEY), `${bundlePath} has no NativeWind styles.`);
}

export function checkProductionBundle(exportDirectory: string, platform: NativePlatform): void {
  const modulePaths = listModulePaths(exportDirectory, platform);
  const devPaths = modulePaths.filter((modulePath) => modulePath.startsWith(DEV_PATH_PREFIX));

  assertStyledBytecode(getBundlePath(exportDirectory, platform));
  assert.ok(devPaths.length === 0, `The ${platform} production bundle has ${devPaths.join(', ')}.`);
  assert.ok(modulePaths.some(isAdSdkPath), `The ${platform} production bundle has no ad SDK.`);
}

export function checkDevBundle(exportDirectory: string, platform: NativePlatform): void {
  assertStyledBytecode(getBundlePath(exportDirectory, platform));
  assert.ok(
    !listModulePaths(exportDirectory, platform).some(isAdSdkPath),
    `The ${platform} dev bundle has the ad SDK, whose native module Expo Go lacks.`,
  );
}
