import type { TaxDocument } from '../fiscal/schemas';
import { isFiscalAddress, isFiscalName } from './fiscalText';
import { type FiscalSettingName, listFailedChecks } from './missingFields';
import type { FiscalSettingsFields, TaxRegime } from './settings';

type RateGroupName = 'icmsRates' | 'ibsCbsRates' | 'simplesRates';
type RateField = Extract<keyof FiscalSettingsFields, `${string}Pct`>;

const IBS_CBS_RATES: RateField[] = ['ibsStatePct', 'ibsCityPct', 'cbsPct'];

/** The rates that a CT-e needs under each regime. */
const REGIME_RATES: Record<TaxRegime, Record<RateGroupName, RateField[]>> = {
  normal: {
    icmsRates: ['icmsIntrastatePct', 'icmsInterstatePct', 'icmsReducedInterstatePct'],
    ibsCbsRates: IBS_CBS_RATES,
    simplesRates: [],
  },
  simples: { icmsRates: [], ibsCbsRates: [], simplesRates: ['simplesIbsPct', 'simplesCbsPct'] },
  simplesRegular: { icmsRates: [], ibsCbsRates: IBS_CBS_RATES, simplesRates: ['simplesIcmsPct'] },
};

/** The settings that every document of `kind` needs and that are absent, or expired at `now`. */
export function listMissingSettings(
  settings: FiscalSettingsFields,
  kind: TaxDocument['kind'],
  now: Date,
): FiscalSettingName[] {
  const hasRates = (name: RateGroupName): boolean =>
    kind === 'manifest' || REGIME_RATES[settings.taxRegime][name].every((field) => settings[field] !== null);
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
    icmsRates: hasRates('icmsRates'),
    ibsCbsRates: hasRates('ibsCbsRates'),
    simplesRates: hasRates('simplesRates'),
    insurance: kind === 'transport' || !insuranceFields.includes(''),
    technicalContact: contactFields.every((text) => text === '') || contactFields.every(isFiscalName),
  });
}
