import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo';

export type NativePlatform = 'android' | 'ios';

interface BundleSize {
  bytecodeBytes: number;
  assetBytes: number;
}

interface PlatformMetadata {
  bundle: string;
  assets: { path: string }[];
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function readMetadata(exportDirectory: string, platform: NativePlatform): PlatformMetadata {
  return readJson<{ fileMetadata: Record<NativePlatform, PlatformMetadata> }>(
    path.join(exportDirectory, 'metadata.json'),
  ).fileMetadata[platform];
}

/**
 * Exports Hermes bytecode and assets. Loading a Metro config empties NativeWind's cache, so no
 * other Metro process may be running in this checkout.
 */
export function exportBundles(
  projectDirectory: string,
  exportDirectory: string,
  platforms: readonly NativePlatform[],
): void {
  runExpo(projectDirectory, [
    'export',
    ...platforms.flatMap((platform) => ['--platform', platform]),
    // Also moves the debug information out of the bytecode, as a release build does.
    '--source-maps',
    '--output-dir',
    exportDirectory,
  ]);
}

export function getBundlePath(exportDirectory: string, platform: NativePlatform): string {
  return path.join(exportDirectory, readMetadata(exportDirectory, platform).bundle);
}

export function listModulePaths(exportDirectory: string, platform: NativePlatform): string[] {
  return readJson<{ sources: string[] }>(`${getBundlePath(exportDirectory, platform)}.map`).sources;
}

/** Measures the output of `exportBundles`, without source maps. */
export function measureBundleSize(exportDirectory: string, platform: NativePlatform): BundleSize {
  const { bundle, assets } = readMetadata(exportDirectory, platform);
  const getSize = (filePath: string): number => statSync(path.join(exportDirectory, filePath)).size;
  // Assets are stored by content hash, so several entries can name one file.
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  return {
    bytecodeBytes: getSize(bundle),
    assetBytes: assetPaths.reduce((total, assetPath) => total + getSize(assetPath), 0),
  };
}
