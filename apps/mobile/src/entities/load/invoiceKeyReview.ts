import { findInvoiceKeyDefect, type InvoiceKeyDefect } from '@eixo/domain';

export interface InvoiceKeyReview {
  key: string;
  defect: InvoiceKeyDefect | null;
  otherLoadNumber: number | null;
}

/** Whether the key blocks the transport document. */
export function isMalformedKey({ defect }: InvoiceKeyReview): boolean {
  return defect !== null && defect !== 'wrongCheckDigit';
}

export function hasKeyProblem({ defect, otherLoadNumber }: InvoiceKeyReview): boolean {
  return defect !== null || otherLoadNumber !== null;
}

/** Malformed keys come first, then doubtful ones, then the rest, each in the load's order. */
export function reviewInvoiceKeys(keys: string[], loadNumbersByKey: Map<string, number>): InvoiceKeyReview[] {
  const reviews = keys.map((key) => ({
    key,
    defect: findInvoiceKeyDefect(key),
    otherLoadNumber: loadNumbersByKey.get(key) ?? null,
  }));
  return [
    ...reviews.filter(isMalformedKey),
    ...reviews.filter((review) => hasKeyProblem(review) && !isMalformedKey(review)),
    ...reviews.filter((review) => !hasKeyProblem(review)),
  ];
}
