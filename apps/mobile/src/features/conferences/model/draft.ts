import {
  type ConferenceStage,
  DomainError,
  hasValidAccessKeyCheckDigit,
  MAX_SCANNED_KEY_COUNT,
} from '@eixo/domain';

import type { OutboxDraft } from '@/shared/outbox';

export const DRAFT_KEY_PREFIX = 'conference/';

/** A check in progress. It is stored across app updates, so a new field must be optional. */
export interface ConferenceDraft extends OutboxDraft {
  /** The id that the conference will have. */
  id: string;
  loadId: string;
  stage: ConferenceStage;
  /** In the order in which they were read. */
  scannedKeys: string[];
  /** Typed keys with a wrong check digit. No other key can be taken back. */
  removableKeys: string[];
  /** `null` until the checker starts counting. */
  volumesCounted: number | null;
  note: string;
  receiverName: string;
}

/** `reader` is a keyboard-style barcode reader; `keyboard` is the field in which a person can type. */
export type ScanSource = 'camera' | 'reader' | 'keyboard';

export function getDraftKey({ loadId, stage }: Pick<ConferenceDraft, 'loadId' | 'stage'>): string {
  return `${DRAFT_KEY_PREFIX}${loadId}/${stage}`;
}

export function createDraft(id: string, loadId: string, stage: ConferenceStage): ConferenceDraft {
  return {
    id,
    loadId,
    stage,
    scannedKeys: [],
    removableKeys: [],
    volumesCounted: null,
    note: '',
    receiverName: '',
    photoPaths: [],
  };
}

export function addDraftKey(draft: ConferenceDraft, key: string, source: ScanSource): ConferenceDraft {
  if (draft.scannedKeys.includes(key)) return draft;
  if (draft.scannedKeys.length >= MAX_SCANNED_KEY_COUNT) throw new DomainError('conferences.tooManyKeys');
  const isMistyped = source === 'keyboard' && !hasValidAccessKeyCheckDigit(key);
  return {
    ...draft,
    scannedKeys: [...draft.scannedKeys, key],
    removableKeys: isMistyped ? [...draft.removableKeys, key] : draft.removableKeys,
  };
}

export function removeDraftKey(draft: ConferenceDraft, key: string): ConferenceDraft {
  if (!draft.removableKeys.includes(key)) return draft;
  return {
    ...draft,
    scannedKeys: draft.scannedKeys.filter((scannedKey) => scannedKey !== key),
    removableKeys: draft.removableKeys.filter((removableKey) => removableKey !== key),
  };
}
