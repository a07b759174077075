/** The set-up form that holds each value of the fiscal settings. */
export const FISCAL_SETTING_SECTIONS = {
  certificate: 'certificate',
  legalName: 'registration',
  stateRegistration: 'registration',
  rntrc: 'registration',
  address: 'registration',
  icmsRates: 'taxes',
  otherStateIcmsRate: 'taxes',
  ibsCbsRates: 'taxes',
  simplesRates: 'taxes',
  insurance: 'insurance',
  technicalContact: 'contact',
} as const;
export type FiscalSettingName = keyof typeof FISCAL_SETTING_SECTIONS;

export type MissingFieldName =
  | FiscalSettingName
  | 'taxId'
  | 'pixKey'
  | 'customer'
  | 'charge'
  | 'description'
  | 'weight'
  | 'cargoValue'
  | 'invoiceKeys'
  | 'productCode'
  | `${'sender' | 'recipient'}${'' | 'Address' | 'PostalCode' | 'StateRegistration'}`
  | 'transportDocument'
  | 'loads'
  | 'driver'
  | 'driverTaxId'
  | 'trailer'
  | 'aggregate'
  | 'agreedFreight'
  | 'ciot'
  | 'crossedStates'
  | 'tare'
  | 'capacity';

/** A value that a tax document needs. The app shows the translation at `sefaz.missingFields.<field>`. */
export interface MissingField {
  field: MissingFieldName;
  /** The record whose form has the field. */
  collection:
    'fiscalSettings' | 'companies' | 'customers' | 'loads' | 'trips' | 'vehicles' | 'drivers' | 'aggregates';
  id: string;
  /** The record as users see it, such as a name or a plate. */
  recordName: string;
}

/** The names in `checks` whose value is `false`. */
export function listFailedChecks<Name extends MissingFieldName>(
  checks: Partial<Record<Name, boolean>>,
): Name[] {
  return (Object.keys(checks) as Name[]).filter((name) => !checks[name]);
}
