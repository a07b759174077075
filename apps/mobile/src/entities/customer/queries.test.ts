import { buildRecord } from '../../../../../dev/seed/recordBuilders';
import { createTestCache } from '../../../../../test/support/testCache';
import { getCustomerHistory, listCustomers } from './queries';

const customers = [
  buildRecord('customers', 'company', { name: 'Papel Norte', taxId: '11222333000181' }),
  buildRecord('customers', 'company', { name: 'Águas Claras' }),
  buildRecord('customers', 'company', { name: 'Bebidas Sul', archived: true }),
];

test.each([
  [{ search: '' }, ['Águas Claras', 'Papel Norte']],
  [{ search: 'AGUAS' }, ['Águas Claras']],
  [{ search: '11.222.333/0001-81' }, ['Papel Norte']],
  [{ search: '', archived: true }, ['Bebidas Sul']],
])('%j lists %j', async (params, expected) => {
  const page = await listCustomers.run(await createTestCache({ customers }), { ...params, limit: 30 });
  expect(page.map(({ name }) => name)).toEqual(expected);
});

test('the balance sums only the customer’s open receivables', async () => {
  const financeEntries = (
    [
      { dueDate: '2027-01-10', status: 'partial', paidCents: 40_000 },
      { dueDate: '2027-01-11' },
      { dueDate: '2027-01-10', status: 'cancelled' },
      { dueDate: '2027-01-10', kind: 'payable' },
      { dueDate: '2027-01-10', customerId: 'other' },
    ] as const
  ).map((fields) =>
    buildRecord('financeEntries', 'company', { customerId: 'customer', amountCents: 100_000, ...fields }),
  );
  const history = await getCustomerHistory.run(await createTestCache({ financeEntries }), {
    customerId: 'customer',
    today: '2027-01-11',
  });
  expect(history).toMatchObject({ openCents: 160_000, overdueCents: 60_000 });
});
