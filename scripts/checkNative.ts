import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkDevBundle, checkProductionBundle } from './native/bundleChecks';
import { exportBundles, measureBundleSize } from './native/bundleExport';
import { checkPrebuild } from './native/prebuildChecks';
import { REPOSITORY_DIRECTORY } from './native/runExpo';

const PLATFORMS = ['android', 'ios'] as const;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

async function checkNative(temporaryDirectory: string): Promise<void> {
  console.log('Checking the generated native projects');
  await checkPrebuild(path.join(temporaryDirectory, 'prebuild'));

  console.log('Checking the production bundles');
  const productionDirectory = path.join(temporaryDirectory, 'production');
  exportBundles(REPOSITORY_DIRECTORY, productionDirectory, PLATFORMS);
  for (const platform of PLATFORMS) checkProductionBundle(productionDirectory, platform);

  console.log('Checking the dev bundles');
  const devDirectory = path.join(temporaryDirectory, 'dev');
  exportBundles(path.join(REPOSITORY_DIRECTORY, 'dev'), devDirectory, PLATFORMS);
  for (const platform of PLATFORMS) checkDevBundle(devDirectory, platform);

  const { bytecodeBytes, assetBytes } = measureBundleSize(productionDirectory, 'android');
  console.log(
    `Android: ${formatMegabytes(bytecodeBytes)} of bytecode + ${formatMegabytes(assetBytes)} ` +
      `of assets = ${formatMegabytes(bytecodeBytes + assetBytes)}`,
  );
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'glomera-check-native-'));
checkNative(temporaryDirectory)
  .catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
  })
  .finally(() => rmSync(temporaryDirectory, { recursive: true }));
