// These tests build and install packages, so they are kept out of `npm test`.
module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/release/*.release.ts'],
  modulePathIgnorePatterns: ['<rootDir>/output', '<rootDir>/(apps|dev)/[^/]+/dist'],
  transform: { '\\.ts$': '@swc/jest' },
  testTimeout: 1_200_000,
  maxWorkers: 1,
};
