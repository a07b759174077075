import { randomUUID } from 'node:crypto';

import { COLLECTION_NAMES, PERMISSIONS, ROLES, type User } from '@eixo/domain';
import { collection, deleteDoc, doc, getDoc, getDocs, query, where } from 'firebase/firestore/lite';

import { adminFirestore } from '../../dev/admin';
import { TestCompany } from '../support/testCompany';
import { buildMetadata, CLIENT_CREATES, CLIENT_UPDATES, overrideFields } from './clientWrites';
import { listFunctionCollections } from './listFunctionCollections';
import { commitAs, connectAs, isAllowed } from './rulesSupport';

let company: TestCompany;
let callers: Record<string, User | null>;

beforeAll(async () => {
  company = await TestCompany.create();
  callers = {
    manager: company.manager,
    dispatcher: await company.add('users', { role: 'dispatcher' }),
    checker: await company.add('users', { role: 'checker' }),
    fleet: await company.add('users', { role: 'fleet' }),
    otherCompanyManager: (await TestCompany.create()).manager,
    deactivatedManager: await company.add('users', { active: false }),
    staleManagerToken: { ...(await company.add('users', { role: 'checker' })), role: 'manager' },
    managerTokenWithoutUser: { ...company.manager, id: randomUUID() },
    signedOut: null,
  };
});

async function listAllowedCallers(request: (caller: User | null) => Promise<unknown>): Promise<string[]> {
  const allowedCallers: string[] = [];
  for (const [name, caller] of Object.entries(callers)) {
    if (await isAllowed(request(caller))) allowedCallers.push(name);
  }
  return allowedCallers.sort();
}

/** Each caller gets a write that is still unapplied. A denied write is reused, since it changed nothing. */
function listAllowedWriters(buildWrites): Promise<string[]> {
  let writes;
  return listAllowedCallers(async (caller) => {
    writes ??= await buildWrites(company);
    await commitAs(caller, ...writes);
    writes = undefined;
  });
}

async function addBareDocument(name: string): Promise<string> {
  const id = randomUUID();
  await adminFirestore.doc(`${name}/${id}`).set(buildMetadata(company, id));
  return `${name}/${id}`;
}

const SERVER_ONLY_COLLECTIONS = [
  'fiscalCertificates',
  'invitationAttempts',
  'invitationCodes',
  'mailDeliveries',
  'mailQuotas',
];

const ALL_COLLECTIONS = [...COLLECTION_NAMES, ...SERVER_ONLY_COLLECTIONS];

test('every collection that the functions name is tested here', () => {
  expect(listFunctionCollections().filter((name) => !COLLECTION_NAMES.includes(name))).toEqual(
    SERVER_ONLY_COLLECTIONS,
  );
});

describe.each(ALL_COLLECTIONS)('%s', (name) => {
  const { read, write } = SERVER_ONLY_COLLECTIONS.includes(name)
    ? { read: [], write: [] }
    : PERMISSIONS[name];
  const readers = [...read].sort();
  const writers = [...write].sort();

  test('get is allowed to exactly the reading roles of the company', async () => {
    const path = await addBareDocument(name);
    expect(await listAllowedCallers((caller) => getDoc(doc(connectAs(caller), path)))).toEqual(readers);
  });

  test('list is allowed to exactly the reading roles of the company', async () => {
    const listAs = (caller) =>
      getDocs(query(collection(connectAs(caller), name), where('companyId', '==', company.id)));
    expect(await listAllowedCallers(listAs)).toEqual(readers);
  });

  test('a list without the company filter is denied', async () => {
    expect(await isAllowed(getDocs(collection(connectAs(company.manager), name)))).toBe(false);
  });

  test(`create is allowed to ${name in CLIENT_CREATES ? 'exactly the writing roles' : 'no client'}`, async () => {
    const id = randomUUID();
    const buildWrites =
      CLIENT_CREATES[name] ?? (() => [['set', `${name}/${id}`, buildMetadata(company, id)]]);
    expect(await listAllowedWriters(buildWrites)).toEqual(name in CLIENT_CREATES ? writers : []);
  });

  test(`update is allowed to ${name in CLIENT_UPDATES ? 'exactly the writing roles' : 'no client'}`, async () => {
    const buildWrites =
      CLIENT_UPDATES[name] ?? (async () => [['update', await addBareDocument(name), { name: 'Renamed' }]]);
    expect(await listAllowedWriters(buildWrites)).toEqual(name in CLIENT_UPDATES ? writers : []);
  });

  test('delete is allowed to no client', async () => {
    const path = await addBareDocument(name);
    expect(await listAllowedCallers((caller) => deleteDoc(doc(connectAs(caller), path)))).toEqual([]);
  });
});

const FORGED_METADATA = [
  { plan: 'premium' },
  { companyId: 'other-company' },
  { updatedAt: new Date(0) },
  { deletedAt: '2027-01-01T00:00:00Z' },
];

const SERVER_ONLY_VALUES = [
  ['loads', { status: 'checked' }],
  ['loads', { status: 'delivered' }],
  ['loads', { check: { result: 'ok' } }],
  ['loads', { taxDocument: { id: 'forged', status: 'authorized' } }],
  ['loads', { trip: { id: 'forged' } }],
  ['loads', { number: 99 }],
  ['loadCharges', { receivableId: 'forged' }],
  ['quotes', { status: 'accepted' }],
  ['quotes', { status: 'expired' }],
  ['trips', { status: 'started' }],
  ['trips', { ciotCode: '123456789012' }],
  ['trips', { loadIds: ['forged'] }],
  ['trips', { manifest: { id: 'forged', status: 'authorized' } }],
  ['trips', { settledAt: '2027-01-01T00:00:00Z' }],
  ['financeEntries', { source: 'load' }],
  ['financeEntries', { paidCents: 100_000, status: 'paid' }],
];

describe.each([
  ['create', CLIENT_CREATES],
  ['update', CLIENT_UPDATES],
])('a forged %s', (_operation, builders) => {
  const metadataCases = Object.keys(builders).flatMap((name) =>
    FORGED_METADATA.map((fields) => [name, fields]),
  );

  test.each([...metadataCases, ...SERVER_ONLY_VALUES])(
    'of %s with %j is denied',
    async (name, forgedFields) => {
      const writes = overrideFields(await builders[name](company), name, forgedFields);
      expect(await isAllowed(commitAs(company.manager, ...writes))).toBe(false);
    },
  );
});

describe.each(ROLES)('the own profile of a %s', (role) => {
  const canUpdateProfile = (changes) =>
    isAllowed(commitAs(callers[role], ['update', `users/${callers[role].id}`, changes]));

  test('can be renamed', async () => {
    expect(await canUpdateProfile({ name: 'New Name' })).toBe(true);
  });

  test.each([
    { role: role === 'manager' ? 'checker' : 'manager' },
    { active: false },
    { companyId: 'other-company' },
    { email: 'other@eixo.test' },
    { plan: 'premium' },
  ])('cannot take %j', async (changes) => {
    expect(await canUpdateProfile(changes)).toBe(false);
  });
});
