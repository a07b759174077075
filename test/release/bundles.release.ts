import { type ExportedBundle, exportBundles, PLATFORMS } from './exportBundles';
import { createTemporaryDirectory } from './support';

const outputDirectory = createTemporaryDirectory();

let bundles: Record<string, ExportedBundle>;

beforeAll(() => {
  bundles = exportBundles(outputDirectory);
  for (const [platform, { byteCount }] of Object.entries(bundles)) {
    process.stdout.write(`${platform} bundle: ${(byteCount / 1e6).toFixed(2)} MB\n`);
  }
});

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  const listSources = (pattern: RegExp) => bundles[platform].sources.filter((source) => pattern.test(source));

  test('holds the device services', () => {
    expect(listSources(/src\/device\/createDeviceServices\.ts/)).toHaveLength(1);
  });

  test('holds nothing from dev/ or test/', () => {
    expect(
      listSources(/(^|\/)(dev|test)\/|\.test\./).filter((source) => !source.includes('node_modules')),
    ).toEqual([]);
  });

  // With both its ESM and CommonJS builds, Auth registers in one copy and fails at launch in the other.
  test('holds one copy of the Firebase app registry', () => {
    expect(listSources(/@firebase\/app\//)).toHaveLength(1);
  });

  test('holds one copy of react-hook-form', () => {
    expect(listSources(/\/react-hook-form\//)).toHaveLength(1);
  });

  test.each([
    ['a Paper component that is not in use', /react-native-paper\/.*DataTable/],
    ['an icon font or its glyph map', /vector-icons|expo-symbols/],
    ['a date-fns locale', /date-fns\/locale/],
    ['a server library', /firebase-admin|firebase-functions|node-forge|nodemailer/],
  ])('does not hold %s', (_description, pattern) => {
    expect(listSources(pattern)).toEqual([]);
  });

  test('has the four weights of Inter as its only fonts', () => {
    expect(
      bundles[platform].assets
        .map(({ name }) => name)
        .filter((name) => /\.[ot]tf$/.test(name))
        .sort(),
    ).toEqual(['Inter_400Regular.ttf', 'Inter_500Medium.ttf', 'Inter_600SemiBold.ttf', 'Inter_700Bold.ttf']);
  });

  test('has no asset above 400 kB', () => {
    expect(bundles[platform].assets.filter(({ byteCount }) => byteCount > 400_000)).toEqual([]);
  });
});
