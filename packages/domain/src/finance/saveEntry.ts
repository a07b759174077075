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
/** A load has one billing of its `freight`, and any number of `extra` charges. */
export const LOAD_PURPOSES = ['freight', 'extra'] as const;

const PARTY_FIELDS = { customer: 'customerId', aggregate: 'aggregateId', other: 'partyName' } as const;

export function isLoadReceivable({ kind, loadId }: Pick<FinanceEntry, 'kind' | 'loadId'>): boolean {
  return kind === 'receivable' && loadId !== null;
}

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
    /** Required of a receivable with a `loadId`, and ignored otherwise. */
    loadPurpose: z.enum(LOAD_PURPOSES).nullable(),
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
      if (isLoadReceivable(input) && !input.loadPurpose)
        context.addIssue({ code: 'custom', path: ['loadPurpose'], message: 'common.required' });
    },
    // Reports these together with the other fields' errors.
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
  const loadPurpose = entry.source === 'load' ? 'freight' : 'extra';
  return { ...entry, partyKind, instalmentCount: 1, loadPurpose: entry.loadId ? loadPurpose : null };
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

type ManualEntryFields = Omit<EntryInput, 'partyKind' | 'instalmentCount' | 'loadPurpose'> & {
  reference: string;
};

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

/** Creates one entry per instalment, and returns their ids. The first has `id`. */
export async function createManualEntries(
  transaction: RecordTransaction,
  id: string,
  input: EntryInput,
): Promise<string[]> {
  const sharedFields = await resolveManualFields(transaction, input);
  return Promise.all(
    splitIntoInstalments(input).map(async (instalment, index) => {
      const entryId = index === 0 ? id : `${id}-${index + 1}`;
      const description = describeInstalment(input.description, index, input.instalmentCount);
      const fields = { ...sharedFields, ...instalment, description };
      if (!(await transaction.isReplay('financeEntries', entryId, fields))) {
        await transaction.create('financeEntries', entryId, buildEntryFields(fields));
      }
      return entryId;
    }),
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
