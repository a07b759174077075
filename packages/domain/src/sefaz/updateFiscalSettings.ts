import type { RecordTransaction } from '../records';
import { type FiscalSettingsFields, toFiscalSettingsFields } from './settings';

/** Applies `changes` to the company's settings, which the first save creates. */
export async function updateFiscalSettings(
  transaction: RecordTransaction,
  changes: Partial<FiscalSettingsFields>,
): Promise<void> {
  const { companyId } = transaction.actor;
  const settings = toFiscalSettingsFields(await transaction.find('fiscalSettings', companyId));
  await transaction.upsert('fiscalSettings', companyId, { ...settings, ...changes });
}
