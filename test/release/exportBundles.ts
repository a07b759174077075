import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MOBILE_DIRECTORY, runCommand } from './support';

export const PLATFORMS = ['ios', 'android'] as const;

export interface ExportedBundle {
  byteCount: number;
  /** The paths of the bundled modules. */
  sources: string[];
  assets: { name: string; byteCount: number }[];
}

// The Hermes compiler has no Linux Arm build.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch !== 'arm64';

/** Runs the production export of each platform into `outputDirectory`. */
export function exportBundles(outputDirectory: string): Record<string, ExportedBundle> {
  runCommand(MOBILE_DIRECTORY, [
    'expo',
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--dump-assetmap',
    '--output-dir',
    outputDirectory,
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ]);

  const readJson = (file: string) => JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));
  const getByteCount = (file: string) => statSync(path.join(outputDirectory, file)).size;
  const assetNamesByHash = new Map(
    Object.values(readJson('assetmap.json')).flatMap(({ name, fileHashes }) =>
      fileHashes.map((hash: string) => [hash, name]),
    ),
  );

  return Object.fromEntries(
    PLATFORMS.map((platform) => {
      const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
      return [
        platform,
        {
          byteCount: getByteCount(bundle),
          sources: readJson(`${bundle}.map`).sources,
          assets: assets.map(({ path: file, ext }) => ({
            name: `${assetNamesByHash.get(path.basename(file))}.${ext}`,
            byteCount: getByteCount(file),
          })),
        },
      ];
    }),
  );
}

/** The size of each platform's Hermes bytecode. It is empty on a machine that cannot compile bytecode. */
export function measureBytecode(): { platform: string; megabytes: number }[] {
  if (!CAN_COMPILE_BYTECODE) return [];
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'eixo-bundles-'));
  try {
    return Object.entries(exportBundles(outputDirectory)).map(([platform, { byteCount }]) => ({
      platform,
      megabytes: byteCount / 1e6,
    }));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
