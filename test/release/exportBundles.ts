import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ANDROID_HERMES_FLAGS } from '../../apps/mobile/plugins/withBytecodeOptions';
import { MOBILE_DIRECTORY, runCommand } from './support';

export const PLATFORMS = ['ios', 'android'] as const;

export interface ExportedBundle {
  /** The size of the Hermes bytecode, or `null` on a machine that cannot compile it. */
  bytecodeByteCount: number | null;
  code: string;
  /** The paths of the bundled modules. */
  sources: string[];
  assets: { name: string; byteCount: number }[];
}

// The Hermes compiler has no Linux Arm build.
export const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch !== 'arm64';

/** What Gradle and React Native's Xcode script pass to hermesc in a release build. */
const HERMES_FLAGS = { ios: ['-O', '-output-source-map'], android: ANDROID_HERMES_FLAGS };

const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  { darwin: 'osx-bin', win32: 'win64-bin' }[process.platform] ?? 'linux64-bin',
  'hermesc',
);

/** Returns the size of the bytecode. */
function compileBytecode(bundlePath: string, flags: string[]): number {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(MOBILE_DIRECTORY, [
    HERMESC_PATH,
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    ...flags,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

/**
 * Builds each platform's bundle into `outputDirectory` as a native release build does: an unminified production
 * bundle, then hermesc. The bytecode of `expo export` would differ, because it ignores Gradle's `hermesFlags`.
 */
export function exportBundles(outputDirectory: string): Record<string, ExportedBundle> {
  runCommand(MOBILE_DIRECTORY, [
    'expo',
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--dump-assetmap',
    '--output-dir',
    outputDirectory,
    '--no-minify',
    '--no-bytecode',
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
          bytecodeByteCount: CAN_COMPILE_BYTECODE
            ? compileBytecode(path.join(outputDirectory, bundle), HERMES_FLAGS[platform])
            : null,
          code: readFileSync(path.join(outputDirectory, bundle), 'utf8'),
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
    return Object.entries(exportBundles(outputDirectory)).map(([platform, { bytecodeByteCount }]) => ({
      platform,
      megabytes: bytecodeByteCount / 1e6,
    }));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
