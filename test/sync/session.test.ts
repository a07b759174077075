import { disableNetwork } from 'firebase/firestore';
import { doc, getDoc } from 'firebase/firestore/lite';

import { sendPasswordReset, signIn, signOut } from '@/features/auth/api/account';
import { CacheDatabase } from '@/shared/database';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/environment';
import { callFunctionAs } from '../support/callFunctionAs';
import { createEmailAddress } from '../support/teamSupport';
import { TEST_PASSWORD, TestCompany } from '../support/testCompany';
import { createTestPhone, signInOnPhone, startSession, waitForWorkspace } from '../support/testPhone';
import { waitUntil } from '../support/waitUntil';

afterEach(() => jest.restoreAllMocks());

/** A phone on which a user with `role` has synced a company with one customer and one load. */
async function openSession(role) {
  const company = await TestCompany.create();
  const user = await company.addUser(role);
  const customer = await company.add('customers');
  await company.add('loads');
  const phone = createTestPhone();
  await signInOnPhone(phone, user);
  const session = startSession(phone);
  await waitForWorkspace(session);

  return {
    company,
    user,
    customer,
    phone,
    session,
    updateUser: (changes) => callFunctionAs(company.manager, 'updateMember', { userId: user.id, changes }),
    waitForStatus: (status) => waitUntil(() => session.state.getState().status === status),
    waitForErasure: () => waitUntil(async () => (await phone.storage.getItem('eixo.cachedUser')) === null),
    listCachedCustomers: () => new CacheDatabase(phone, user.id).listRecords('customers'),
  };
}

test('a role change rebuilds the cache of an open phone with what the new role reads', async () => {
  const { session, updateUser } = await openSession('dispatcher');

  await updateUser({ role: 'checker' });

  await waitUntil(() => session.state.getState().user?.role === 'checker');
  const { cache } = await waitForWorkspace(session);
  expect(await cache.listRecords('customers')).toEqual([]);
  expect(await cache.listRecords('loads')).toHaveLength(1);
});

test('a role change completes after the storage has failed once', async () => {
  const { session, updateUser } = await openSession('dispatcher');
  jest.spyOn(CacheDatabase.prototype, 'erase').mockRejectedValueOnce(new Error('database or disk is full'));

  await updateUser({ role: 'checker' });

  await waitUntil(() => session.state.getState().user?.role === 'checker');
  const { cache } = await waitForWorkspace(session);
  expect(await cache.listRecords('customers')).toEqual([]);
});

test('the rules refuse the token from before a role change', async () => {
  const { session, phone, customer, updateUser } = await openSession('dispatcher');
  await session.stop();

  await updateUser({ role: 'manager' });

  await expect(getDoc(doc(phone.firebase.firestore, 'customers', customer.id))).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test("deactivation erases an open phone's cached records and photos", async () => {
  const { phone, user, updateUser, waitForErasure, listCachedCustomers } = await openSession('dispatcher');
  const cachedPhotos = phone.openPhotoDirectory(user.id, 'cache');
  await cachedPhotos.write('photo', 'AAAA');

  await updateUser({ active: false });

  await waitForErasure();
  expect(await listCachedCustomers()).toEqual([]);
  expect(await cachedPhotos.listIds()).toEqual([]);
});

test('reactivation reopens the workspace without a new sign-in', async () => {
  const { session, updateUser, waitForStatus } = await openSession('dispatcher');
  await updateUser({ active: false });
  await waitForStatus('deactivated');

  await updateUser({ active: true });

  const { cache } = await waitForWorkspace(session);
  expect(await cache.listRecords('customers')).toHaveLength(1);
});

test("a confirmed deletion erases the phone's cache and ends its sign-in", async () => {
  const { company, user, phone, waitForErasure, listCachedCustomers } = await openSession('dispatcher');
  await callFunctionAs(user, 'requestDeletion', {});

  await callFunctionAs(company.manager, 'confirmDeletion', { userId: user.id });

  await waitForErasure();
  expect(await listCachedCustomers()).toEqual([]);
  await expect(signIn(phone, { email: user.email, password: TEST_PASSWORD })).rejects.toMatchObject({
    code: 'auth.wrongCredentials',
  });
});

test('a cold start without a network opens the cached data', async () => {
  const { session, phone, customer } = await openSession('dispatcher');
  await session.stop();
  phone.connectivity.setOnline(false);
  await disableNetwork(phone.firebase.liveFirestore);

  const { cache } = await waitForWorkspace(startSession(phone));

  expect(await cache.listRecords('customers')).toEqual([customer]);
});

test("the next user of a phone finds none of the previous user's data", async () => {
  const { session, phone, waitForStatus, listCachedCustomers } = await openSession('manager');
  const otherCompany = await TestCompany.create();
  const otherCustomer = await otherCompany.add('customers');

  await signOut(phone);
  await waitForStatus('signedOut');
  await signInOnPhone(phone, otherCompany.manager);

  const { cache } = await waitForWorkspace(session);
  expect(await cache.listRecords('customers')).toEqual([otherCustomer]);
  expect(await listCachedCustomers()).toEqual([]);
});

test('a password reset issues a link for the address', async () => {
  const { manager } = await TestCompany.create();

  await sendPasswordReset(createTestPhone(), manager.email, 'pt-BR');

  const response = await fetch(
    `http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email: manager.email, requestType: 'PASSWORD_RESET' }),
  );
});

test('a password reset does not reveal that an address has no account', async () => {
  await expect(sendPasswordReset(createTestPhone(), createEmailAddress(), 'en')).resolves.toBeUndefined();
});
