import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { context } from 'esbuild';
import which from 'which';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../environment';
import { assertPortsFree, LOG_DIRECTORY, respondsToHttp, ROOT_DIRECTORY, startService } from './processes';

/** The emulator starts a process per concurrent invocation, so a batch write would start its default of 50. */
const MAX_PARALLEL_INVOCATIONS = '5';

const PREREQUISITES = {
  java: 'Java 17 is not on PATH. The Firestore emulator needs it.',
  firebase: 'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14',
};

const { phone: _phonePort, preview: _previewPort, ...BACKEND_PORTS } = PORTS;

/** Starts the Auth, Firestore and Functions emulators and the SMTP server. Functions rebuild when `watch` is set. */
export async function startBackend({ host = LOOPBACK_HOST, watch = false } = {}): Promise<void> {
  for (const [command, message] of Object.entries(PREREQUISITES)) {
    if (!which.sync(command, { nothrow: true })) throw new Error(message);
  }
  await assertPortsFree(BACKEND_PORTS);
  await buildDevFunctions(watch);
  await Promise.all([startEmulators(host), startMailServer()]);
}

async function buildDevFunctions(watch: boolean): Promise<void> {
  const build = await context({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['dev/functions/src/index.ts'],
    outfile: 'dev/functions/dist/index.js',
    bundle: true,
    platform: 'node',
    external: ['firebase-admin', 'firebase-functions'],
  });
  await build.rebuild();
  await (watch ? build.watch() : build.dispose());
}

function startEmulators(host: string): Promise<void> {
  const config = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'firebase.dev.json'), 'utf8'));
  Object.assign(config.emulators, {
    auth: { host, port: PORTS.auth },
    firestore: { host, port: PORTS.firestore, websocketPort: PORTS.firestoreWebSocket },
    functions: { host, port: PORTS.functions },
    hub: { host: LOOPBACK_HOST, port: PORTS.hub },
    logging: { host: LOOPBACK_HOST, port: PORTS.logging },
    eventarc: { host: LOOPBACK_HOST, port: PORTS.eventarc },
    tasks: { host: LOOPBACK_HOST, port: PORTS.tasks },
  });
  // The CLI reads ports only from a file, which must be in the directory that its paths are relative to.
  const configFile = `firebase.${PORTS.hub}.local.json`;
  writeFileSync(path.join(ROOT_DIRECTORY, configFile), JSON.stringify(config));

  // The CLI registers a running hub in the temporary directory, under the project id that every checkout shares.
  const temporaryDirectory = path.join(tmpdir(), `eixo-${PORTS.hub}`);
  mkdirSync(temporaryDirectory, { recursive: true });

  return startService(
    'emulators',
    [
      'firebase',
      'emulators:start',
      '--config',
      configFile,
      '--project',
      PROJECT_ID,
      '--only',
      'auth,firestore,functions',
    ],
    async () =>
      readFileSync(path.join(LOG_DIRECTORY, 'emulators.log'), 'utf8').includes('All emulators ready'),
    {
      env: {
        ...process.env,
        TMPDIR: temporaryDirectory,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        FUNCTIONS_EMULATOR_PARALLEL: MAX_PARALLEL_INVOCATIONS,
      },
    },
  );
}

function startMailServer(): Promise<void> {
  return startService(
    'mail',
    [
      'maildev',
      '--ip',
      LOOPBACK_HOST,
      '--smtp',
      `${PORTS.smtp}`,
      '--web-ip',
      LOOPBACK_HOST,
      '--web',
      `${PORTS.inbox}`,
    ],
    () => respondsToHttp(PORTS.inbox, '/healthz'),
  );
}
