import { type FiscalSettingsFields, toFiscalSettingsFields } from '@eixo/domain';

import { type QueryState, useCompany, useRecord } from '@/shared/session';

/** The company's fiscal settings, which are empty until the first save. */
export function useFiscalSettings(): QueryState<FiscalSettingsFields> {
  const query = useRecord('fiscalSettings', useCompany().id);
  return { ...query, data: query.data === undefined ? undefined : toFiscalSettingsFields(query.data) };
}
