import * as z from 'zod';

import {
  addCalendarMonths,
  type CalendarDate,
  countSchema,
  DomainError,
  formatReference,
  LIMITS,
  positiveCentsSchema,
  shortTextSchema,
} from '../core';
import { getChangedFields, type RecordTransaction } from '../records';
import { buildEntryFields, getEqualShareCents, getPaymentStatus } from './entries';
import { type FinanceEntry, financeEntrySchema } from './schemas';

export const MAX_INSTALMENT_COUNT = 60;
export const PARTY_KINDS = ['customer', 'aggregate', 'other'] as const;

const PARTY_FIELDS = { customer: 'customerId', aggregate: 'aggregateId', other: 'partyName' } as const;

export const entryInputSchema = financeEntrySchema
  .pick({
    kind: true,
    customerId: true,
    aggregateId: true,
    description: true,
    category: true,
    dueDate: true,
    loadId: true,
    tripId: true,
    vehicleId: true,
  })
  .extend({
    /** Decides which of `customerId`, `aggregateId` and `partyName` is used. */
    partyKind: z.enum(PARTY_KINDS),
    partyName: shortTextSchema,
    amountCents: positiveCentsSchema,
    instalmentCount: countSchema
      .min(1, 'common.notPositive')
      .max(MAX_INSTALMENT_COUNT, 'finance.tooManyInstalments'),
  })
  .superRefine(
    (input, context) => {
      const partyField = PARTY_FIELDS[input.partyKind];
      if (!input[partyField])
        context.addIssue({ code: 'custom', path: [partyField], message: 'common.required' });
    },
    // Reports the missing party together with the other fields' errors.
    { when: () => true },
  )
  .refine((input) => input.amountCents === 0 || input.amountCents >= input.instalmentCount, {
    path: ['instalmentCount'],
    error: 'finance.instalmentTooSmall',
  });
export type EntryInput = z.infer<typeof entryInputSchema>;

export interface Instalment {
  amountCents: number;
  dueDate: CalendarDate;
}

/** Monthly instalments that add up to `amountCents`. */
export function splitIntoInstalments({
  amountCents,
  dueDate,
  instalmentCount,
}: Pick<EntryInput, 'amountCents' | 'dueDate' | 'instalmentCount'>): Instalment[] {
  return Array.from({ length: instalmentCount }, (_, index) => ({
    amountCents: getEqualShareCents(amountCents, instalmentCount, index),
    dueDate: addCalendarMonths(dueDate, index),
  }));
}

export function toEntryInput(entry: FinanceEntry): EntryInput {
  const partyKind = entry.customerId ? 'customer' : entry.aggregateId ? 'aggregate' : 'other';
  return { ...entry, partyKind, instalmentCount: 1 };
}

async function resolveParty(
  transaction: RecordTransaction,
  { partyKind, customerId, aggregateId, partyName }: EntryInput,
): Promise<Pick<FinanceEntry, 'customerId' | 'aggregateId' | 'partyName'>> {
  if (partyKind === 'customer' && customerId) {
    return {
      customerId,
      aggregateId: null,
      partyName: (await transaction.get('customers', customerId)).name,
    };
  }
  if (partyKind === 'aggregate' && aggregateId) {
    const { name } = await transaction.get('aggregates', aggregateId);
    return { customerId: null, aggregateId, partyName: name };
  }
  return { customerId: null, aggregateId: null, partyName };
}

async function resolveReference(
  transaction: RecordTransaction,
  { loadId, tripId, vehicleId }: EntryInput,
): Promise<string> {
  if (loadId) return formatReference('loads', (await transaction.get('loads', loadId)).number);
  if (tripId) return formatReference('trips', (await transaction.get('trips', tripId)).number);
  return vehicleId ? (await transaction.get('vehicles', vehicleId)).plate : '';
}

type ManualEntryFields = Omit<EntryInput, 'partyKind' | 'instalmentCount'> & { reference: string };

async function resolveManualFields(
  transaction: RecordTransaction,
  input: EntryInput,
): Promise<ManualEntryFields> {
  const { kind, description, category, amountCents, dueDate, loadId, tripId, vehicleId } = input;
  const [party, reference] = await Promise.all([
    resolveParty(transaction, input),
    resolveReference(transaction, input),
  ]);
  return {
    ...party,
    reference,
    kind,
    description,
    category,
    amountCents,
    dueDate,
    loadId,
    tripId,
    vehicleId,
  };
}

function describeInstalment(description: string, index: number, instalmentCount: number): string {
  if (instalmentCount === 1) return description;
  return `${index + 1}/${instalmentCount} ${description}`.slice(0, LIMITS.nameLength).trim();
}

/** Creates one entry per instalment. The first has `id`. */
export async function createManualEntries(
  transaction: RecordTransaction,
  id: string,
  input: EntryInput,
): Promise<void> {
  const fields = await resolveManualFields(transaction, input);
  await Promise.all(
    splitIntoInstalments(input).map((instalment, index) =>
      transaction.createOnce(
        'financeEntries',
        index === 0 ? id : `${id}-${index + 1}`,
        buildEntryFields({
          ...fields,
          ...instalment,
          description: describeInstalment(input.description, index, input.instalmentCount),
        }),
      ),
    ),
  );
}

/** Writes only what differs from `openedEntry`. An automatic entry keeps its amount, party and links. */
export async function updateEntry(
  transaction: RecordTransaction,
  openedEntry: FinanceEntry,
  input: EntryInput,
): Promise<void> {
  const entry = await transaction.get('financeEntries', openedEntry.id);
  if (entry.status === 'cancelled') throw new DomainError('finance.entryCancelled');

  const { description, dueDate, category } = input;
  const fields =
    entry.source === 'manual'
      ? await resolveManualFields(transaction, input)
      : { description, dueDate, category };
  const changes: Partial<FinanceEntry> = getChangedFields(openedEntry, fields);
  if (changes.amountCents !== undefined) {
    if (changes.amountCents < entry.paidCents) throw new DomainError('finance.amountBelowPaid');
    changes.status = getPaymentStatus(changes.amountCents, entry.paidCents);
  }
  await transaction.update('financeEntries', entry.id, changes);
}
