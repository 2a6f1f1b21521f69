import path from 'node:path';

import { writeBrandImages } from './assets/brandImages';
import { writeFontSubsets } from './assets/fontSubsets';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');

async function generateAssets(): Promise<void> {
  await writeBrandImages(ASSETS_DIRECTORY);
  await writeFontSubsets(path.join(ASSETS_DIRECTORY, 'fonts'));
}

generateAssets().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
