import type { ActivityCollection, AuditEvent } from '@eixo/domain';
import { collection, limit, onSnapshot, orderBy, query, where } from 'firebase/firestore';
import { useEffect, useState } from 'react';

import { readSnapshot } from '@/shared/firebase';
import { type QueryState, useWorkspace } from '@/shared/session';

const PAGE_SIZE = 30;

export interface ActivitySubject {
  collection: ActivityCollection;
  recordId: string;
}

/** The subject's events, newest first. It listens, because a trigger writes each event after its change. */
export function useActivity(
  subject: ActivitySubject,
): QueryState<AuditEvent[]> & { loadMore: (() => void) | null } {
  const { services, actor } = useWorkspace();
  const [request, setRequest] = useState({ eventLimit: PAGE_SIZE });
  const [data, setData] = useState<AuditEvent[]>();
  const [error, setError] = useState<Error | null>(null);

  useEffect(
    () =>
      onSnapshot(
        query(
          collection(services.firebase.liveFirestore, 'auditEvents'),
          where('companyId', '==', actor.companyId),
          where('collection', '==', subject.collection),
          where('recordId', '==', subject.recordId),
          orderBy('createdAt', 'desc'),
          limit(request.eventLimit),
        ),
        { includeMetadataChanges: true },
        ({ docs, metadata }) => {
          if (!metadata.fromCache)
            setData(docs.flatMap((event) => readSnapshot<AuditEvent>(event)?.data ?? []));
        },
        setError,
      ),
    [services, actor, subject.collection, subject.recordId, request],
  );

  function restartListener(eventLimit: number): void {
    setError(null);
    setRequest({ eventLimit });
  }

  return {
    data,
    error,
    refetch: () => restartListener(request.eventLimit),
    loadMore:
      data?.length === request.eventLimit ? () => restartListener(request.eventLimit + PAGE_SIZE) : null,
  };
}
