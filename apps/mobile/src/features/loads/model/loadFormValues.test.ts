import { buildInvoiceKey } from '../../../../../../dev/seed/recordBuilders';
import { loadFormSchema, toLoadFormValues } from './loadFormValues';

const invoiceKeys = Array.from({ length: 1_999 }, (_, index) => buildInvoiceKey(index));

test.each([
  ['2,000 keys', { invoiceKeys, keyText: buildInvoiceKey(5_000) }, undefined],
  [
    '2,001 keys',
    { invoiceKeys, keyText: [5_000, 5_001].map(buildInvoiceKey).join('\n') },
    'common.tooManyInvoiceKeys',
  ],
  ['a charge of R$ 1 billion', { chargeCents: 100_000_000_000 }, undefined],
  ['a charge of one cent more', { chargeCents: 100_000_000_001 }, 'common.amountTooLarge'],
  ['a description of 200 characters', { description: 'a'.repeat(200) }, undefined],
  ['a description of 201 characters', { description: 'a'.repeat(201) }, 'common.nameTooLong'],
])('a form with %s has the expected error', (_title, values, expectedCode) => {
  const { error } = loadFormSchema.safeParse({ ...toLoadFormValues(undefined, null), ...values });
  expect(error?.issues[0].message).toBe(expectedCode);
});
