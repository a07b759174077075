import type { RecordOf } from '@eixo/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { type CachedCollection, defineQuery, type LocalQuery, type PageParams } from '../database';
import { useSyncStatus, useWorkspace } from './WorkspaceContext';

const PAGE_SIZE = 30;

/** What a component needs to show a query's loading, error and data states. */
export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  loadMore(): void;
}

/** Runs `query` on the cache, and again whenever one of its collections changes. */
export function useLocalQuery<Params, Result>(
  query: LocalQuery<Params, Result>,
  params: Params,
  { keepsPreviousData = true } = {},
): QueryState<Result> {
  const { cache } = useWorkspace();
  const { data, error, refetch } = useQuery({
    queryKey: [query.name, params],
    queryFn: () => query.run(cache, params),
    meta: Object.fromEntries(query.collections.map((collection) => [collection, true])),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  return { data, error, refetch };
}

/** Runs `query` with a `limit` that `loadMore` raises, and that a change of `params` resets. */
export function usePagedQuery<Params extends PageParams, Item>(
  query: LocalQuery<Params, Item[]>,
  params: Omit<Params, 'limit'>,
): PagedQueryState<Item> {
  const paramsKey = JSON.stringify(params);
  const [page, setPage] = useState({ paramsKey, limit: PAGE_SIZE });
  const limit = page.paramsKey === paramsKey ? page.limit : PAGE_SIZE;
  const state = useLocalQuery(query, { ...params, limit } as Params);

  const loadMore = (): void => {
    if (state.data?.length === limit) setPage({ paramsKey, limit: limit + PAGE_SIZE });
  };
  return { ...state, loadMore };
}

/** `data` is `null` when `id` is `null` or no such record exists. */
export function useRecord<C extends CachedCollection>(
  collection: C,
  id: string | null,
): QueryState<RecordOf<C> | null> {
  const { sync } = useWorkspace();
  const recordQuery = defineQuery(
    `record.${collection}`,
    [collection],
    async (cache, recordId: string | null) =>
      recordId === null ? null : cache.findRecord(collection, recordId),
  );
  const state = useLocalQuery(recordQuery, id, { keepsPreviousData: false });

  // While history is loading, a record that is not cached may still exist.
  const isHistoryComplete = useSyncStatus((status) => status.isHistoryComplete);
  const [refetchedId, setRefetchedId] = useState<string | null>(null);
  const needsRefetch = id !== null && state.data === null && !isHistoryComplete && refetchedId !== id;
  useEffect(() => {
    if (!needsRefetch) return;
    const finishRefetch = (): void => setRefetchedId(id);
    sync.refetchRecords([{ collection, id }]).then(finishRefetch, finishRefetch);
  }, [needsRefetch, sync, collection, id]);

  return needsRefetch ? { ...state, data: undefined } : state;
}
