import { FUNCTIONS_REGION } from '@eixo/domain';
import { type GlobalOptions, setGlobalOptions } from 'firebase-functions/options';

import * as account from './account';
import * as conferences from './conferences';
import type { Dependencies } from './core/dependencies';
import * as finance from './finance';
import * as fiscal from './fiscal';
import * as fiscalSettings from './fiscalSettings';
import * as fleet from './fleet';
import * as loads from './loads';
import * as quotes from './quotes';
import * as records from './records';
import * as team from './team';
import * as trips from './trips';

/** Each area exports one factory per deployed function, under the function's name. */
export const FUNCTION_FACTORIES = {
  ...account,
  ...conferences,
  ...finance,
  ...fiscal,
  ...fiscalSettings,
  ...fleet,
  ...loads,
  ...quotes,
  ...records,
  ...team,
  ...trips,
};

export function createFunctions(
  dependencies: Dependencies,
  options: GlobalOptions = {},
): Record<string, unknown> {
  setGlobalOptions({ region: FUNCTIONS_REGION, ...options });
  return Object.fromEntries(
    Object.entries(FUNCTION_FACTORIES).map(([name, createFunction]) => [name, createFunction(dependencies)]),
  );
}
