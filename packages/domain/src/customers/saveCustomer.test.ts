import { MemoryStore } from '../../../../test/support/memoryStore';
import { EMPTY_ADDRESS } from '../core';
import { createCustomer, type CustomerInput, customerInputSchema, updateCustomer } from './saveCustomer';

const INPUT: CustomerInput = {
  name: 'Grãos do Vale',
  taxId: '12345678000195',
  city: 'Uberaba, MG',
  phone: '',
  email: '',
  stateRegistration: '',
  paymentTermsDays: null,
  address: EMPTY_ADDRESS,
};

test('the input is normalized', () => {
  const input = {
    ...INPUT,
    name: ' Grãos do Vale ',
    taxId: '12.345.678/0001-95',
    email: 'Compras@Graos.test',
  };
  expect(customerInputSchema.parse(input)).toEqual({ ...INPUT, email: 'compras@graos.test' });
});

test.each([
  [{ name: ' ' }, 'common.required'],
  [{ taxId: '123' }, 'common.invalidTaxId'],
  [{ email: 'compras' }, 'common.invalidEmail'],
  [{ paymentTermsDays: 1.5 }, 'common.notAnInteger'],
])('the input %j fails with %s', (overrides, code) => {
  expect(customerInputSchema.safeParse({ ...INPUT, ...overrides }).error?.issues[0]?.message).toBe(code);
});

test('an empty address is stored as null', async () => {
  const store = new MemoryStore();
  await store.runTransaction((transaction) => createCustomer(transaction, 'customer', INPUT));
  expect(store.read('customers', 'customer')).toMatchObject({ address: null, archived: false });
});

test('a retried creation stores one customer', async () => {
  const store = new MemoryStore();
  await store.runTransaction((transaction) => createCustomer(transaction, 'customer', INPUT));
  await store.runTransaction((transaction) => createCustomer(transaction, 'customer', INPUT));
  expect(store.list('customers')).toHaveLength(1);
});

test('an edit keeps a colleague’s edit of another field', async () => {
  const store = new MemoryStore();
  const openedCustomer = store.add('customers', { ...INPUT, address: null });
  store.add('customers', { ...openedCustomer, phone: '5555-0100' });
  await store.runTransaction((transaction) =>
    updateCustomer(transaction, openedCustomer, { ...INPUT, city: 'Santos' }),
  );
  expect(store.read('customers', openedCustomer.id)).toMatchObject({ city: 'Santos', phone: '5555-0100' });
});
