import { type CargoComparison, getAccessKeyNumber, isAccessKey } from '@eixo/domain';
import type { TFunction } from 'i18next';

/** `1 short of 10`, `2 over 10` or `All 10 counted` */
export function describeVolumeCount(
  t: TFunction,
  { volumesCounted, volumesExpected }: Pick<CargoComparison, 'volumesCounted' | 'volumesExpected'>,
): string {
  const params = { count: Math.abs(volumesCounted - volumesExpected), expected: volumesExpected };
  if (params.count === 0) return t('conferences.volumes.matching', params);
  return t(
    volumesCounted < volumesExpected ? 'conferences.volumes.short' : 'conferences.volumes.over',
    params,
  );
}

/** One sentence per kind of difference between the cargo and its load. */
export function listDifferences(t: TFunction, comparison: CargoComparison): string[] {
  const { volumesCounted: counted, volumesExpected: expected, flaggedKeys, unscannedKeys } = comparison;
  return [
    counted !== expected && t('conferences.differences.volumes', { counted, expected }),
    flaggedKeys.length > 0 && t('conferences.differences.flagged', { count: flaggedKeys.length }),
    unscannedKeys.length > 0 && t('conferences.differences.unscanned', { count: unscannedKeys.length }),
  ].filter((sentence) => sentence !== false);
}

/** `Invoice 123`. A load can hold a malformed key, which encodes no number. */
export function describeInvoice(t: TFunction, key: string): string {
  return isAccessKey(key)
    ? t('conferences.invoices.name', { number: getAccessKeyNumber(key) })
    : t('conferences.invoices.malformed');
}

export type InvoiceState = 'matched' | 'unscanned' | 'flagged';

export interface InvoiceLine {
  key: string;
  state: InvoiceState;
}

/** Flagged invoices first, then unscanned ones, then the rest. */
export function listInvoiceLines({
  scannedKeys,
  flaggedKeys,
  unscannedKeys,
}: Pick<CargoComparison, 'flaggedKeys' | 'unscannedKeys'> & { scannedKeys: string[] }): InvoiceLine[] {
  const flaggedKeySet = new Set(flaggedKeys);
  const toLines = (keys: string[], state: InvoiceState): InvoiceLine[] => keys.map((key) => ({ key, state }));
  return [
    ...toLines(flaggedKeys, 'flagged'),
    ...toLines(unscannedKeys, 'unscanned'),
    ...toLines(
      scannedKeys.filter((key) => !flaggedKeySet.has(key)),
      'matched',
    ),
  ];
}
