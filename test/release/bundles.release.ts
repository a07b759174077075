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
  let sources: string[];

  beforeAll(() => {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    const mapFile = path.join(
      directory,
      readdirSync(directory).find((file) => file.endsWith('.map')),
    );
    sources = JSON.parse(readFileSync(mapFile, 'utf8')).sources;
    process.stdout.write(
      `${platform} bundle: ${(statSync(mapFile.replace(/\.map$/, '')).size / 1e6).toFixed(2)} MB\n`,
    );
  });

  test('holds the device services', () => {
    expect(sources).toContainEqual(expect.stringContaining('src/device/createDeviceServices.ts'));
  });

  test('holds nothing from dev/ or test/', () => {
    const projectSources = sources.filter((source) => !source.includes('node_modules'));
    expect(projectSources.filter((source) => /(^|\/)(dev|test)\/|\.test\./.test(source))).toEqual([]);
  });

  // With both its ESM and CommonJS builds, Auth registers in one copy and fails at launch in the other.
  test('holds one copy of the Firebase app registry', () => {
    expect(sources.filter((source) => source.includes('@firebase/app/'))).toHaveLength(1);
  });

  test('holds no Paper component that is not in use', () => {
    expect(sources.filter((source) => /react-native-paper\/.*DataTable/.test(source))).toEqual([]);
  });
});
