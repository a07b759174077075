export { CacheDatabase } from './CacheDatabase';
export { CACHED_COLLECTIONS, type CachedCollection, isCachedCollection, TABLES } from './cacheSchema';
export * from './defineQuery';
export type { VersionedDocument } from './recordStatements';
export * from './sql';
export * from './SqlDatabase';
