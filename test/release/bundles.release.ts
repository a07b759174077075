import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, MOBILE_DIRECTORY, runCommand } from './support';

const outputDirectory = createTemporaryDirectory();

// The Hermes compiler has no Linux Arm build.
const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

beforeAll(() => {
  runCommand(MOBILE_DIRECTORY, [
    'expo',
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...bytecodeFlags,
  ]);
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let projectSources: string[];

  beforeAll(() => {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    const mapFile = path.join(
      directory,
      readdirSync(directory).find((file) => file.endsWith('.map')),
    );
    projectSources = JSON.parse(readFileSync(mapFile, 'utf8')).sources.filter(
      (source) => !source.includes('node_modules'),
    );
    process.stdout.write(
      `${platform} bundle: ${(statSync(mapFile.replace(/\.map$/, '')).size / 1e6).toFixed(2)} MB\n`,
    );
  });

  test('holds the device services', () => {
    expect(projectSources).toContainEqual(expect.stringContaining('src/device/createDeviceServices.ts'));
  });

  test('holds nothing from dev/ or test/', () => {
    expect(projectSources.filter((source) => /(^|\/)(dev|test)\/|\.test\./.test(source))).toEqual([]);
  });
});
