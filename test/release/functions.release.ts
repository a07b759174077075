import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, ROOT_DIRECTORY, runCommand } from './support';

const outputDirectory = createTemporaryDirectory();

beforeAll(() => {
  runCommand(ROOT_DIRECTORY, ['node', 'apps/functions/build.mjs', outputDirectory]);
});

test('the functions directory installs and loads outside the checkout', () => {
  runCommand(outputDirectory, ['npm', 'install', '--no-audit', '--no-fund', '--prefer-offline']);

  const names = JSON.parse(
    runCommand(outputDirectory, ['node', '-p', 'JSON.stringify(Object.keys(require(".")))'], {
      GCLOUD_PROJECT: 'demo-eixo',
    }),
  );

  expect(names).toEqual(
    expect.arrayContaining([
      'createCompany',
      'issueTaxDocument',
      'cancelTaxDocument',
      'requestCiot',
      'payAggregate',
      'requestDeletion',
      'expireQuotes',
    ]),
  );
});

test('the functions bundle holds nothing from dev/ or test/', () => {
  expect(
    readFileSync(path.join(outputDirectory, 'index.js'), 'utf8').match(/^\/\/ (dev|test)\/.*/gm),
  ).toBeNull();
});
