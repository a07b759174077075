import * as z from 'zod';

import {
  addressSchema,
  countSchema,
  EMPTY_ADDRESS,
  instantSchema,
  isValidTaxId,
  normalizeIdentifier,
  optionalEmailSchema,
  percentSchema,
  recordSchema,
  shortTextSchema,
} from '../core';
import { fiscalEnvironmentSchema } from '../fiscal/schemas';
import { rntrcSchema } from '../trips/schemas';

/** `simplesRegular` is Simples Nacional with the option to pay IBS and CBS under the regular regime. */
export const TAX_REGIMES = ['normal', 'simples', 'simplesRegular'] as const;
export type TaxRegime = (typeof TAX_REGIMES)[number];
export const MAX_CERTIFICATE_BYTES = 50_000;

const icmsRateSchema = percentSchema.multipleOf(0.01, 'common.tooManyDecimals');
const preciseRateSchema = percentSchema.multipleOf(0.0001, 'sefaz.tooManyRateDecimals');
const seriesSchema = countSchema.max(889, 'sefaz.invalidSeries');
const documentNumberSchema = countSchema.min(1, 'common.notPositive');
const optionalCnpjSchema = shortTextSchema
  .overwrite(normalizeIdentifier)
  .refine((taxId) => taxId === '' || (taxId.length === 14 && isValidTaxId(taxId)), 'sefaz.invalidCnpj');

/** An incomplete set-up saves: `listMissingSettings` reports what a document still needs. */
export const fiscalSettingsInputSchema = z.object({
  environment: fiscalEnvironmentSchema,
  legalName: shortTextSchema,
  stateRegistration: shortTextSchema
    .overwrite(normalizeIdentifier)
    .regex(/^(\d{2,14})?$/, 'sefaz.invalidStateRegistration'),
  rntrc: rntrcSchema,
  address: addressSchema,
  taxRegime: z.enum(TAX_REGIMES),
  /** A rate is `null` until a manager enters it. An ICMS rate of 0 is an exemption. */
  icmsIntrastatePct: icmsRateSchema.nullable(),
  icmsInterstatePct: icmsRateSchema.nullable(),
  /** From the South and Southeast to the other regions and Espírito Santo. */
  icmsReducedInterstatePct: icmsRateSchema.nullable(),
  /** For freight that starts and ends inside a state other than the company's. */
  icmsOtherStateRates: z
    .array(z.object({ state: z.string().length(2, 'common.required'), ratePct: icmsRateSchema }))
    .refine((rates) => new Set(rates.map(({ state }) => state)).size === rates.length, 'sefaz.repeatedState')
    .max(27),
  ibsStatePct: preciseRateSchema.nullable(),
  ibsCityPct: preciseRateSchema.nullable(),
  cbsPct: preciseRateSchema.nullable(),
  /** Each tax's share of the effective Simples Nacional rate, as a percentage of the freight. */
  simplesIbsPct: preciseRateSchema.nullable(),
  simplesCbsPct: preciseRateSchema.nullable(),
  simplesIcmsPct: preciseRateSchema.nullable(),
  transportSeries: seriesSchema,
  transportFirstNumber: documentNumberSchema,
  manifestSeries: seriesSchema,
  manifestFirstNumber: documentNumberSchema,
  insurerName: shortTextSchema,
  insurerTaxId: optionalCnpjSchema,
  policyNumber: shortTextSchema.max(20, 'sefaz.policyNumberTooLong'),
  endorsementNumber: shortTextSchema.max(40, 'sefaz.endorsementNumberTooLong'),
  /** The software's technical contact (`infRespTec`), which some states require. */
  technicalContactName: shortTextSchema,
  technicalContactTaxId: optionalCnpjSchema,
  technicalContactEmail: optionalEmailSchema.max(60, 'sefaz.emailTooLong'),
  technicalContactPhone: shortTextSchema
    .overwrite((phone) => phone.replace(/^\+55|[\s().-]/g, ''))
    .regex(/^(\d{10,11})?$/, 'sefaz.invalidPhone'),
});
export type FiscalSettingsInput = z.infer<typeof fiscalSettingsInputSchema>;

/** Its `id` equals its `companyId`. Read it through `toFiscalSettingsFields`, since it can lack the optional rates. */
export const fiscalSettingsSchema = recordSchema.extend({
  ...fiscalSettingsInputSchema.partial({ simplesIbsPct: true, simplesCbsPct: true, simplesIcmsPct: true })
    .shape,
  /** Public facts of the A1 certificate. Its key is in `fiscalCertificates`, which no client reads. */
  certificate: z
    .object({ holderName: shortTextSchema, taxId: shortTextSchema, expiresAt: instantSchema })
    .nullable(),
});
export type FiscalSettings = z.infer<typeof fiscalSettingsSchema>;
export type FiscalSettingsFields = FiscalSettingsInput & Pick<FiscalSettings, 'certificate'>;

export const EMPTY_FISCAL_SETTINGS: FiscalSettingsFields = {
  environment: 'test',
  legalName: '',
  stateRegistration: '',
  rntrc: '',
  address: EMPTY_ADDRESS,
  taxRegime: 'normal',
  icmsIntrastatePct: null,
  icmsInterstatePct: null,
  icmsReducedInterstatePct: null,
  icmsOtherStateRates: [],
  ibsStatePct: null,
  ibsCityPct: null,
  cbsPct: null,
  simplesIbsPct: null,
  simplesCbsPct: null,
  simplesIcmsPct: null,
  transportSeries: 1,
  transportFirstNumber: 1,
  manifestSeries: 1,
  manifestFirstNumber: 1,
  insurerName: '',
  insurerTaxId: '',
  policyNumber: '',
  endorsementNumber: '',
  technicalContactName: '',
  technicalContactTaxId: '',
  technicalContactEmail: '',
  technicalContactPhone: '',
  certificate: null,
};

/** `settings` is `null` until the first save. */
export function toFiscalSettingsFields(settings: FiscalSettings | null): FiscalSettingsFields {
  return { ...EMPTY_FISCAL_SETTINGS, ...settings };
}

/** Holds only the changed fields. */
export const saveFiscalSettingsRequestSchema = fiscalSettingsInputSchema.partial();

export const uploadCertificateRequestSchema = z.object({
  /** The PKCS #12 file. */
  fileBase64: z
    .base64('sefaz.invalidCertificate')
    .min(1, 'common.required')
    .max(Math.ceil(MAX_CERTIFICATE_BYTES / 3) * 4, 'sefaz.invalidCertificate'),
  password: z.string().max(200, 'common.nameTooLong'),
});
export type UploadCertificateRequest = z.infer<typeof uploadCertificateRequestSchema>;

export type ConnectionTestResult = { status: 'available' } | { status: 'unavailable'; reason: string };
