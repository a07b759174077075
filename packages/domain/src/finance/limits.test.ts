import { LIMITS } from '../core';
import { collectionNoteInputSchema, sendReminderRequestSchema } from './collection';
import { createPaymentInputSchema, writeOffInputSchema } from './payments';
import { MAX_ENTRIES_PER_REQUEST } from './schemas';
import { MAX_DEDUCTION_COUNT, settlementInputSchema } from './settlement';

const TODAY = '2027-01-11';

const parseDeductions = (length: number) =>
  settlementInputSchema.shape.deductions.safeParse(
    Array.from({ length }, () => ({ description: 'Diesel', amountCents: 1 })),
  );
const parseEntryIds = (length: number) =>
  sendReminderRequestSchema.shape.entryIds.safeParse(Array.from({ length }, (_, index) => `entry${index}`));
const parsePayment = (amountCents: number, noteLength: number) =>
  createPaymentInputSchema(TODAY).safeParse({
    amountCents,
    paymentDate: TODAY,
    note: 'a'.repeat(noteLength),
  });

test.each([
  ['deductions', MAX_DEDUCTION_COUNT, 'finance.tooManyDeductions', parseDeductions],
  ['entries in a request', MAX_ENTRIES_PER_REQUEST, 'finance.tooManyEntries', parseEntryIds],
  ['cents in a payment', LIMITS.amountCents, 'common.amountTooLarge', (cents) => parsePayment(cents, 0)],
  [
    'characters in a payment note',
    LIMITS.noteLength,
    'common.noteTooLong',
    (length) => parsePayment(1, length),
  ],
  [
    'characters in a collection note',
    LIMITS.noteLength,
    'common.noteTooLong',
    (length) => collectionNoteInputSchema.safeParse({ text: 'a'.repeat(length) }),
  ],
  [
    'characters in a write-off reason',
    LIMITS.noteLength,
    'common.noteTooLong',
    (length) => writeOffInputSchema.safeParse({ reason: 'a'.repeat(length) }),
  ],
])('the limit on %s is %d', (_name, limit, errorCode, parse) => {
  expect(parse(limit).success).toBe(true);
  expect(parse(limit + 1).error.issues).toMatchObject([{ message: errorCode }]);
});
