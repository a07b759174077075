import { extractAccessKey, formatReference, getOpenConferenceStage } from '@eixo/domain';
import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { describeInvoice, findLoadOfInvoice } from '@/entities/conference';
import { useWorkspace } from '@/shared/session';
import { Sheet, Text } from '@/shared/ui';

import { addDraftKey, type ConferenceDraft, createDraft, getDraftKey, type ScanSource } from '../model/draft';
import type { ScanFeedback } from '../model/useConferenceDraft';
import { ScannerCard } from './ScannerCard';

/** Opens the check of the load whose invoice is scanned, with that invoice already ticked off. */
export function FindLoadSheet({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  const { cache, outbox, services } = useWorkspace();
  // Two barcodes in one frame must not open two screens.
  const isOpeningRef = useRef(false);

  async function openLoad(text: string, source: ScanSource): Promise<ScanFeedback> {
    const key = extractAccessKey(text);
    if (key === null) return { outcome: 'notAKey', message: t('conferences.scans.notAKey') };
    const invoice = describeInvoice(t, key);

    const load = await findLoadOfInvoice.run(cache, key);
    if (!load) return { outcome: 'unknown', message: t('conferences.list.loadNotFound', { invoice }) };
    const stage = getOpenConferenceStage(load);
    if (!stage) {
      const reference = formatReference('loads', load.number);
      return { outcome: 'unknown', message: t('conferences.list.loadClosed', { invoice, reference }) };
    }

    if (!isOpeningRef.current) {
      isOpeningRef.current = true;
      const draftKey = getDraftKey({ loadId: load.id, stage });
      const draft =
        outbox.getDraft<ConferenceDraft>(draftKey) ?? createDraft(services.createId(), load.id, stage);
      await outbox.saveDraft(draftKey, addDraftKey(draft, key, source)).finally(onDismiss);
      router.push(`/conference/${load.id}?stage=${stage}`);
    }
    return { outcome: 'matched', message: t('conferences.scans.matched', { invoice }) };
  }

  return (
    <Sheet title={t('conferences.list.scan')} onDismiss={onDismiss}>
      <ScannerCard onScan={openLoad} />
      <Text variant="detail" color="muted" align="center">
        {t('conferences.list.scanHint')}
      </Text>
    </Sheet>
  );
}
