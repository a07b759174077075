import {
  buildConferenceFields,
  type Conference,
  formatReference,
  type Load,
  parseOrThrow,
  submitConferenceRequestSchema,
  type User,
} from '@eixo/domain';

import type { Workspace } from '@/shared/session/Workspace';

import { type ConferenceDraft, getDraftKey } from '../model/draft';

interface FinishedCheck {
  draft: ConferenceDraft;
  result: Conference['result'];
  load: Load;
  checker: User;
}

/** Replaces the draft with an outbox item. It needs no connection. */
export function queueConference(
  { outbox, services }: Workspace,
  { draft, result, load, checker }: FinishedCheck,
): Promise<void> {
  const checkedAt = services.clock.now().toISOString();
  const request = parseOrThrow(submitConferenceRequestSchema, { ...draft, result, checkedAt });
  const metadata = { id: request.id, companyId: load.companyId, createdAt: checkedAt, updatedBy: checker.id };
  return outbox.enqueue({
    collection: 'conferences',
    record: { ...metadata, ...buildConferenceFields(request, load, checker) },
    functionName: 'submitConference',
    request,
    orderingKey: load.id,
    title: `${formatReference('loads', load.number)} · ${load.customerName}`,
    draftKey: getDraftKey(draft),
  });
}
