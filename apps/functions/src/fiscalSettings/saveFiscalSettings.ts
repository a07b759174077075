import { getMunicipalityByCode } from '@brazilian-utils/brazilian-utils/get-municipality-by-code';
import {
  DomainError,
  PERMISSIONS,
  saveFiscalSettingsRequestSchema,
  updateFiscalSettings,
} from '@eixo/domain';

import { defineMemberCallable } from '../core/callable';

export const saveFiscalSettings = defineMemberCallable(
  { roles: PERMISSIONS.fiscalSettings.write, requestSchema: saveFiscalSettingsRequestSchema },
  async ({ runTransaction }, changes) => {
    const { address } = changes;
    // The state selects the authority, so it must be that of an IBGE municipality.
    if (address && address.state !== (getMunicipalityByCode(address.cityCode)?.stateCode ?? ''))
      throw new DomainError('common.invalidValue', { field: 'address.cityCode' });
    await runTransaction((transaction) => updateFiscalSettings(transaction, changes));
  },
);
