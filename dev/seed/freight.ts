import {
  calculateAccessKeyCheckDigit,
  calculateFreight,
  type Conference,
  type FinanceEntry,
  formatReference,
  getPaymentStatus,
  type Load,
  type LoadCharge,
  type Quote,
  type QuoteStatus,
  type TaxDocument,
  type User,
} from '@eixo/domain';

import type { CompanyBuilder } from './CompanyBuilder';
import { buildInvoiceKey } from './recordBuilders';
import { DEMO_RATES, type Lane } from './registry';

export interface Freight {
  load: Load;
  charge: LoadCharge;
}

function priceCargo(
  builder: CompanyBuilder,
  { distanceKm }: Lane,
): Parameters<typeof calculateFreight>[0] & { totalCents: number } {
  const input = {
    ...DEMO_RATES,
    distanceKm,
    weightKg: builder.pickInteger(40, 110) * 100,
    cargoValueCents: builder.pickInteger(30, 220) * 100_000,
    tollsCents: Math.round(distanceKm * 0.24) * 100,
  };
  return { ...input, totalCents: calculateFreight(input).totalCents };
}

function describeLane({
  customer,
  destination,
}: Lane): Pick<Quote, 'customerId' | 'customerName' | 'origin' | 'destination'> {
  return { customerId: customer.id, customerName: customer.name, origin: customer.city, destination };
}

export function addQuote(builder: CompanyBuilder, lane: Lane, dayOffset: number, status: QuoteStatus): Quote {
  return builder.add('quotes', dayOffset, {
    ...describeLane(lane),
    ...priceCargo(builder, lane),
    number: builder.allocateNumber('quotes'),
    status,
    quoteDate: builder.getDate(dayOffset),
    validUntil: builder.getDate(dayOffset + 7),
  });
}

/** A ready load with its charge. With `isQuoted`, an accepted quote precedes it. */
export function addFreight(
  builder: CompanyBuilder,
  lane: Lane,
  dayOffset: number,
  isQuoted: boolean,
): Freight {
  const quote = isQuoted ? addQuote(builder, lane, dayOffset - 1, 'accepted') : null;
  const { weightKg, cargoValueCents, totalCents } = quote ?? priceCargo(builder, lane);
  const load = builder.add('loads', dayOffset, {
    ...describeLane(lane),
    number: builder.allocateNumber('loads'),
    quoteId: quote?.id ?? null,
    description: lane.cargo,
    volumeCount: builder.pickInteger(8, 40),
    weightKg,
    cargoValueCents,
    invoiceKeys: Array.from({ length: builder.pickInteger(1, 3) }, () =>
      buildInvoiceKey(builder.allocateNumber('invoices')),
    ),
  });
  if (quote) quote.loadId = load.id;
  return { load, charge: builder.add('loadCharges', dayOffset, { id: load.id, amountCents: totalCents }) };
}

export function addCheck(
  builder: CompanyBuilder,
  load: Load,
  checker: User,
  dayOffset: number,
  missingVolumeCount = 0,
): Conference {
  const volumesExpected = load.volumeCount ?? 0;
  const conference = builder.add('conferences', dayOffset, {
    loadId: load.id,
    loadNumber: load.number,
    customerName: load.customerName,
    checkerId: checker.id,
    checkerName: checker.name,
    scannedKeys: load.invoiceKeys,
    volumesExpected,
    volumesCounted: volumesExpected - missingVolumeCount,
    result: missingVolumeCount > 0 ? 'discrepancy' : 'ok',
    note: missingVolumeCount > 0 ? 'Um volume não chegou à doca.' : '',
    checkedAt: builder.getInstant(dayOffset),
  });
  const { id: conferenceId, checkedAt, result, volumesCounted } = conference;
  load.check = { conferenceId, checkedAt, result, volumesCounted, acceptance: null };
  load.status = result === 'ok' ? 'checked' : 'discrepancy';
  return conference;
}

export function addTransportDocument(
  builder: CompanyBuilder,
  load: Load,
  dayOffset: number,
  fields: Partial<TaxDocument> = {},
): TaxDocument {
  const keyBody = `3527011122233300018157001${String(load.number).padStart(9, '0')}110203040`;
  const document = builder.add('taxDocuments', dayOffset, {
    loadId: load.id,
    reference: formatReference('loads', load.number),
    subjectName: load.customerName,
    number: load.number,
    accessKey: keyBody + calculateAccessKeyCheckDigit(keyBody),
    issuedAt: builder.getInstant(dayOffset),
    issuedDate: builder.getDate(dayOffset),
    ...fields,
  });
  load.taxDocument = { id: document.id, status: document.status };
  return document;
}

/** The authorized transport document and the receivable that it creates. */
export function billFreight(
  builder: CompanyBuilder,
  { load, charge }: Freight,
  dayOffset: number,
): FinanceEntry {
  const { reference } = addTransportDocument(builder, load, dayOffset);
  const entry = builder.add('financeEntries', dayOffset, {
    source: 'load',
    partyName: load.customerName,
    customerId: load.customerId,
    loadId: load.id,
    reference,
    amountCents: charge.amountCents,
    dueDate: builder.getDate(dayOffset + 30),
  });
  charge.receivableId = entry.id;
  return entry;
}

export function addPayable(
  builder: CompanyBuilder,
  dayOffset: number,
  dueDayOffset: number,
  fields: Partial<FinanceEntry>,
): FinanceEntry {
  const entry = builder.add('financeEntries', dayOffset, {
    kind: 'payable',
    dueDate: builder.getDate(dueDayOffset),
    ...fields,
  });
  if (dueDayOffset < 0) payEntry(builder, entry, dueDayOffset);
  return entry;
}

export function payEntry(
  builder: CompanyBuilder,
  entry: FinanceEntry,
  dayOffset: number,
  amountCents = entry.amountCents,
): void {
  const payment = builder.add('payments', dayOffset, {
    entryId: entry.id,
    kind: entry.kind,
    amountCents,
    paymentDate: builder.getDate(dayOffset),
  });
  entry.paidCents += amountCents;
  entry.status = getPaymentStatus(entry.amountCents, entry.paidCents);
  entry.lastPaymentId = payment.id;
  entry.lastPaymentDate = payment.paymentDate;
}
