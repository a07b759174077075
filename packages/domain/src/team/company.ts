import { pixKeyInputSchema } from '../finance/pix';
import { companySchema } from './schemas';

/** One zone per UTC offset in Brazil. */
export const BRAZILIAN_TIME_ZONES = [
  'America/Sao_Paulo',
  'America/Manaus',
  'America/Rio_Branco',
  'America/Noronha',
] as const;

export const companyDetailsInputSchema = companySchema
  .pick({
    name: true,
    taxId: true,
    city: true,
    phone: true,
    email: true,
    timeZone: true,
    requireCiot: true,
  })
  .extend({ pixKey: pixKeyInputSchema });

export const companyTermsInputSchema = companySchema.pick({
  quoteValidityDays: true,
  paymentTermsDays: true,
});
