import { randomUUID } from 'node:crypto';

import { DomainError, formatInvitationCode } from '@eixo/domain';
import { doc, getDoc } from 'firebase/firestore/lite';

import { adminAuth, adminFirestore } from '../../dev/admin';
import { connectAs, isAllowed } from '../rules/rulesSupport';
import { callFunctionAs } from '../support/callFunctionAs';
import { buildInvitationRequest, createAccount, inviteUser } from '../support/teamSupport';
import { getRelativeDate, TestCompany } from '../support/testCompany';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const WRONG_CODE = '000000000000';

let company: TestCompany;

beforeEach(async () => {
  company = await TestCompany.create();
});

function acceptInvitation(account, code: string, delayMs = 0) {
  const clock = { now: () => new Date(Date.now() + delayMs) };
  return callFunctionAs(account, 'acceptInvitation', { code, userName: 'Ana Souza' }, { clock });
}

describe('sendInvitation', () => {
  test("e-mails the code in the inviter's language", async () => {
    const send = jest.fn();
    const { email, code } = await inviteUser(company, { locale: 'pt-BR' }, { send });

    const [[message]] = send.mock.calls;
    expect(message).toMatchObject({ to: email, subject: 'Convite de Serra Azul Cargas para o Eixo' });
    expect(message.text).toContain('como conferente');
    expect(message.html.markup).toContain(formatInvitationCode(code));
  });

  test("escapes the company's name in the e-mail", async () => {
    const send = jest.fn();
    await inviteUser(await TestCompany.create({ name: 'A <b>&</b> B' }), {}, { send });

    expect(send.mock.calls[0][0].html.markup).not.toContain('<b>');
  });

  test('stores neither the code nor its nonce', async () => {
    const { id, code, nonce } = await inviteUser(company);

    const storedCode = await adminFirestore.doc(`invitationCodes/${id}`).get();
    const storedText = JSON.stringify([await company.read('invitations', id), storedCode.data()]);
    expect(storedText).not.toMatch(new RegExp(`${code}|${nonce}`));
  });

  test('stores the hash where a manager cannot read it', async () => {
    const { id } = await inviteUser(company);

    expect(await isAllowed(getDoc(doc(connectAs(company.manager), 'invitationCodes', id)))).toBe(false);
  });

  test('a retry returns the same code and sends one e-mail', async () => {
    const send = jest.fn();
    const request = buildInvitationRequest();

    const first = await inviteUser(company, request, { send });
    const second = await inviteUser(company, request, { send });

    expect(second.code).toBe(first.code);
    expect(send).toHaveBeenCalledTimes(1);
  });

  test('a mail failure is reported with a code that works', async () => {
    const send = () => Promise.reject(new DomainError('common.mailNotConfigured'));
    const { email, code, mailError } = await inviteUser(company, {}, { send });

    expect(mailError.code).toBe('common.mailNotConfigured');
    await expect(acceptInvitation(await createAccount(email), code)).resolves.toEqual({
      companyId: company.id,
    });
  });

  test("a company's 500th e-mail of a day is sent, and the next is refused", async () => {
    await adminFirestore.doc(`mailQuotas/${company.id}`).set({ date: getRelativeDate(), messageCount: 499 });
    const send = jest.fn();

    const invitations = [await inviteUser(company, {}, { send }), await inviteUser(company, {}, { send })];

    expect(invitations.map(({ mailError }) => mailError)).toEqual([
      null,
      { code: 'common.mailLimitReached', params: { limit: 500 } },
    ]);
    expect(send).toHaveBeenCalledTimes(1);
  });

  test('a resend replaces the code', async () => {
    const { id, email, code: oldCode } = await inviteUser(company);
    const { code } = await inviteUser(company, { id, email });
    const account = await createAccount(email);

    await expect(acceptInvitation(account, oldCode)).rejects.toMatchObject({
      code: 'auth.wrongInvitationCode',
    });
    await expect(acceptInvitation(account, code)).resolves.toEqual({ companyId: company.id });
  });

  test('a second invitation of one address revokes the first', async () => {
    const { id, email } = await inviteUser(company, { role: 'manager' });
    await inviteUser(company, { email, role: 'checker' });

    expect((await company.read('invitations', id)).status).toBe('revoked');
  });

  test("refuses a member's address", async () => {
    await expect(inviteUser(company, { email: company.manager.email.toUpperCase() })).rejects.toMatchObject({
      code: 'team.alreadyInTeam',
    });
  });

  test("refuses another company's invitation id", async () => {
    const { id, email } = await inviteUser(company);

    await expect(inviteUser(await TestCompany.create(), { id, email })).rejects.toMatchObject({
      code: 'common.conflict',
    });
  });
});

describe('acceptInvitation', () => {
  test('creates the user with the invited role and sets the claims', async () => {
    const { email, code } = await inviteUser(company, { role: 'dispatcher' });
    const account = await createAccount(email);

    await acceptInvitation(account, formatInvitationCode(code).toLowerCase());

    expect(await company.read('users', account.id)).toMatchObject({
      companyId: company.id,
      name: 'Ana Souza',
      role: 'dispatcher',
      active: true,
    });
    expect((await adminAuth.getUser(account.id)).customClaims).toEqual({
      companyId: company.id,
      role: 'dispatcher',
    });
  });

  test('a retry succeeds', async () => {
    const { email, code } = await inviteUser(company);
    const account = await createAccount(email);
    await acceptInvitation(account, code);

    await expect(acceptInvitation(account, code)).resolves.toEqual({ companyId: company.id });
  });

  test('refuses a used code', async () => {
    const { email, code } = await inviteUser(company);
    await acceptInvitation(await createAccount(email), code);

    await expect(acceptInvitation({ id: randomUUID(), email }, code)).rejects.toMatchObject({
      code: 'auth.invitationUsed',
    });
  });

  test('accepts a code in the last minute of its 7 days', async () => {
    const { email, code } = await inviteUser(company);

    const result = await acceptInvitation(await createAccount(email), code, 7 * DAY_MS - MINUTE_MS);

    expect(result).toEqual({ companyId: company.id });
  });

  test('refuses a code after 7 days', async () => {
    const { email, code } = await inviteUser(company);

    await expect(acceptInvitation(await createAccount(email), code, 7 * DAY_MS)).rejects.toMatchObject({
      code: 'auth.invitationExpired',
    });
  });

  test('refuses a revoked code', async () => {
    const { id, email, code } = await inviteUser(company);
    await callFunctionAs(company.manager, 'revokeInvitation', { id });

    await expect(acceptInvitation(await createAccount(email), code)).rejects.toMatchObject({
      code: 'auth.invitationRevoked',
    });
  });

  test('refuses an account with another address', async () => {
    const { code } = await inviteUser(company);

    await expect(acceptInvitation(await createAccount(), code)).rejects.toMatchObject({
      code: 'auth.invitationForOtherEmail',
    });
  });

  test('refuses a member of another company', async () => {
    const { manager } = await TestCompany.create();
    const { code } = await inviteUser(company, { email: manager.email });

    await expect(acceptInvitation(manager, code)).rejects.toMatchObject({ code: 'auth.alreadyMember' });
  });

  test('blocks even the right code for 15 minutes after 5 attempts', async () => {
    const { email, code } = await inviteUser(company);
    const account = await createAccount(email);
    for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
      await expect(acceptInvitation(account, WRONG_CODE)).rejects.toMatchObject({
        code: 'auth.wrongInvitationCode',
      });
    }

    await expect(acceptInvitation(account, code)).rejects.toMatchObject({
      code: 'auth.tooManyCodeAttempts',
      params: { minuteCount: 15 },
    });
    await expect(acceptInvitation(account, code, 15 * MINUTE_MS)).resolves.toEqual({ companyId: company.id });
  });
});

test("revokeInvitation refuses another company's invitation", async () => {
  const { id } = await inviteUser(company);
  const { manager } = await TestCompany.create();

  await expect(callFunctionAs(manager, 'revokeInvitation', { id })).rejects.toMatchObject({
    code: 'common.notFound',
  });
});
