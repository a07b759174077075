import { randomUUID } from 'node:crypto';

import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import logger from '@nozbe/watermelondb/utils/common/logger';

import { CacheDatabase } from '@/shared/database';

import type { RecordSet } from '../../dev/seed/writeRecords';

logger.silence();

/** An in-memory cache that holds `records`, for query tests that need no emulator. */
export async function createTestCache(records: RecordSet = {}): Promise<CacheDatabase> {
  const createDatabaseAdapter = (options) =>
    new SQLiteAdapter({ ...options, dbName: `file:${randomUUID()}?mode=memory` });
  const cache = new CacheDatabase({ createDatabaseAdapter }, 'user');
  for (const [collection, collectionRecords] of Object.entries(records)) {
    await cache.storeDocuments(
      collection,
      collectionRecords.map((data) => ({ version: 1, data })),
    );
  }
  return cache;
}
