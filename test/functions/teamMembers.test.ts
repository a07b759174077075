import { FUNCTION_FACTORIES } from '../../apps/functions/src/createFunctions';
import { adminAuth, adminFirestore } from '../../dev/admin';
import { createDevDependencies } from '../../dev/functions/src/createDevDependencies';
import { callFunctionAs } from '../support/callFunctionAs';
import { createAccount, inviteUser } from '../support/teamSupport';
import { TestCompany } from '../support/testCompany';

let company: TestCompany;

beforeEach(async () => {
  company = await TestCompany.create();
});

const updateMember = (caller, { id }, changes) =>
  callFunctionAs(caller, 'updateMember', { userId: id, changes });
const confirmDeletion = (caller, { id }) => callFunctionAs(caller, 'confirmDeletion', { userId: id });
const requestDeletion = (caller) => callFunctionAs(caller, 'requestDeletion', {});
const getClaims = async ({ id }) => (await adminAuth.getUser(id)).customClaims ?? {};

test.each(['dispatcher', 'checker', 'fleet'] as const)(
  'a %s cannot call the team management functions',
  async (role) => {
    const user = await company.add('users', { role });
    for (const name of ['sendInvitation', 'revokeInvitation', 'updateMember', 'confirmDeletion'] as const) {
      await expect(callFunctionAs(user, name, {})).rejects.toMatchObject({ code: 'common.permissionDenied' });
    }
  },
);

describe('createCompany', () => {
  const request = { companyName: 'Transportes Ipê', taxId: '11.222.333/0001-81', userName: 'Ana Souza' };

  test('makes the caller the manager of a company with default settings', async () => {
    const account = await createAccount();

    const { companyId } = await callFunctionAs(account, 'createCompany', request);

    expect(await getClaims(account)).toEqual({ companyId, role: 'manager' });
    expect(await company.read('companies', companyId)).toMatchObject({
      taxId: '11222333000181',
      timeZone: 'America/Sao_Paulo',
      requireCiot: false,
    });
  });

  test('a retry returns the first company', async () => {
    const account = await createAccount();
    const firstResult = await callFunctionAs(account, 'createCompany', request);

    expect(await callFunctionAs(account, 'createCompany', request)).toEqual(firstResult);
  });

  test('takes a name of 200 characters and refuses one of 201', async () => {
    const account = await createAccount();
    const createCompany = (nameLength) =>
      callFunctionAs(account, 'createCompany', { ...request, companyName: 'a'.repeat(nameLength) });

    await expect(createCompany(201)).rejects.toMatchObject({ code: 'common.nameTooLong' });
    await expect(createCompany(200)).resolves.toHaveProperty('companyId');
  });

  test('refuses a second company', async () => {
    await expect(
      callFunctionAs(company.manager, 'createCompany', { ...request, taxId: '12345678000195' }),
    ).rejects.toMatchObject({ code: 'auth.alreadyMember' });
  });

  test("does not restore a deactivated user's claims", async () => {
    const checker = await company.addUser('checker', { active: false });

    await callFunctionAs(checker, 'createCompany', request);

    expect(await getClaims(checker)).toEqual({});
  });
});

describe('updateMember', () => {
  test('a role change updates the claims and invalidates the old token', async () => {
    const user = await company.addUser('dispatcher');

    await updateMember(company.manager, user, { role: 'checker' });

    expect(await getClaims(user)).toEqual({ companyId: company.id, role: 'checker' });
    await expect(requestDeletion(user)).rejects.toMatchObject({ code: 'common.permissionDenied' });
  });

  test('deactivation clears the claims', async () => {
    const user = await company.addUser('fleet');

    await updateMember(company.manager, user, { active: false });

    expect(await getClaims(user)).toEqual({});
  });

  test.each([{ role: 'checker' }, { active: false }])('refuses %o for the last manager', async (changes) => {
    await expect(updateMember(company.manager, company.manager, changes)).rejects.toMatchObject({
      code: 'team.lastManager',
    });
  });

  test.each(['each other', 'themselves'])(
    'two managers who demote %s at once leave one manager',
    async (target) => {
      const managers = [company.manager, await company.addUser('manager')];
      const targets = target === 'themselves' ? managers : [...managers].reverse();

      await Promise.allSettled(
        managers.map((manager, index) => updateMember(manager, targets[index], { role: 'checker' })),
      );

      expect((await company.list('users')).map(({ role }) => role).sort()).toEqual(['checker', 'manager']);
    },
  );

  test("refuses another company's user", async () => {
    const { manager } = await TestCompany.create();

    await expect(updateMember(company.manager, manager, { active: false })).rejects.toMatchObject({
      code: 'common.notFound',
    });
  });
});

describe('data deletion', () => {
  async function eraseUser(user) {
    await requestDeletion(user);
    await confirmDeletion(company.manager, user);
  }

  test('a request is recorded once and changes nothing else', async () => {
    const checker = await company.addUser('checker');
    await requestDeletion(checker);
    const [firstRequest] = await company.list('deletionRequests');

    await requestDeletion(checker);

    expect(await company.list('deletionRequests')).toEqual([
      { ...firstRequest, userId: checker.id, status: 'received' },
    ]);
    expect((await company.read('users', checker.id)).active).toBe(true);
  });

  test('confirmation disables the account and erases its address', async () => {
    const checker = await company.addUser('checker');

    await eraseUser(checker);

    expect(await adminAuth.getUser(checker.id)).toMatchObject({
      disabled: true,
      email: `${checker.id}@erased.invalid`,
    });
    expect((await company.read('deletionRequests', checker.id)).status).toBe('done');
  });

  test('confirmation leaves no copy of the name or address, and keeps the conference', async () => {
    const { email, code } = await inviteUser(company);
    const account = await createAccount(email);
    await callFunctionAs(account, 'acceptInvitation', { code, userName: 'Ana Souza' });
    const conference = await company.add('conferences', { checkerId: account.id, checkerName: 'Ana Souza' });

    const userReference = adminFirestore.doc(`users/${account.id}`);
    const before = await userReference.get();

    await eraseUser(await company.read('users', account.id));
    const event = { id: 'erasure', data: { before, after: await userReference.get() } };
    await FUNCTION_FACTORIES.copyUserName(createDevDependencies()).run(event);

    expect((await company.read('conferences', conference.id)).checkerName).toBe('');
    const records = await Promise.all(
      (['users', 'invitations', 'conferences', 'deletionRequests'] as const).map((name) =>
        company.list(name),
      ),
    );
    expect(JSON.stringify(records)).not.toMatch(new RegExp(`Ana Souza|${email}`));
  });

  test('a repeated confirmation succeeds', async () => {
    const checker = await company.addUser('checker');
    await eraseUser(checker);

    await expect(confirmDeletion(company.manager, checker)).resolves.toBeUndefined();
  });

  test('an erased user cannot be reactivated', async () => {
    const checker = await company.addUser('checker');
    await eraseUser(checker);

    await expect(updateMember(company.manager, checker, { active: true })).rejects.toMatchObject({
      code: 'team.userErased',
    });
  });

  test('a withdrawn request cannot be confirmed', async () => {
    const checker = await company.addUser('checker');
    await requestDeletion(checker);
    await callFunctionAs(checker, 'withdrawDeletion', {});

    await expect(confirmDeletion(company.manager, checker)).rejects.toMatchObject({
      code: 'team.deletionNotRequested',
    });
  });

  test('a deactivated user is erased without a request', async () => {
    const checker = await company.addUser('checker', { active: false });

    await confirmDeletion(company.manager, checker);

    expect(await company.read('users', checker.id)).toMatchObject({ name: '', email: '' });
  });

  test('the last manager of a team cannot be erased', async () => {
    await company.addUser('checker');

    await expect(eraseUser(company.manager)).rejects.toMatchObject({ code: 'team.lastManager' });
  });

  test("a sole user's own confirmation revokes the pending invitations", async () => {
    const { id } = await inviteUser(company);

    await eraseUser(company.manager);

    expect((await company.read('invitations', id)).status).toBe('revoked');
  });

  test("the founder's address is erased from the company", async () => {
    const account = await createAccount();
    const { companyId } = await callFunctionAs(account, 'createCompany', {
      companyName: 'Ipê',
      taxId: '11222333000181',
      userName: 'Ana',
    });
    const founder = await company.read('users', account.id);
    await requestDeletion(founder);

    await confirmDeletion(founder, founder);

    expect((await company.read('companies', companyId)).email).toBe('');
  });

  test("another company's manager cannot confirm a request", async () => {
    const checker = await company.addUser('checker');
    await requestDeletion(checker);

    await expect(confirmDeletion((await TestCompany.create()).manager, checker)).rejects.toMatchObject({
      code: 'common.notFound',
    });
  });
});
