import { randomUUID } from 'node:crypto';

import { LIMITS, MAX_KEYS_PER_REQUEST, MAX_LOADS_PER_REQUEST } from '@eixo/domain';

import { callFunctionAs } from '../support/callFunctionAs';
import { buildInvoiceKey, TestCompany } from '../support/testCompany';

let company: TestCompany;

beforeEach(async () => {
  company = await TestCompany.create();
});

function buildLoads(length: number, input = {}) {
  return Array.from({ length }, () => ({ id: randomUUID(), input, newCustomer: null }));
}

const buildKeys = (length: number) => Array.from({ length }, (_, index) => buildInvoiceKey(index));
const importLoads = (loads: object[], caller = company.manager) =>
  callFunctionAs(caller, 'importLoads', { loads });

async function listLoadNumbers(): Promise<number[]> {
  return (await company.list('loads')).map(({ number }) => number).sort((first, second) => first - second);
}

test('a dispatcher cannot import', async () => {
  await expect(importLoads(buildLoads(1), await company.addUser('dispatcher'))).rejects.toMatchObject({
    code: 'common.permissionDenied',
  });
});

test('concurrent imports, one of them repeated, skip and repeat no number', async () => {
  const repeatedLoads = buildLoads(3);
  await Promise.all([repeatedLoads, buildLoads(2), repeatedLoads].map((loads) => importLoads(loads)));
  expect(await listLoadNumbers()).toEqual([1, 2, 3, 4, 5]);
});

test('a load of another company’s customer fails the whole request', async () => {
  const { id: customerId } = await (await TestCompany.create()).add('customers');
  await expect(importLoads([...buildLoads(1), ...buildLoads(1, { customerId })])).rejects.toMatchObject({
    code: 'common.notFound',
  });
  expect(await listLoadNumbers()).toEqual([]);
});

test('a request takes 50 loads with 10,000 keys', async () => {
  const invoiceKeys = buildKeys(MAX_KEYS_PER_REQUEST / MAX_LOADS_PER_REQUEST);
  await importLoads(buildLoads(MAX_LOADS_PER_REQUEST, { invoiceKeys }));
  expect(await listLoadNumbers()).toHaveLength(MAX_LOADS_PER_REQUEST);
});

test.each([
  ['51 loads', buildLoads(MAX_LOADS_PER_REQUEST + 1), 'common.invalidValue'],
  [
    '10,001 keys',
    [...buildLoads(5, { invoiceKeys: buildKeys(2_000) }), ...buildLoads(1, { invoiceKeys: buildKeys(1) })],
    'common.invalidValue',
  ],
  [
    '2,001 keys on one load',
    buildLoads(1, { invoiceKeys: buildKeys(LIMITS.invoiceKeysPerLoad + 1) }),
    'common.tooManyInvoiceKeys',
  ],
])('a request with %s is refused', async (_name, loads, code) => {
  await expect(importLoads(loads)).rejects.toMatchObject({ code });
});
