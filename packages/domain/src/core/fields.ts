import * as z from 'zod';

import { hasTaxIdFormat, normalizeIdentifier } from './identifiers';
import { LIMITS } from './limits';
import { LOCALES } from './text';

// A schema's error message is an ErrorCode. Forms and callables translate it like a DomainError.
const REQUIRED = 'common.required';

// An empty picker holds `null`, whatever the type of its schema.
z.config({ customError: (issue) => (issue.input == null ? REQUIRED : undefined) });

/** Number inputs hold `null` while empty and `NaN` while their text is not a number. */
const nonNegativeNumberSchema = z
  .number({ error: (issue) => (issue.input == null ? REQUIRED : 'common.notANumber') })
  .min(0, 'common.negativeNumber');

export const idSchema = z
  .string(REQUIRED)
  .min(1, REQUIRED)
  .regex(/^[\w-]{1,128}$/, 'common.invalidValue');
export const instantSchema = z.iso.datetime();
export const calendarDateSchema = z.iso.date(REQUIRED);

/** One line that may be empty. Absent text is stored as `''`, never as `null`. */
export const shortTextSchema = z.string(REQUIRED).trim().max(LIMITS.nameLength, 'common.nameTooLong');
export const nameSchema = shortTextSchema.min(1, REQUIRED);
export const noteSchema = z.string().trim().max(LIMITS.noteLength, 'common.noteTooLong');
export const requiredNoteSchema = noteSchema.min(1, REQUIRED);

export const localeSchema = z.enum(LOCALES);

export const quantitySchema = nonNegativeNumberSchema.max(LIMITS.quantity, 'common.quantityTooLarge');
export const countSchema = quantitySchema.int('common.notAnInteger');
export const percentSchema = nonNegativeNumberSchema.max(100, 'common.percentTooLarge');
export const dayCountSchema = countSchema.max(LIMITS.dayCount, 'common.tooManyDays');
export const centsSchema = nonNegativeNumberSchema
  .max(LIMITS.amountCents, 'common.amountTooLarge')
  .int('common.tooManyDecimals');
export const positiveCentsSchema = centsSchema.min(1, 'common.notPositive');

export const emailSchema = nameSchema.toLowerCase().pipe(z.email('common.invalidEmail'));
export const optionalEmailSchema = shortTextSchema
  .toLowerCase()
  .refine((text) => text === '' || z.regexes.email.test(text), 'common.invalidEmail');

/** Check digits are not validated here: the form asks for a confirmation instead. */
export const taxIdSchema = nameSchema
  .overwrite(normalizeIdentifier)
  .refine(hasTaxIdFormat, 'common.invalidTaxId');

export const addressSchema = z.object({
  street: shortTextSchema,
  number: shortTextSchema,
  district: shortTextSchema,
  postalCode: shortTextSchema.overwrite(normalizeIdentifier).regex(/^(\d{8})?$/, 'common.invalidPostalCode'),
  /** IBGE municipality code, or `''` when no city is chosen. */
  cityCode: shortTextSchema,
  cityName: shortTextSchema,
  state: shortTextSchema,
});
export type Address = z.infer<typeof addressSchema>;

export const pixKeySchema = z.object({
  kind: z.enum(['cpf', 'cnpj', 'phone', 'email', 'random']),
  value: nameSchema,
});
export type PixKey = z.infer<typeof pixKeySchema>;

/** Fields of every record. Firestore also holds `updatedAt`, which only the sync layer reads. */
export const recordSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  createdAt: instantSchema,
  /** The user who made the last change, or `SYSTEM_USER_ID`. */
  updatedBy: idSchema,
});
export type RecordMetadata = z.infer<typeof recordSchema>;

export const SYSTEM_USER_ID = 'system';

export const EMPTY_ADDRESS: Address = {
  street: '',
  number: '',
  district: '',
  postalCode: '',
  cityCode: '',
  cityName: '',
  state: '',
};
