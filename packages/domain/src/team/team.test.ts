import { buildRecord } from '../../../../dev/seed/recordBuilders';
import { MemoryStore } from '../../../../test/support/memoryStore';
import { EMPTY_ADDRESS } from '../core';
import { listActivityChanges } from './activity';
import { anonymizeRecord } from './anonymization';
import { acceptInvitationRequestSchema, isInvitationExpired } from './invitations';
import { canEraseMember, isLastManager } from './members';

describe('invitation codes', () => {
  test.each(['7K2M-Q9X0-4TR1', ' 7k2m q9x0 4tr1 ', '7K2M-Q9XO-4TRl'])('"%s" is normalized', (code) => {
    expect(acceptInvitationRequestSchema.parse({ userName: 'Ana', code }).code).toBe('7K2MQ9X04TR1');
  });

  test('a short code is refused', () => {
    const { error } = acceptInvitationRequestSchema.safeParse({ userName: 'Ana', code: '7K2M-Q9X0' });
    expect(error.issues[0].message).toBe('auth.malformedInvitationCode');
  });

  test('an invitation expires at the instant of expiresAt', () => {
    const invitation = { expiresAt: '2027-01-18T12:00:00.000Z' };
    expect(isInvitationExpired(invitation, new Date('2027-01-18T11:59:59.999Z'))).toBe(false);
    expect(isInvitationExpired(invitation, new Date(invitation.expiresAt))).toBe(true);
  });
});

describe('the last manager', () => {
  const manager = { id: 'manager', role: 'manager', active: true } as const;
  const checker = { id: 'checker', role: 'checker', active: true } as const;

  test('is not replaced by a deactivated manager', () => {
    expect(isLastManager(manager, [manager, { ...manager, id: 'other', active: false }])).toBe(true);
  });

  test('cannot be erased while a colleague is active', () => {
    expect(canEraseMember(manager, [manager, checker])).toBe(false);
  });

  test('can be erased as the only active user', () => {
    expect(canEraseMember(manager, [manager, { ...checker, active: false }])).toBe(true);
  });
});

describe('listActivityChanges', () => {
  const entry = buildRecord('financeEntries', 'company', { amountCents: 100_000 });

  test("lists a new record's status and its amounts above zero", () => {
    expect(listActivityChanges('financeEntries', null, entry)).toEqual([
      { field: 'status', before: null, after: 'open' },
      { field: 'amountCents', before: null, after: 100_000 },
    ]);
  });

  test('lists an amount that returns to zero', () => {
    expect(listActivityChanges('financeEntries', { ...entry, paidCents: 400 }, entry)).toEqual([
      { field: 'paidCents', before: 400, after: 0 },
    ]);
  });

  test('ignores other fields', () => {
    expect(listActivityChanges('financeEntries', entry, { ...entry, description: 'Edited' })).toEqual([]);
  });
});

describe('anonymizeRecord', () => {
  test("erases a customer's contact details and keeps its name and tax id", async () => {
    const store = new MemoryStore();
    const address = { ...EMPTY_ADDRESS, street: 'Rua A' };
    const { id, name, taxId } = store.add('customers', {
      archived: true,
      phone: '5555',
      email: 'a@b.test',
      address,
    });

    await store.runTransaction((transaction) => anonymizeRecord(transaction, 'customers', id));

    expect(store.read('customers', id)).toMatchObject({ name, taxId, phone: '', email: '', address: null });
  });

  test("erases an aggregate's phone and bank details", async () => {
    const store = new MemoryStore();
    const { id } = store.add('aggregates', { archived: true, phone: '5555' });
    store.add('aggregateBankAccounts', { id, pixKey: { kind: 'cpf', value: '12345678909' } });

    await store.runTransaction((transaction) => anonymizeRecord(transaction, 'aggregates', id));

    expect(store.read('aggregates', id).phone).toBe('');
    expect(store.read('aggregateBankAccounts', id)).toMatchObject({ bankInfo: '', pixKey: null });
  });

  test("erases a driver's phone and keeps the name and tax id", async () => {
    const store = new MemoryStore();
    const { id, name, taxId } = store.add('drivers', { archived: true, phone: '5555' });

    await store.runTransaction((transaction) => anonymizeRecord(transaction, 'drivers', id));

    expect(store.read('drivers', id)).toMatchObject({ name, taxId, phone: '' });
  });

  test('refuses a record that is not archived', async () => {
    const store = new MemoryStore();
    const { id } = store.add('customers');

    await expect(
      store.runTransaction((transaction) => anonymizeRecord(transaction, 'customers', id)),
    ).rejects.toMatchObject({ code: 'team.notArchived' });
  });
});
