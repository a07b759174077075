import { customerInputSchema } from '../customers';
import { driverInputSchema } from '../trips';
import { createCompanyRequestSchema, signUpSchema } from './account';
import { companyDetailsInputSchema, companyTermsInputSchema } from './company';
import { profileInputSchema } from './members';
import { ratesSchema } from './schemas';

const NAME_LIMIT = ['a'.repeat(200), 'a'.repeat(201), 'common.nameTooLong'];
const DAY_LIMIT = [3_650, 3_651, 'common.tooManyDays'];

const FIELD_LIMITS = [
  ['a password', signUpSchema.shape.password, 'a'.repeat(8), 'a'.repeat(7), 'auth.passwordTooShort'],
  ["a new company's name", createCompanyRequestSchema.shape.companyName, ...NAME_LIMIT],
  ["a company's name", companyDetailsInputSchema.shape.name, ...NAME_LIMIT],
  ["a user's name", profileInputSchema.shape.name, ...NAME_LIMIT],
  ["a customer's name", customerInputSchema.shape.name, ...NAME_LIMIT],
  ["a driver's name", driverInputSchema.shape.name, ...NAME_LIMIT],
  ['quote validity', companyTermsInputSchema.shape.quoteValidityDays, ...DAY_LIMIT],
  ["a company's payment terms", companyTermsInputSchema.shape.paymentTermsDays, ...DAY_LIMIT],
  ["a customer's payment terms", customerInputSchema.shape.paymentTermsDays, ...DAY_LIMIT],
  ['the rate per km', ratesSchema.shape.ratePerKm, 100_000_000, 100_000_001, 'common.quantityTooLarge'],
  ['ad valorem', ratesSchema.shape.adValoremPct, 100, 100.01, 'common.percentTooLarge'],
  ['fees', ratesSchema.shape.feesCents, 100_000_000_000, 100_000_000_001, 'common.amountTooLarge'],
];

describe.each(FIELD_LIMITS)('%s', (_name, schema, valueAtLimit, valuePastLimit, expectedCode) => {
  test('is accepted at its limit', () => {
    expect(schema.parse(valueAtLimit)).toBe(valueAtLimit);
  });

  test('is refused past its limit', () => {
    expect(schema.safeParse(valuePastLimit).error.issues[0].message).toBe(expectedCode);
  });
});
