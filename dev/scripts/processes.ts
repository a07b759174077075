import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { DEV_VARIABLES, LOOPBACK_HOST, PORT_OFFSET } from '../environment';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs with different port offsets must not read each other's logs. */
export const LOG_DIRECTORY = path.join(ROOT_DIRECTORY, 'output', PORT_OFFSET ? `offset-${PORT_OFFSET}` : '');

const STARTUP_TIMEOUT_MS = 180_000;

const services = new Set<ChildProcess>();

function spawnCommand([command = '', ...args]: string[], options: SpawnOptions): ChildProcess {
  return spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    ...options,
    env: { ...process.env, ...DEV_VARIABLES, ...options.env },
  });
}

/** Runs `command` in the foreground and throws when it exits with another code than 0. */
export async function runCommand(command: string[], options: SpawnOptions = {}): Promise<void> {
  const [exitCode] = await once(spawnCommand(command, { stdio: 'inherit', ...options }), 'exit');
  if (exitCode !== 0) throw new Error(`${command[0]} exited with code ${exitCode}.`);
}

/** Starts `command` until the script ends, with its output in `<name>.log` in `LOG_DIRECTORY`, and waits for `isReady`. */
export async function startService(
  name: string,
  command: string[],
  isReady: () => Promise<boolean>,
  options: SpawnOptions = {},
): Promise<void> {
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logFile = openSync(path.join(LOG_DIRECTORY, `${name}.log`), 'w');
  // Detached, so that Ctrl+C reaches the service once, through `stopServices`.
  const service = spawnCommand(command, { stdio: ['ignore', logFile, logFile], detached: true, ...options });
  services.add(service);
  service.once('exit', () => services.delete(service));

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isReady().catch(() => false))) {
    if (!services.has(service) || Date.now() > deadline)
      throw new Error(`${name} did not start. See ${name}.log in ${LOG_DIRECTORY}.`);
    await sleep(250);
  }
}

export async function respondsToHttp(port: number, requestPath = '/'): Promise<boolean> {
  return (await fetch(`http://${LOOPBACK_HOST}:${port}${requestPath}`)).ok;
}

export async function assertPortsFree(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch(() => {
      throw new Error(`Port ${port} (${name}) is in use. Stop its process, or set EIXO_PORT_OFFSET=20.`);
    });
    await once(server.close(), 'close');
  }
}

async function stopServices(): Promise<void> {
  await Promise.all([...services].map((service) => service.kill('SIGINT') && once(service, 'exit')));
}

/** Runs `main`, prints a failure as one line, and stops every service on completion or on a signal. */
export function runScript(main: () => Promise<void>): void {
  let exiting: Promise<never> | undefined;
  const exit = (exitCode: number): Promise<never> =>
    (exiting ??= stopServices().then(() => process.exit(exitCode)));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void exit(130));

  main().then(
    () => exit(0),
    (error: Error) => {
      if (!exiting) console.error(error.message);
      return exit(1);
    },
  );
}
