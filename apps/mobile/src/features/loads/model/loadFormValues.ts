import {
  EMPTY_LOAD,
  EMPTY_PARTY,
  hasChangedFields,
  LIMITS,
  type Load,
  type LoadCharge,
  type LoadInput,
  loadInputSchema,
  mergeInvoiceKeys,
  partyInputSchema,
} from '@eixo/domain';
import * as z from 'zod';

export const loadFormSchema = loadInputSchema
  .extend({
    sender: partyInputSchema,
    recipient: partyInputSchema,
    /** Keys that were typed but not added to the list yet. They are saved with the rest. */
    keyText: z.string(),
  })
  .refine(
    ({ invoiceKeys, keyText }) => mergeInvoiceKeys(invoiceKeys, keyText).length <= LIMITS.invoiceKeysPerLoad,
    {
      path: ['keyText'],
      error: 'common.tooManyInvoiceKeys',
    },
  );
export type LoadFormValues = z.infer<typeof loadFormSchema>;

export function toLoadFormValues(load: Load | undefined, charge: LoadCharge | null): LoadFormValues {
  const fields = load ?? EMPTY_LOAD;
  return {
    customerId: fields.customerId,
    description: fields.description,
    origin: fields.origin,
    destination: fields.destination,
    volumeCount: fields.volumeCount,
    weightKg: fields.weightKg,
    cargoValueCents: fields.cargoValueCents,
    invoiceKeys: fields.invoiceKeys,
    sender: fields.sender ?? EMPTY_PARTY,
    recipient: fields.recipient ?? EMPTY_PARTY,
    productCode: fields.productCode,
    chargeCents: charge?.amountCents || null,
    keyText: '',
  };
}

export function toLoadInput({
  keyText,
  invoiceKeys,
  sender,
  recipient,
  ...values
}: LoadFormValues): LoadInput {
  return {
    ...values,
    invoiceKeys: mergeInvoiceKeys(invoiceKeys, keyText),
    sender: hasChangedFields(EMPTY_PARTY, sender) ? sender : null,
    recipient: hasChangedFields(EMPTY_PARTY, recipient) ? recipient : null,
  };
}
