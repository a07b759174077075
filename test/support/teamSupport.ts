import { randomUUID } from 'node:crypto';

import { adminAuth } from '../../dev/admin';
import { callFunctionAs } from './callFunctionAs';
import { TEST_PASSWORD, type TestCompany } from './testCompany';

export const createEmailAddress = () => `${randomUUID()}@eixo.test`;

/** A sign-in that belongs to no company. */
export async function createAccount(email = createEmailAddress()) {
  const { uid } = await adminAuth.createUser({ email, password: TEST_PASSWORD });
  return { id: uid, email };
}

export function buildInvitationRequest(overrides = {}) {
  return {
    id: randomUUID(),
    nonce: randomUUID(),
    email: createEmailAddress(),
    role: 'checker',
    locale: 'en',
    ...overrides,
  };
}

/** Returns the request together with its result, which holds the `code`. */
export async function inviteUser(
  company: TestCompany,
  overrides = {},
  mailTransport = { send: async () => {} },
) {
  const request = buildInvitationRequest(overrides);
  return {
    ...request,
    ...(await callFunctionAs(company.manager, 'sendInvitation', request, { mailTransport })),
  };
}
