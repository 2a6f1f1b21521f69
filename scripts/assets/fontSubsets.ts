import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

import { FONT_FAMILIES } from '@/ui/theme/tokens';

const INTER_DIRECTORY = path.dirname(require.resolve('@expo-google-fonts/inter/package.json'));

const SOURCE_PATH_BY_FAMILY = {
  [FONT_FAMILIES.regular]: '400Regular/Inter_400Regular.ttf',
  [FONT_FAMILIES.semibold]: '600SemiBold/Inter_600SemiBold.ttf',
  [FONT_FAMILIES.bold]: '700Bold/Inter_700Bold.ttf',
};

function listCharacters(firstCodePoint: number, lastCodePoint: number): string {
  const length = lastCodePoint - firstCodePoint + 1;
  return String.fromCodePoint(...Array.from({ length }, (_, index) => firstCodePoint + index));
}

/** Any other character, such as one in an individual's label, falls back to the system font. */
const SUBSET_CHARACTERS = [
  listCharacters(0x0020, 0x007e), // Basic Latin
  listCharacters(0x00a0, 0x00ff), // Latin-1 Supplement, which has ² µ · × ÷
  listCharacters(0x0100, 0x017f), // Latin Extended-A
  listCharacters(0x0218, 0x021b), // Romanian Ș ș Ț ț
  listCharacters(0x2000, 0x206f), // General Punctuation
  'καμ',
  '−≥≤√≈',
].join('');

/** Writes the Inter weights, reduced to the app's characters and kerning, and their license. */
export async function writeFontSubsets(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const [family, sourcePath] of Object.entries(SOURCE_PATH_BY_FAMILY)) {
    const font = await readFile(path.join(INTER_DIRECTORY, sourcePath));
    const subset = await subsetFont(font, SUBSET_CHARACTERS, {
      keepFeatures: ['kern'],
      noHinting: true,
    });
    await writeFile(path.join(outputDirectory, `${family}.ttf`), subset);
  }
  await copyFile(path.join(INTER_DIRECTORY, 'LICENSE_FONT'), path.join(outputDirectory, 'OFL.txt'));
}
