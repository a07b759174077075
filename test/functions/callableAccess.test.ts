import { randomUUID } from 'node:crypto';

import { FUNCTION_FACTORIES } from '../../apps/functions/src/createFunctions';
import { createDevDependencies } from '../../dev/functions/src/createDevDependencies';
import { callFunctionAs } from '../support/callFunctionAs';
import { TestCompany } from '../support/testCompany';

const ACCOUNT_CALLABLES = ['createCompany', 'refreshClaims', 'acceptInvitation'];

const callableNames = Object.entries(FUNCTION_FACTORIES)
  .filter(([, createFunction]) => createFunction(createDevDependencies()).__endpoint.callableTrigger)
  .map(([name]) => name);

let callers;

beforeAll(async () => {
  const company = await TestCompany.create();
  callers = {
    'a deactivated user': await company.add('users', { active: false }),
    'a token with a former role': {
      ...(await company.add('users', { role: 'dispatcher' })),
      role: 'manager',
    },
    "a token with another company's id": { ...company.manager, companyId: randomUUID() },
    'a user without a company': { id: randomUUID() },
  };
});

test.each(callableNames)('%s refuses a signed-out caller', async (name) => {
  await expect(callFunctionAs(null, name, {})).rejects.toMatchObject({ code: 'unauthenticated' });
});

describe.each(callableNames.filter((name) => !ACCOUNT_CALLABLES.includes(name)))('%s', (name) => {
  test.each([
    'a deactivated user',
    'a token with a former role',
    "a token with another company's id",
    'a user without a company',
  ])('refuses %s', async (callerName) => {
    await expect(callFunctionAs(callers[callerName], name, {})).rejects.toMatchObject({
      code: 'common.permissionDenied',
    });
  });
});
