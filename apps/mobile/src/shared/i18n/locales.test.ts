import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as english from './locales/en';
import * as portuguese from './locales/pt-BR';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../../../..');

function listEntries(texts: object, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function readSources(directory: string): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(path.join(ROOT_DIRECTORY, directory, file), 'utf8'));
}

test('both languages use the same placeholders', () => {
  const listPlaceholders = (texts) =>
    Object.fromEntries(
      listEntries(texts).map(([key, text]) => [key, [...new Set(text.match(/{{(?!count)\w+/g))].sort()]),
    );
  expect(listPlaceholders(portuguese)).toEqual(listPlaceholders(english));
});

test('every error code of the domain and the functions has a translation', () => {
  const codePattern = new RegExp(`'((?:${Object.keys(english).join('|')})\\.\\w+)'`, 'g');
  const sources = [...readSources('packages/domain/src'), ...readSources('apps/functions/src')];
  const codes = sources.flatMap((source) => [...source.matchAll(codePattern)].map(([, code]) => code));
  const translatedCodes = listEntries(english)
    .filter(([key]) => key.includes('.errors.'))
    .map(([key]) => key.replace('.errors.', '.').replace(/_(one|other)$/, ''));

  expect(codes.filter((code) => !translatedCodes.includes(code))).toEqual([]);
});
