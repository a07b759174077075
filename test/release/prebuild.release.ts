import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, MOBILE_DIRECTORY, ROOT_DIRECTORY, runCommand } from './support';

// Laid out like the checkout: Expo would autolink every package in a node_modules beside the app.
const workspaceDirectory = createTemporaryDirectory();
const projectDirectory = path.join(workspaceDirectory, 'apps/mobile');

const readProjectFile = (file: string) => readFileSync(path.join(projectDirectory, file), 'utf8');
const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');

beforeAll(() => {
  for (const entry of ['app.config.ts', 'assets', 'package.json', 'plugins']) {
    cpSync(path.join(MOBILE_DIRECTORY, entry), path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(workspaceDirectory, 'node_modules'));
  runCommand(projectDirectory, ['expo', 'prebuild', '--no-install'], { CI: '1' });
});

test('Android asks only for the permissions in use', () => {
  const permissions = [
    ...readManifest().matchAll(/<uses-permission android:name="android\.permission\.(\w+)"\/>/g),
  ].map(([, name]) => name);
  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test.each(['android:allowBackup="false"', 'android:usesCleartextTraffic="false"'])(
  'the Android manifest has %s',
  (attribute) => {
    expect(readManifest()).toContain(attribute);
  },
);

test('Android compiles bytecode without function names or debug information', () => {
  expect(readProjectFile('android/app/build.gradle').match(/^ *hermesFlags = .*/gm)).toEqual([
    '    hermesFlags = ["-O","-output-source-map","-fstrip-function-names"]',
  ]);
});

test('an iOS release writes its debug information to a source map', () => {
  expect(readProjectFile('ios/Eixo.xcodeproj/project.pbxproj')).toMatch(
    /SOURCEMAP_FILE = "\$\(PROJECT_DIR\)\/main\.jsbundle\.map";[^}]*\};\s*name = Release;/,
  );
});

test('iOS explains only the permissions in use', () => {
  expect(
    readProjectFile('ios/Eixo/Info.plist')
      .match(/NS\w+UsageDescription/g)
      .sort(),
  ).toEqual(['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription']);
});

test('iOS has the permission texts in Portuguese', () => {
  expect(existsSync(path.join(projectDirectory, 'ios/Eixo/Supporting/pt-BR.lproj/InfoPlist.strings'))).toBe(
    true,
  );
});

test('an EAS build without the Firebase settings names them', () => {
  expect(() => runCommand(projectDirectory, ['expo', 'config'], { EAS_BUILD: 'true' })).toThrow(
    /EXPO_PUBLIC_FIREBASE_API_KEY/,
  );
});
