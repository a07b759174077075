import type { RecordTransaction } from '../records';
import { EMPTY_FISCAL_SETTINGS, type FiscalSettingsFields } from './settings';

/** Applies `changes` to the company's settings, which the first save creates. */
export async function updateFiscalSettings(
  transaction: RecordTransaction,
  changes: Partial<FiscalSettingsFields>,
): Promise<void> {
  const { companyId } = transaction.actor;
  const settings = (await transaction.find('fiscalSettings', companyId)) ?? EMPTY_FISCAL_SETTINGS;
  await transaction.upsert('fiscalSettings', companyId, { ...settings, ...changes });
}
