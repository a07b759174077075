import type { CacheDatabase } from './CacheDatabase';
import type { CachedCollection } from './cacheSchema';

export interface LocalQuery<Params, Result> {
  /** Unique in the app. With the parameters, it identifies a result. */
  name: string;
  /** A change to any of these reruns the query. */
  collections: readonly CachedCollection[];
  run(cache: CacheDatabase, params: Params): Promise<Result>;
}

export interface PageParams {
  limit: number;
}

export function defineQuery<Result, Params = void>(
  name: string,
  collections: readonly CachedCollection[],
  run: (cache: CacheDatabase, params: Params) => Promise<Result>,
): LocalQuery<Params, Result> {
  return { name, collections, run };
}
