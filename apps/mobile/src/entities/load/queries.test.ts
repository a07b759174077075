import { formatAccessKey } from '@eixo/domain';

import { buildInvoiceKey, buildRecord } from '../../../../../dev/seed/recordBuilders';
import { createTestCache } from '../../../../../test/support/testCache';
import { countOpenLoads, findKeysOnOtherLoads, listLoads, type LoadFilter } from './queries';

function createLoadCache() {
  const loads = (['delivered', 'delivered', 'cancelled', 'ready', 'ready'] as const).map((status, index) =>
    buildRecord('loads', 'company', {
      id: `load-${index + 1}`,
      number: index + 1,
      status,
      invoiceKeys: [buildInvoiceKey(index + 1)],
    }),
  );
  const loadCharges = loads.map(({ id, number }) =>
    buildRecord('loadCharges', 'company', { id, receivableId: number === 1 ? 'receivable' : null }),
  );
  return createTestCache({ loads, loadCharges });
}

test.each<[LoadFilter, string, number[]]>([
  ['all', '', [5, 4, 3, 2, 1]],
  ['ready', '', [5, 4]],
  ['unbilled', '', [2]],
  ['all', formatAccessKey(buildInvoiceKey(4)), [4]],
])('the filter %s with the search %p lists %j', async (filter, search, expected) => {
  const loads = await listLoads.run(await createLoadCache(), { filter, search, limit: 30 });
  expect(loads.map(({ number }) => number)).toEqual(expected);
});

test('counts open work and unbilled deliveries', async () => {
  expect(await countOpenLoads.run(await createLoadCache())).toEqual({ ready: 2, unbilled: 1 });
});

test('among 2,000 keys, finds those on other loads that are not cancelled', async () => {
  const keys = Array.from({ length: 2_000 }, (_, index) => buildInvoiceKey(2_002 - index));
  expect(await findKeysOnOtherLoads.run(await createLoadCache(), { keys, loadId: 'load-5' })).toEqual([
    [buildInvoiceKey(4), 4],
  ]);
});
