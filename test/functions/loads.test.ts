import { randomUUID } from 'node:crypto';

import { createLoad } from '@eixo/domain';

import { saveLoadChanges } from '@/features/loads/api/saveLoadChanges';

import { callFunctionAs } from '../support/callFunctionAs';
import { buildInvoiceKey, TestCompany } from '../support/testCompany';
import { openWorkspace } from '../support/testPhone';

describe.each(['updateLoad', 'cancelLoad'] as const)('%s', (name) => {
  test('refuses a dispatcher', async () => {
    const company = await TestCompany.create();
    const request = { loadId: (await company.add('loads')).id, changes: {} };
    await expect(callFunctionAs(await company.addUser('dispatcher'), name, request)).rejects.toMatchObject({
      code: 'common.permissionDenied',
    });
  });

  test('does not find another company’s load', async () => {
    const [company, otherCompany] = await Promise.all([TestCompany.create(), TestCompany.create()]);
    const request = { loadId: (await otherCompany.add('loads')).id, changes: {} };
    await expect(callFunctionAs(company.manager, name, request)).rejects.toMatchObject({
      code: 'common.notFound',
    });
  });
});

test('updateLoad does not find another company’s customer', async () => {
  const [company, otherCompany] = await Promise.all([TestCompany.create(), TestCompany.create()]);
  const request = {
    loadId: (await company.add('loads')).id,
    changes: { customerId: (await otherCompany.add('customers')).id },
  };
  await expect(callFunctionAs(company.manager, 'updateLoad', request)).rejects.toMatchObject({
    code: 'common.notFound',
  });
});

test('updateLoad ignores server-only fields in the request', async () => {
  const company = await TestCompany.create();
  const load = await company.add('loads');
  await callFunctionAs(company.manager, 'updateLoad', {
    loadId: load.id,
    changes: { status: 'delivered', number: 1, description: 'Chairs' },
  });
  expect(await company.read('loads', load.id)).toMatchObject({
    status: 'ready',
    number: 900,
    description: 'Chairs',
  });
});

test.each([
  ['invoiceKeys', Array(2_000).fill('1'), Array(2_001).fill('1'), 'common.tooManyInvoiceKeys'],
  ['cargoValueCents', 100_000_000_000, 100_000_000_001, 'common.amountTooLarge'],
  ['description', 'a'.repeat(200), 'a'.repeat(201), 'common.nameTooLong'],
])(
  'updateLoad accepts %s at its limit and refuses it past that',
  async (field, limitValue, excessValue, code) => {
    const company = await TestCompany.create();
    const { id: loadId } = await company.add('loads');
    const updateField = (value: unknown) =>
      callFunctionAs(company.manager, 'updateLoad', { loadId, changes: { [field]: value } });

    await updateField(limitValue);

    await expect(updateField(excessValue)).rejects.toMatchObject({ code });
    expect((await company.read('loads', loadId))[field]).toEqual(limitValue);
  },
);

test('cancelLoad succeeds again on a retry', async () => {
  const company = await TestCompany.create();
  const load = await company.add('loads');
  await callFunctionAs(company.manager, 'cancelLoad', { loadId: load.id });
  await callFunctionAs(company.manager, 'cancelLoad', { loadId: load.id });
  expect((await company.read('loads', load.id)).status).toBe('cancelled');
});

describe('through the rules', () => {
  test('a load with 2,000 keys is created and edited without a callable', async () => {
    const company = await TestCompany.create();
    const customer = await company.add('customers');
    const workspace = await openWorkspace(company.manager);
    const callFunction = jest.spyOn(workspace, 'call');
    const loadId = randomUUID();
    const invoiceKeys = Array.from({ length: 2_000 }, (_, index) => buildInvoiceKey(index));

    await workspace.write((transaction) => createLoad(transaction, loadId, { invoiceKeys }));
    await saveLoadChanges(workspace, {
      loadId,
      changes: { customerId: customer.id, volumeCount: 5, weightKg: 80, chargeCents: 9_900 },
      sendsToCheck: true,
    });

    expect(await workspace.cache.findRecord('loads', loadId)).toMatchObject({
      status: 'awaitingCheck',
      invoiceKeys,
    });
    expect(callFunction).not.toHaveBeenCalled();
  });

  test('an edit of a billed load reaches its receivable in the cache', async () => {
    const company = await TestCompany.create();
    const load = await company.add('loads');
    const receivable = await company.add('financeEntries', { source: 'load', loadId: load.id });
    await company.add('loadCharges', { id: load.id, receivableId: receivable.id });
    const workspace = await openWorkspace(company.manager);

    await saveLoadChanges(workspace, { loadId: load.id, changes: { chargeCents: 123_400 } });

    expect(await workspace.cache.findRecord('financeEntries', receivable.id)).toMatchObject({
      amountCents: 123_400,
    });
  });
});
