import {
  MAX_CERTIFICATE_BYTES,
  saveFiscalSettingsRequestSchema,
  uploadCertificateRequestSchema,
} from './settings';

// The form and the callable validate with these same fields.
test.each([
  ['transportSeries', 889, 890, 'sefaz.invalidSeries'],
  ['manifestFirstNumber', 1, 0, 'common.notPositive'],
  ['icmsInterstatePct', 100, 100.01, 'common.percentTooLarge'],
  ['simplesCbsPct', 1.3785, 1.37855, 'sefaz.tooManyRateDecimals'],
  ['stateRegistration', '1'.repeat(14), '1'.repeat(15), 'sefaz.invalidStateRegistration'],
  ['policyNumber', '1'.repeat(20), '1'.repeat(21), 'sefaz.policyNumberTooLong'],
  ['endorsementNumber', '1'.repeat(40), '1'.repeat(41), 'sefaz.endorsementNumberTooLong'],
  [
    'technicalContactEmail',
    `${'a'.repeat(50)}@eixo.test`,
    `${'a'.repeat(51)}@eixo.test`,
    'sefaz.emailTooLong',
  ],
])('%s is accepted at its limit and refused past it', (field, limitValue, excessValue, expectedCode) => {
  const findErrorCode = (value: unknown) =>
    saveFiscalSettingsRequestSchema.safeParse({ [field]: value }).error?.issues[0].message;
  expect([findErrorCode(limitValue), findErrorCode(excessValue)]).toEqual([undefined, expectedCode]);
});

test('a certificate file is accepted at its size limit and refused one base64 group past it', () => {
  const isAccepted = (byteCount: number) =>
    uploadCertificateRequestSchema.safeParse({
      fileBase64: Buffer.alloc(byteCount).toString('base64'),
      password: '',
    }).success;
  expect([isAccepted(MAX_CERTIFICATE_BYTES), isAccepted(MAX_CERTIFICATE_BYTES + 3)]).toEqual([true, false]);
});
