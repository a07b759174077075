import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import logger from '@nozbe/watermelondb/utils/common/logger';
import Database from 'better-sqlite3';

import { buildRecord } from '../../../../../dev/seed/recordBuilders';
import { CacheDatabase } from './CacheDatabase';
import { CACHED_COLLECTIONS, TABLES } from './cacheSchema';
import { matchSearch, sql } from './sql';
import { SqlDatabase } from './SqlDatabase';

/** What version 1.0.0 stored. Never regenerate it: add a directory for a new version. */
const FIXTURE_FILE = path.join(__dirname, '../../../../../test/fixtures/cache-v1/cache.sql');

logger.silence();

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'eixo-cache-'));
});

afterEach(() => {
  jest.restoreAllMocks();
  rmSync(directory, { recursive: true });
});

function openCache(): CacheDatabase {
  const createDatabaseAdapter = (options) =>
    new SQLiteAdapter({ ...options, dbName: path.join(directory, 'cache') });
  return new CacheDatabase({ createDatabaseAdapter }, 'user');
}

function writeFixture(): Database.Database {
  return new Database(path.join(directory, 'cache.db')).exec(readFileSync(FIXTURE_FILE, 'utf8'));
}

/** Stores `count` customers, then changes how their search terms are calculated, as a release would. */
async function storeCustomersAndChangeDefinition(count: number): Promise<void> {
  const documents = Array.from({ length: count }, () => ({
    version: 1,
    data: buildRecord('customers', 'company'),
  }));
  await openCache().storeDocuments('customers', documents);
  jest.replaceProperty(TABLES, 'customers', {
    ...TABLES.customers,
    revision: 99,
    getSearchTerms: () => ['recalculated'],
  });
}

const countRecalculatedCustomers = (cache: CacheDatabase) =>
  cache.selectNumber(sql`SELECT COUNT(*) FROM customers WHERE ${matchSearch('recalculated')}`);

test('every record that version 1.0.0 cached opens', async () => {
  const fixture = writeFixture();
  const collections = CACHED_COLLECTIONS.filter(
    (collection) => fixture.pragma(`table_info(${collection})`).length > 0,
  );
  const storedRecords = collections.map((collection) =>
    fixture
      .prepare(`SELECT json FROM ${collection}`)
      .pluck()
      .all()
      .map((json) => JSON.parse(json)),
  );
  const cache = openCache();

  const records = await Promise.all(collections.map((collection) => cache.listRecords(collection)));

  expect(records.flat()).toHaveLength(18);
  expect(records).toEqual(storedRecords);
});

test('the sync cursors of version 1.0.0 are kept', async () => {
  writeFixture();
  expect(await openCache().readState('loads.live')).toBe(1_799_600_000_000);
});

test('the record versions of version 1.0.0 are kept', async () => {
  writeFixture();
  const cache = openCache();
  const [customer] = await cache.listRecords('customers');

  await cache.storeDocuments('customers', [{ version: 1, data: { ...customer, name: 'Older' } }]);

  expect(await cache.listRecords('customers')).toEqual([customer]);
});

test('a changed definition recalculates every stored row', async () => {
  await storeCustomersAndChangeDefinition(2_050);
  expect(await countRecalculatedCustomers(openCache())).toBe(2_050);
});

test('an interrupted migration loses no record', async () => {
  await storeCustomersAndChangeDefinition(2_050);
  const { execute } = SqlDatabase.prototype;
  jest
    .spyOn(SqlDatabase.prototype, 'execute')
    .mockImplementationOnce(execute)
    .mockImplementationOnce(execute)
    .mockRejectedValueOnce(new Error('database or disk is full'));
  const cache = openCache();
  await expect(countRecalculatedCustomers(cache)).rejects.toThrow('disk is full');

  expect(await countRecalculatedCustomers(cache)).toBe(2_050);
});

test('an unchanged cache opens without a write', async () => {
  await openCache().readState('status');
  const execute = jest.spyOn(SqlDatabase.prototype, 'execute');

  await openCache().readState('status');

  expect(execute).not.toHaveBeenCalled();
});
