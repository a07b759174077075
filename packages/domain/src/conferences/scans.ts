import { extractAccessKey, LIMITS } from '../core';

/** Leaves room for flagged keys on the largest load, within Firestore's document size. */
export const MAX_SCANNED_KEY_COUNT = 2 * LIMITS.invoiceKeysPerLoad;

/** How long a barcode must be out of view before it counts as another scan. */
const RESCAN_INTERVAL_MS = 1_500;

export type ScanResult =
  { outcome: 'matched' | 'repeated' | 'unknown'; key: string } | { outcome: 'notAKey' };
export type ScanOutcome = ScanResult['outcome'];

export function classifyScan(
  text: string,
  expectedKeys: readonly string[],
  scannedKeys: readonly string[],
): ScanResult {
  const key = extractAccessKey(text);
  if (key === null) return { outcome: 'notAKey' };
  if (scannedKeys.includes(key)) return { outcome: 'repeated', key };
  return { outcome: expectedKeys.includes(key) ? 'matched' : 'unknown', key };
}

/** A camera reports a barcode on every frame. The returned predicate accepts it once while it stays in view. */
export function createScanDebouncer(): (text: string, nowMs: number) => boolean {
  const lastSeenMsByText = new Map<string, number>();
  return (text, nowMs) => {
    const lastSeenMs = lastSeenMsByText.get(text) ?? -Infinity;
    lastSeenMsByText.set(text, nowMs);
    return nowMs - lastSeenMs >= RESCAN_INTERVAL_MS;
  };
}
