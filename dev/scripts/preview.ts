import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './processes';

export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');

/** sql.js fetches its WebAssembly module from the site's root, which Expo serves from `public`. */
export function copyPreviewAssets(): void {
  mkdirSync(path.join(PREVIEW_DIRECTORY, 'public'), { recursive: true });
  copyFileSync(
    require.resolve('sql.js/dist/sql-wasm-browser.wasm'),
    path.join(PREVIEW_DIRECTORY, 'public/sql-wasm.wasm'),
  );
}
