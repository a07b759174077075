import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLoadTitle } from '@/entities/load';
import { useRecord } from '@/shared/session';
import { useOutboxState } from '@/shared/session/useOutbox';
import { Row, RowGroup } from '@/shared/ui';

import { type ConferenceDraft, DRAFT_KEY_PREFIX } from '../model/draft';
import { useDiscardDraft } from '../model/useDiscardDraft';

/** The checks in progress on this phone, including those whose load has left the queue meanwhile. */
export function DraftSection(): ReactNode {
  const drafts = useOutboxState((state) =>
    Object.entries(state.drafts).flatMap(([key, draft]) =>
      key.startsWith(DRAFT_KEY_PREFIX) ? [draft as ConferenceDraft] : [],
    ),
  );
  if (drafts.length === 0) return null;
  return (
    <RowGroup>
      {drafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </RowGroup>
  );
}

function DraftRow({ draft }: { draft: ConferenceDraft }): ReactNode {
  const { t } = useTranslation();
  const load = useRecord('loads', draft.loadId).data;
  const discard = useDiscardDraft(draft);
  const subtitle = `${t(`conferences.shortStages.${draft.stage}`)} · ${t('conferences.list.inProgress')}`;

  if (load === null) {
    return (
      <Row
        icon="trash-outline"
        tone="danger"
        title={t('conferences.list.missingLoad')}
        subtitle={subtitle}
        onPress={discard.run}
      />
    );
  }
  return (
    <Row
      icon="play"
      tone="brand"
      title={load ? getLoadTitle(load) : t('common.loading')}
      subtitle={subtitle}
      onPress={() => router.push(`/conference/${draft.loadId}?stage=${draft.stage}`)}
    />
  );
}
