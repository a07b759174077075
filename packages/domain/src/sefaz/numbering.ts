import type { FiscalEnvironment, TaxDocument } from '../fiscal/schemas';

/** The id in `counters` of the last number used in a series. */
export function getSeriesCounterId(
  companyId: string,
  kind: TaxDocument['kind'],
  { environment, series }: { environment: FiscalEnvironment; series: number },
): string {
  return `${companyId}_${kind}_${environment}_${series}`;
}

/** `firstNumber` is a floor, so lowering it never repeats a number. */
export function getNextDocumentNumber(lastNumber: number, firstNumber: number): number {
  return Math.max(lastNumber + 1, firstNumber);
}
