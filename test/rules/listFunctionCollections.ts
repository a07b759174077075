import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../apps/functions/src');

/** The sorted names in every `.collection('name')` and `.doc('name/id')` call of the functions' source. */
export function listFunctionCollections(): string[] {
  const names = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts') && !file.endsWith('.test.ts'))
    .map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .flatMap((source) => [...source.matchAll(/\.collection\(\s*'(\w+)'|\.doc\(\s*['`](\w+)\//g)])
    .map(([, collectionName, pathPrefix]) => collectionName ?? pathPrefix);
  return [...new Set(names)].sort();
}
