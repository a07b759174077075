import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');

/** A directory outside the checkout, removed after the file's tests. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'eixo-release-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

export function runCommand(directory: string, [command, ...args]: string[], variables = {}): string {
  const { NODE_ENV, JEST_WORKER_ID, ...parentVariables } = process.env;
  const env = {
    ...parentVariables,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    METADATA_SERVER_DETECTION: 'none',
    ...variables,
  };
  return execFileSync(command, args, { cwd: directory, env, encoding: 'utf8', stdio: 'pipe' });
}
