const ESM_ONLY_PACKAGES = [
  '@exodus/bytes',
  '@iconify-icons',
  'p-timeout',
  'p-limit',
  'saxen',
  'yocto-queue',
  'uuid',
];

const NATIVE_SOURCE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
];

const sharedOptions = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
    // The SDK's Node build listens over gRPC, whose frames the emulator corrupts under concurrent queries
    // (firebase/firebase-tools#8654). This build uses WebChannel, as a phone does.
    '^@firebase/firestore$': '<rootDir>/node_modules/@firebase/firestore/dist/index.cjs.js',
  },
  modulePathIgnorePatterns: ['<rootDir>/output', '<rootDir>/(apps|dev)/[^/]+/dist'],
};

function defineNodeProject(displayName, testMatch, options) {
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    transform: {
      '\\.[jt]sx?$': [
        '@swc/jest',
        { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_ONLY_PACKAGES.join('|')})`],
    ...options,
  };
}

function definePhoneProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    ...sharedOptions,
    moduleNameMapper: { ...sharedOptions.moduleNameMapper, ...preset.moduleNameMapper },
    displayName: platform,
    testMatch: ['<rootDir>/{apps,test}/**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/jest/phoneEnvironment.js',
    resolver: '<rootDir>/test/jest/phoneResolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/jest/phoneSetup.js', '<rootDir>/test/jest/emulatorSetup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${[...NATIVE_SOURCE_PACKAGES, ...ESM_ONLY_PACKAGES].join('|')})`,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  // WebChannel keeps timers running after terminate().
  forceExit: true,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    defineNodeProject('unit', ['<rootDir>/{apps,packages,dev}/**/*.test.ts']),
    defineNodeProject('emulators', ['<rootDir>/test/**/*.test.ts'], {
      setupFilesAfterEnv: ['<rootDir>/test/jest/emulatorSetup.js'],
    }),
    definePhoneProject('ios'),
    definePhoneProject('android'),
  ],
};
