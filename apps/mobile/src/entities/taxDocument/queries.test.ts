import { buildRecord } from '../../../../../dev/seed/recordBuilders';
import { createTestCache } from '../../../../../test/support/testCache';
import { listMonthTaxDocuments, listTaxDocumentMonths, listTaxDocuments } from './queries';

const taxDocuments = [
  { number: 1, issuedDate: '2026-10-31', status: 'cancelled' },
  { number: 2, issuedDate: '2026-12-01', subjectName: 'Grãos do Vale' },
  { number: 3, issuedDate: '2026-12-31', pendingEvent: 'cancel' },
  { number: 4, issuedDate: '2026-12-31', environment: 'test' },
  { number: 5, issuedDate: '2027-01-01' },
  { number: 6, issuedDate: null, status: 'pending' },
].map((fields) =>
  buildRecord('taxDocuments', 'company', { ...fields, createdAt: `2027-01-0${fields.number}T12:00:00.000Z` }),
);

async function listNumbers(query, params): Promise<number[]> {
  const documents = await query.run(await createTestCache({ taxDocuments }), params);
  return documents.map(({ number }) => number);
}

test('the pending filter includes an unanswered cancellation, newest first', async () => {
  expect(await listNumbers(listTaxDocuments, { filter: 'pending', search: '', limit: 30 })).toEqual([6, 3]);
});

test('search finds a customer without accents', async () => {
  expect(await listNumbers(listTaxDocuments, { filter: 'all', search: 'graos', limit: 30 })).toEqual([2]);
});

test('a month holds its first and last day, and no test document', async () => {
  expect(await listNumbers(listMonthTaxDocuments, { monthStart: '2026-12-01' })).toEqual([2, 3]);
});

test('only months with documents are listed', async () => {
  expect(await listTaxDocumentMonths.run(await createTestCache({ taxDocuments }), { limit: 12 })).toEqual([
    { monthStart: '2027-01-01', documentCount: 1 },
    { monthStart: '2026-12-01', documentCount: 2 },
    { monthStart: '2026-10-01', documentCount: 1 },
  ]);
});
