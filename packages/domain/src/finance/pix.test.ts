import { getPixPayloadInfo } from '@brazilian-utils/brazilian-utils/get-pix-payload-info';
import fc from 'fast-check';

import { LIMITS } from '../core';
import { buildPixPayload, pixKeyInputSchema } from './pix';

const COMPANY = {
  name: 'TRANSPORTES EXEMPLO',
  city: 'SÃO PAULO, SP',
  pixKey: { kind: 'cnpj', value: '11222333000181' },
} as const;

test('matches the example in the central bank’s manual', () => {
  const pixKey = { kind: 'random', value: '123e4567-e12b-12d1-a456-426655440000' } as const;
  expect(buildPixPayload({ name: 'Fulano de Tal', city: 'BRASILIA', pixKey }, null)).toBe(
    '00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-4266554400005204000053039865802BR5913Fulano de Tal6008BRASILIA62070503***63041D3D',
  );
});

test('states the amount and the reference', () => {
  expect(buildPixPayload(COMPANY, 307_000, 'REC-1')).toBe(
    '00020126360014br.gov.bcb.pix01141122233300018152040000530398654073070.005802BR5919TRANSPORTES EXEMPLO6009SAO PAULO62080504REC163040369',
  );
});

test('keeps the leading zero of a CRC', () => {
  expect(buildPixPayload(COMPANY, 60_000, 'REC105')).toBe(
    '00020126360014br.gov.bcb.pix0114112223330001815204000053039865406600.005802BR5919TRANSPORTES EXEMPLO6009SAO PAULO62100506REC10563040D4B',
  );
});

test('encodes every amount to the cent', () => {
  const property = fc.property(fc.integer({ min: 1, max: LIMITS.amountCents }), (cents) => {
    expect(getPixPayloadInfo(buildPixPayload(COMPANY, cents)).amount).toBe(cents / 100);
  });
  fc.assert(property, { seed: 6, numRuns: 500 });
});

test('a company without a city still has a payload', () => {
  expect(buildPixPayload({ ...COMPANY, city: '' }, 100)).toContain('6006BRASIL');
});

test('a company without a key has no payload', () => {
  expect(buildPixPayload({ ...COMPANY, pixKey: null }, 100)).toBeNull();
});

test.each([
  ['cpf', '519.982.597-65', '51998259765'],
  ['phone', '51998259765', '+5551998259765'],
  ['phone', '+55 (51) 99825-9765', '+5551998259765'],
  ['phone', '(55) 99825-9765', '+5555998259765'],
  ['cnpj', ' 11.222.333/0001-81 ', '11222333000181'],
  ['email', 'Caixa@Example.com ', 'caixa@example.com'],
  ['random', '123E4567-E12B-12D1-A456-426655440000', '123e4567-e12b-12d1-a456-426655440000'],
])('normalizes the %s key %s', (kind, value, expected) => {
  expect(pixKeyInputSchema.parse({ kind, value })).toEqual({ kind, value: expected });
});

test.each([
  ['cpf', '123.456.789-00'],
  ['cnpj', '51998259765'],
  ['phone', '(11) 3333-4444'],
  ['email', 'caixa'],
])('refuses the %s key %s', (kind, value) => {
  expect(pixKeyInputSchema.safeParse({ kind, value }).error.issues).toMatchObject([
    { message: 'finance.invalidPixKey', path: [] },
  ]);
});
