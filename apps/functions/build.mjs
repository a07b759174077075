// Builds a directory that Cloud Functions can install on its own: one bundle and the Firebase SDKs.
import { copyFileSync, existsSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { build } from 'esbuild';

const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'];

const sourceDirectory = import.meta.dirname;
const outputDirectory = process.argv[2] ?? path.join(sourceDirectory, 'dist');
const { dependencies, version } = createRequire(import.meta.url)('./package.json');

await build({
  entryPoints: [path.join(sourceDirectory, 'src/index.ts')],
  outfile: path.join(outputDirectory, 'index.js'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: EXTERNAL_PACKAGES,
});

const manifest = {
  name: 'eixo-functions',
  version,
  private: true,
  main: 'index.js',
  dependencies: Object.fromEntries(EXTERNAL_PACKAGES.map((name) => [name, dependencies[name]])),
};
writeFileSync(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));

const settingsFile = path.join(sourceDirectory, '.env');
if (existsSync(settingsFile)) copyFileSync(settingsFile, path.join(outputDirectory, '.env'));
