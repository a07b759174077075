import { normalizeSearchText } from '@eixo/domain';

import type { SqlStatement, SqlValue } from './SqlDatabase';

/** SQLITE_MAX_VARIABLE_NUMBER before SQLite 3.32. */
export const MAX_SQL_PARAMETER_COUNT = 999;

export class Sql {
  constructor(
    readonly text: string,
    readonly parameters: SqlValue[] = [],
  ) {}
}

type Interpolation = Sql | SqlValue | readonly SqlValue[];

function toFragment(value: Interpolation): Sql {
  if (value instanceof Sql) return value;
  if (value !== null && typeof value === 'object')
    return new Sql(`(${value.map(() => '?').join(', ')})`, [...value]);
  return new Sql('?', [value]);
}

/** Template tag that binds each value as a parameter. An array becomes `(?, ?)`; a nested `Sql` is inlined. */
export function sql(literals: TemplateStringsArray, ...values: Interpolation[]): Sql {
  const fragments = values.map(toFragment);
  return new Sql(
    String.raw({ raw: literals }, ...fragments.map(({ text }) => text)),
    fragments.flatMap(({ parameters }) => parameters),
  );
}

/** Joins conditions with AND, skipping absent ones. With none, it matches every row. */
export function matchAll(...conditions: (Sql | false | null | undefined)[]): Sql {
  const presentConditions = conditions.filter((condition) => condition instanceof Sql);
  return new Sql(
    presentConditions.map(({ text }) => `(${text})`).join(' AND ') || '1',
    presentConditions.flatMap(({ parameters }) => parameters),
  );
}

const MAX_SEARCH_WORD_COUNT = 12;

/** Matches rows whose `search_text` holds every word of `search`, ignoring case, accents and punctuation. */
export function matchSearch(search: string): Sql {
  const words = normalizeSearchText(search).split(' ').filter(Boolean).slice(0, MAX_SEARCH_WORD_COUNT);
  return matchAll(...words.map((word) => sql`instr(search_text, ${word}) > 0`));
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export function buildUpsertStatements(table: string, columns: string[], rows: SqlValue[][]): SqlStatement[] {
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  return splitIntoChunks(rows, Math.floor(MAX_SQL_PARAMETER_COUNT / columns.length)).map((chunk) => [
    `INSERT OR REPLACE INTO ${table} (${columns.join(', ')}) VALUES ${chunk.map(() => rowPlaceholders).join(', ')}`,
    chunk.flat(),
  ]);
}

export function buildDeleteStatements(table: string, column: string, values: string[]): SqlStatement[] {
  return splitIntoChunks(values, MAX_SQL_PARAMETER_COUNT).map((chunk) => [
    `DELETE FROM ${table} WHERE ${column} IN ${toFragment(chunk).text}`,
    chunk,
  ]);
}
