import { DomainError, type User } from '@eixo/domain';

import type { Dependencies } from '../../apps/functions/src/core/dependencies';
import { FUNCTION_FACTORIES } from '../../apps/functions/src/createFunctions';
import { createDevDependencies } from '../../dev/functions/src/createDevDependencies';

/**
 * Runs a callable in this process against the emulators, with a token that has `caller`'s company and role.
 * A refusal is thrown as its `DomainError`.
 */
export async function callFunctionAs(
  caller: Partial<User> | null,
  name: keyof typeof FUNCTION_FACTORIES,
  data: object,
  overrides: Partial<Dependencies> = {},
) {
  const callable = FUNCTION_FACTORIES[name]({ ...createDevDependencies(), ...overrides });
  const auth = caller && {
    uid: caller.id,
    token: { email: caller.email, companyId: caller.companyId, role: caller.role },
  };
  try {
    return (await callable.run({ auth, data })).result;
  } catch (error) {
    throw error.details ? new DomainError(error.details.code, error.details.params) : error;
  }
}
