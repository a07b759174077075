import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { LOOPBACK_HOST, PORTS } from '../environment';
import { DEMO_PASSWORD, seedDemoCompany } from '../seed/seedDemoCompany';
import { startBackend } from './backend';
import { copyPreviewAssets, PREVIEW_DIRECTORY } from './preview';
import { assertPortsFree, respondsToHttp, ROOT_DIRECTORY, runScript, startService } from './processes';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address.');
  return lanInterface.address;
}

function startMetro(name: string, directory: string, port: number, flags: string[]): Promise<void> {
  return startService(
    name,
    ['expo', 'start', '--port', `${port}`, ...flags],
    () => respondsToHttp(port, '/status'),
    {
      cwd: directory,
      // CI would turn off Metro's watch mode.
      env: { ...process.env, BROWSER: 'none', CI: undefined },
    },
  );
}

runScript(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const phoneHost = lan ? findLanAddress() : LOOPBACK_HOST;
  await assertPortsFree({ phone: PORTS.phone, preview: PORTS.preview });

  console.log('Starting the emulators and bundlers. Their logs are in output/.');
  copyPreviewAssets();
  await startBackend({ host: lan ? '0.0.0.0' : LOOPBACK_HOST, watch: true });
  const [company] = await Promise.all([
    seedDemoCompany(),
    startMetro('preview', PREVIEW_DIRECTORY, PORTS.preview, ['--web', '--localhost']),
    startMetro('phone', path.join(ROOT_DIRECTORY, 'dev/phone'), PORTS.phone, [
      '--dev-client',
      lan ? '--lan' : '--localhost',
    ]),
  ]);

  console.log(`
Browser preview    http://localhost:${PORTS.preview}
Development build  http://${phoneHost}:${PORTS.phone}${lan ? '' : '  (for a phone on your network: npm run dev -- --lan)'}
Mail inbox         http://localhost:${PORTS.inbox}
Fake replies       npm run dev:reply -- fiscal reject

Logins (password: ${DEMO_PASSWORD})
${Object.values(company.users)
  .map(({ role, email }) => `  ${role.padEnd(17)}${email}`)
  .join('\n')}

Press Ctrl+C to stop.`);
  await new Promise(() => {});
});
