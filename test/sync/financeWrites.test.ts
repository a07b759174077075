import { randomUUID } from 'node:crypto';

import {
  cancelEntry,
  createManualEntries,
  markEntriesReminded,
  MAX_ENTRIES_PER_REQUEST,
  MAX_INSTALMENT_COUNT,
  recordPayment,
  reversePayment,
  sumAmountCents,
  toEntryInput,
  updateEntry,
  writeOffEntry,
} from '@eixo/domain';

import type { Workspace } from '@/shared/session/Workspace';

import { buildRecord } from '../../dev/seed/recordBuilders';
import { writeRecords } from '../../dev/seed/writeRecords';
import { getRelativeDate, TestCompany } from '../support/testCompany';
import { openWorkspace } from '../support/testPhone';

let company: TestCompany;
let workspace: Workspace;

beforeEach(async () => {
  company = await TestCompany.create();
  workspace = await openWorkspace(company.manager);
});

function pay(
  payer: Workspace,
  entryId: string,
  amountCents: number,
  paymentId = randomUUID(),
): Promise<void> {
  const payment = { paymentId, entryId, amountCents, paymentDate: getRelativeDate(), note: '' };
  return payer.write((transaction) => recordPayment(transaction, { ...payment, allowsOverpayment: false }));
}

test('two managers paying parts at once lose neither payment', async () => {
  const colleague = await openWorkspace(await company.addUser('manager'));
  const { id } = await company.add('financeEntries');
  await Promise.all([pay(workspace, id, 40_000), pay(colleague, id, 60_000)]);
  expect(await company.read('financeEntries', id)).toMatchObject({ paidCents: 100_000, status: 'paid' });
});

test('of two managers paying in full at once, the second is asked first', async () => {
  const colleague = await openWorkspace(await company.addUser('manager'));
  const { id } = await company.add('financeEntries');
  const outcomes = await Promise.allSettled([pay(workspace, id, 100_000), pay(colleague, id, 100_000)]);
  expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['finance.exceedsBalance']);
  expect(sumAmountCents(await company.list('payments'))).toBe(100_000);
});

test('a retry that overlaps its first attempt pays once', async () => {
  const { id } = await company.add('financeEntries');
  const paymentId = randomUUID();
  await Promise.all([pay(workspace, id, 40_000, paymentId), pay(workspace, id, 40_000, paymentId)]);
  expect((await company.read('financeEntries', id)).paidCents).toBe(40_000);
});

test('an entry can be cancelled after its payment is reversed', async () => {
  const { id } = await company.add('financeEntries');
  const paymentId = randomUUID();
  await pay(workspace, id, 100_000, paymentId);
  await workspace.write((transaction) => reversePayment(transaction, paymentId));
  await workspace.write((transaction) => cancelEntry(transaction, id));
  expect(await workspace.cache.findRecord('financeEntries', id)).toMatchObject({
    status: 'cancelled',
    paidCents: 0,
  });
});

test('the rules accept a write-off', async () => {
  const { id } = await company.add('financeEntries', { source: 'load' });
  await workspace.write((transaction) =>
    writeOffEntry(transaction, { entryId: id, balanceCents: 100_000, reason: 'Bankrupt' }),
  );
  expect(await company.read('financeEntries', id)).toMatchObject({
    amountCents: 0,
    writtenOffCents: 100_000,
  });
});

test('the rules accept an edit that reopens a paid entry and changes its party', async () => {
  const entry = await company.add('financeEntries', { paidCents: 100_000, status: 'paid' });
  const aggregateId = (await company.add('aggregates')).id;
  const input = { ...toEntryInput(entry), amountCents: 120_000, partyKind: 'aggregate', aggregateId };
  await workspace.write((transaction) => updateEntry(transaction, entry, input));
  expect(await company.read('financeEntries', entry.id)).toMatchObject({ status: 'partial', aggregateId });
});

test('the rules accept the most instalments with every link', async () => {
  const [customer, load, trip, vehicle] = await Promise.all(
    ['customers', 'loads', 'trips', 'vehicles'].map((collection) => company.add(collection)),
  );
  const links = { customerId: customer.id, loadId: load.id, tripId: trip.id, vehicleId: vehicle.id };
  const input = toEntryInput(buildRecord('financeEntries', company.id, links));
  await workspace.write((transaction) =>
    createManualEntries(transaction, randomUUID(), { ...input, instalmentCount: MAX_INSTALMENT_COUNT }),
  );
  expect(await company.list('financeEntries')).toHaveLength(MAX_INSTALMENT_COUNT);
});

test('a write of many records is in the cache when it resolves', async () => {
  const input = { ...toEntryInput(buildRecord('financeEntries', company.id)), instalmentCount: 60 };
  await workspace.write((transaction) => createManualEntries(transaction, randomUUID(), input));
  expect(await workspace.cache.listRecords('financeEntries')).toHaveLength(60);
});

test('the rules accept a reminder mark on the most entries', async () => {
  const financeEntries = Array.from({ length: MAX_ENTRIES_PER_REQUEST }, () =>
    buildRecord('financeEntries', company.id, { source: 'load', loadId: randomUUID() }),
  );
  await writeRecords({ financeEntries });
  const entryIds = financeEntries.map(({ id }) => id);
  await workspace.write((transaction) => markEntriesReminded(transaction, entryIds));
  expect((await company.list('financeEntries')).filter(({ reminderAt }) => !reminderAt)).toEqual([]);
});
