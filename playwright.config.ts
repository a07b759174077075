import { defineConfig } from '@playwright/test';
import which from 'which';

import { LOOPBACK_HOST, PORTS } from './dev/environment';

const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
if (!executablePath) throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

const baseURL = `http://${LOOPBACK_HOST}:${PORTS.preview}`;

export default defineConfig({
  outputDir: 'output/playwright',
  tsconfig: 'tsconfig.json',
  reporter: 'list',
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: {
    command: `sirv dev/preview/dist --single --dev --quiet --host ${LOOPBACK_HOST} --port ${PORTS.preview}`,
    url: baseURL,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'test/screenshots', testMatch: '*.spec.ts' },
  ],
});
