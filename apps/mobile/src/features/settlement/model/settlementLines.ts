import type { Deduction, Trip } from '@eixo/domain';
import type { TFunction } from 'i18next';

export interface SettlementLine {
  label: string;
  /** Negative for what is taken from the freight. */
  amountCents: number;
}

export function listSettlementLines(
  { agreedFreightCents, advanceCents }: Trip,
  deductions: readonly Deduction[],
  t: TFunction,
): SettlementLine[] {
  return [
    { label: t('finance.settlement.freight'), amountCents: agreedFreightCents },
    { label: t('finance.settlement.advance'), amountCents: -advanceCents },
    ...deductions.map(({ description, amountCents }) => ({ label: description, amountCents: -amountCents })),
  ];
}
