import { CAN_COMPILE_BYTECODE, type ExportedBundle, exportBundles, PLATFORMS } from './exportBundles';
import { createTemporaryDirectory } from './support';

// Slightly above today's sizes, so that a new library or a lost build option is noticed.
const BYTECODE_BUDGET_BYTES = { ios: 8_600_000, android: 7_400_000 };

const testWithBytecode = CAN_COMPILE_BYTECODE ? test : test.skip;

const outputDirectory = createTemporaryDirectory();

let bundles: Record<string, ExportedBundle>;

beforeAll(() => {
  bundles = exportBundles(outputDirectory);
});

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  const listSources = (pattern: RegExp) => bundles[platform].sources.filter((source) => pattern.test(source));

  testWithBytecode('compiles to bytecode within its budget', () => {
    const { bytecodeByteCount } = bundles[platform];
    process.stdout.write(`${platform} bytecode: ${(bytecodeByteCount / 1e6).toFixed(2)} MB\n`);
    expect(bytecodeByteCount).toBeLessThan(BYTECODE_BUDGET_BYTES[platform]);
  });

  test('assigns an exported constant instead of defining a getter', () => {
    expect(bundles[platform].code.match(/exports\.LIMITS = \{/g)).toHaveLength(1);
  });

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
    ['a server library', /firebase-admin|firebase-functions|node-forge|nodemailer|fast-xml-parser/],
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
