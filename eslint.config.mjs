import javascript from '@eslint/js';
import { defineConfig } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const NO_DEV_CODE = {
  regex: '(^|/)(dev|test)/',
  message: 'Product code must not import from dev/ or test/.',
};

function restrictImports(directory, ...patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV_CODE, ...patterns] }] },
  };
}

/** Imports point down the layers. A relative import that leaves its slice would bypass this check. */
function restrictLayer(layer, forbiddenLayers, ...patterns) {
  return restrictImports(
    `apps/mobile/src/${layer}`,
    {
      regex: `^(@/|(\\.\\./)+)(${[...forbiddenLayers, 'device'].join('|')})(/|$)`,
      message: `${layer} must not import from ${forbiddenLayers.join(', ')} or device.`,
    },
    ...patterns,
  );
}

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', 'output', '**/android', '**/ios'] },
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{apps,packages,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports('apps'),
  restrictImports('packages', {
    regex: '^(react|firebase|expo|node:)',
    message: 'Packages hold no React, Firebase or I/O.',
  }),
  restrictLayer('pages', ['App']),
  restrictLayer('widgets', ['pages']),
  restrictLayer('features', ['pages', 'widgets', 'features'], {
    regex: '^\\.\\./\\.\\./',
    message: 'A feature must not import from another feature.',
  }),
  restrictLayer('entities', ['pages', 'widgets', 'features']),
  restrictLayer('shared', ['pages', 'widgets', 'features', 'entities']),
);
