import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DatabaseOptions } from '@/shared/services';

/** iOS backs up WatermelonDB's default directory, so a cache gets a path of its own. Android backups are off. */
export function createDatabaseAdapter({ dbName, isCache, ...options }: DatabaseOptions): SQLiteAdapter {
  const getCachePath = (): string =>
    decodeURI(new File(Paths.cache, `${dbName}.db`).uri.replace('file://', ''));
  return new SQLiteAdapter({
    ...options,
    dbName: isCache && Platform.OS === 'ios' ? getCachePath() : dbName,
    jsi: false,
  });
}
