import { buildInvoiceKey, buildRecord } from '../../../../dev/seed/recordBuilders';
import { calculateAccessKeyCheckDigit } from '../core';
import { listIssuanceProblems, listManifestProblems } from './issuance';
import { cancellationInputSchema } from './requests';

const VALID_KEY = buildInvoiceKey(1);
const LETTERED_KEY_BODY = '35270112ABC34501DE3555001000000123110203040';

function listProblems(overrides: object) {
  const problems = listIssuanceProblems(buildRecord('loads', 'company', overrides));
  return problems.map(({ code, params }) => ({ code, ...params }));
}

test.each([
  [{ customerId: null }, 'fiscal.customerMissing'],
  [{ weightKg: null }, 'fiscal.weightMissing'],
  [{ weightKg: 0 }, 'fiscal.weightMissing'],
  [{ cargoValueCents: 0 }, 'fiscal.cargoValueMissing'],
  [{ invoiceKeys: [] }, 'fiscal.invoiceKeyMissing'],
  [{ status: 'cancelled' }, 'fiscal.loadCancelled'],
])('a load with %j has the problem %s', (overrides, code) => {
  expect(listProblems(overrides)).toEqual([{ code }]);
});

test('each key of the wrong length is reported with its position and length', () => {
  expect(listProblems({ invoiceKeys: [VALID_KEY.slice(1), VALID_KEY, `${VALID_KEY}0`] })).toEqual([
    { code: 'fiscal.invoiceKeyLength', position: 1, length: 43 },
    { code: 'fiscal.invoiceKeyLength', position: 3, length: 45 },
  ]);
});

test('any 44 digits meet the rule, whatever their check digit', () => {
  expect(listProblems({ invoiceKeys: ['1'.repeat(44)] })).toEqual([]);
});

test('a key with a lettered CNPJ meets the rule only with the right check digit', () => {
  const checkDigit = calculateAccessKeyCheckDigit(LETTERED_KEY_BODY);
  const invoiceKeys = [checkDigit, (checkDigit + 1) % 10].map((digit) => LETTERED_KEY_BODY + digit);

  expect(listProblems({ invoiceKeys })).toEqual([{ code: 'fiscal.invoiceKeyInvalid', position: 2 }]);
});

test.each([
  [{ status: 'planned', vehicleId: null, loadIds: [] }, ['fiscal.vehicleMissing', 'fiscal.loadsMissing']],
  [{ status: 'started', vehicleId: 'vehicle', loadIds: ['load'] }, []],
  [{ status: 'delivered', vehicleId: 'vehicle', loadIds: ['load'] }, ['fiscal.tripEnded']],
])('a trip with %j has the manifest problems %j', (trip, codes) => {
  expect(listManifestProblems(trip).map(({ code }) => code)).toEqual(codes);
});

test('a cancellation reason becomes one line before its length is checked', () => {
  expect(cancellationInputSchema.parse({ reason: ' Cliente desistiu\n do frete ' })).toEqual({
    reason: 'Cliente desistiu do frete',
  });
  expect(cancellationInputSchema.safeParse({ reason: `Erro${' '.repeat(20)}meu` }).success).toBe(false);
});

test.each([
  ['14 letters', 'a'.repeat(14), 'fiscal.reasonTooShort'],
  ['15 letters', 'a'.repeat(15), undefined],
  ['255 letters', 'a'.repeat(255), undefined],
  ['256 letters', 'a'.repeat(256), 'fiscal.reasonTooLong'],
  ['14 letters and emoji', `${'a'.repeat(14)} 🚚🚚`, 'fiscal.reasonTooShort'],
])('a cancellation reason of %s has the expected error', (_title, reason, expectedCode) => {
  expect(cancellationInputSchema.safeParse({ reason }).error?.issues[0].message).toBe(expectedCode);
});
