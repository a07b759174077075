import {
  type CargoComparison,
  classifyScan,
  compareCargo,
  type Conference,
  type ConferenceStage,
  type Load,
  type ScanOutcome,
} from '@eixo/domain';
import type { Tone } from '@eixo/design-tokens';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeInvoice } from '@/entities/conference';
import { useFeedback } from '@/shared/feedback';
import { useErrorMessage } from '@/shared/i18n';
import { useCurrentUser, useWorkspace } from '@/shared/session';

import { queueConference } from '../api/queueConference';
import { addDraftKey, type ConferenceDraft, createDraft, getDraftKey, type ScanSource } from './draft';

export interface ScanFeedback {
  outcome: ScanOutcome;
  message: string;
}

export const SCAN_TONES: Record<ScanOutcome, Tone> = {
  matched: 'success',
  repeated: 'info',
  unknown: 'danger',
  notAKey: 'warning',
};

export interface ConferenceEditor {
  draft: ConferenceDraft;
  /** Counts no volumes while `draft.volumesCounted` is `null`. */
  comparison: CargoComparison;
  updateDraft(getChanges: (draft: ConferenceDraft) => Partial<ConferenceDraft>): void;
  recordScan(text: string, source: ScanSource): ScanFeedback;
  save(result: Conference['result'], note: string): Promise<void>;
}

/** The check of `load` in progress. Every change is written to the outbox database at once. */
export function useConferenceDraft(load: Load, stage: ConferenceStage): ConferenceEditor {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const workspace = useWorkspace();
  const checker = useCurrentUser();
  const draftKey = getDraftKey({ loadId: load.id, stage });
  const [draft, setDraft] = useState(
    () =>
      workspace.outbox.getDraft<ConferenceDraft>(draftKey) ??
      createDraft(workspace.services.createId(), load.id, stage),
  );
  // Several scans can arrive between two renders.
  const latestDraftRef = useRef(draft);
  // A scan during the save would store the draft again, under the id of a finished check.
  const isSavedRef = useRef(false);

  const updateDraft: ConferenceEditor['updateDraft'] = (getChanges) => {
    if (isSavedRef.current) return;
    const nextDraft = { ...latestDraftRef.current, ...getChanges(latestDraftRef.current) };
    latestDraftRef.current = nextDraft;
    setDraft(nextDraft);
    workspace.outbox.saveDraft(draftKey, nextDraft).catch((error) => showMessage(getErrorMessage(error)));
  };

  function recordScan(text: string, source: ScanSource): ScanFeedback {
    const scan = classifyScan(text, load.invoiceKeys, latestDraftRef.current.scannedKeys);
    if (scan.outcome === 'notAKey') return { outcome: 'notAKey', message: t('conferences.scans.notAKey') };
    if (scan.outcome !== 'repeated') updateDraft((current) => addDraftKey(current, scan.key, source));
    const invoice = describeInvoice(t, scan.key);
    return { outcome: scan.outcome, message: t(`conferences.scans.${scan.outcome}`, { invoice }) };
  }

  async function save(result: Conference['result'], note: string): Promise<void> {
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    try {
      await queueConference(workspace, { draft: { ...latestDraftRef.current, note }, result, load, checker });
    } catch (error) {
      isSavedRef.current = false;
      throw error;
    }
  }

  const comparison = compareCargo(load, { ...draft, volumesCounted: draft.volumesCounted ?? 0 });
  return { draft, comparison, updateDraft, recordScan, save };
}
