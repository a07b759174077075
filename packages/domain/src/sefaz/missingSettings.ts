import type { TaxDocument } from '../fiscal/schemas';
import { isFiscalAddress, isFiscalName } from './fiscalText';
import { type FiscalSettingName, listFailedChecks } from './missingFields';
import type { FiscalSettingsFields } from './settings';

/** The settings that every document of `kind` needs and that are absent, or expired at `now`. */
export function listMissingSettings(
  settings: FiscalSettingsFields,
  kind: TaxDocument['kind'],
  now: Date,
): FiscalSettingName[] {
  const needsRates = kind === 'transport' && settings.taxRegime === 'normal';
  const icmsRates = [
    settings.icmsIntrastatePct,
    settings.icmsInterstatePct,
    settings.icmsReducedInterstatePct,
  ];
  const insuranceFields = [
    settings.insurerName,
    settings.insurerTaxId,
    settings.policyNumber,
    settings.endorsementNumber,
  ];
  const contactFields = [
    settings.technicalContactName,
    settings.technicalContactTaxId,
    settings.technicalContactEmail,
    settings.technicalContactPhone,
  ];
  return listFailedChecks<FiscalSettingName>({
    certificate: settings.certificate !== null && new Date(settings.certificate.expiresAt) > now,
    legalName: isFiscalName(settings.legalName),
    stateRegistration: settings.stateRegistration !== '',
    rntrc: settings.rntrc !== '',
    address: isFiscalAddress(settings.address),
    icmsRates: !needsRates || !icmsRates.includes(null),
    ibsCbsRates: !needsRates || ![settings.ibsStatePct, settings.ibsCityPct, settings.cbsPct].includes(null),
    insurance: kind === 'transport' || !insuranceFields.includes(''),
    technicalContact: contactFields.every((text) => text === '') || contactFields.every(isFiscalName),
  });
}
