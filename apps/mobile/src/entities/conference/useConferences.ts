import { type Conference, normalizeSearchText } from '@eixo/domain';

import type { OutboxItem } from '@/shared/outbox';
import {
  type PagedQueryState,
  type QueryState,
  useLocalQuery,
  usePagedQuery,
  useRecord,
} from '@/shared/session';
import { useOutboxItems } from '@/shared/session/useOutbox';

import { listLoadConferences, listRecentConferences } from './queries';
import type { LocalConference } from './status';

/** Unsent checks come first, newest first. After a lost reply a check is in both lists; the server's copy wins. */
function mergeConferences(
  items: OutboxItem<'conferences'>[],
  cachedConferences: Conference[],
): LocalConference[] {
  const cachedIds = new Set(cachedConferences.map(({ id }) => id));
  const unsentItems = items.filter(({ id }) => !cachedIds.has(id)).reverse();
  return [
    ...unsentItems.map(({ record, status }) => ({ ...record, syncState: status })),
    ...cachedConferences.map((conference) => ({ ...conference, syncState: 'synced' as const })),
  ];
}

export function useRecentConferences(search: string): PagedQueryState<LocalConference> {
  const query = usePagedQuery(listRecentConferences, { search });
  const items = useOutboxItems('conferences').filter(({ title }) =>
    normalizeSearchText(title).includes(normalizeSearchText(search)),
  );
  return { ...query, data: query.data && mergeConferences(items, query.data) };
}

export function useLoadConferences(loadId: string): QueryState<LocalConference[]> {
  const query = useLocalQuery(listLoadConferences, loadId);
  const items = useOutboxItems('conferences').filter(({ record }) => record.loadId === loadId);
  return { ...query, data: query.data && mergeConferences(items, query.data) };
}

export function useConference(id: string): QueryState<LocalConference | null> {
  const query = useRecord('conferences', id);
  const items = useOutboxItems('conferences').filter((item) => item.id === id);
  const [conference] = mergeConferences(items, query.data ? [query.data] : []);
  return { ...query, data: conference ?? (query.data === undefined ? undefined : null) };
}
