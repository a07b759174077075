import { generatePixPayload } from '@brazilian-utils/brazilian-utils/generate-pix-payload';
import { getPixKeyInfo } from '@brazilian-utils/brazilian-utils/get-pix-key-info';
import { renderSVG } from 'uqr';
import * as z from 'zod';

import { normalizeIdentifier, type PixKey, pixKeySchema } from '../core';
import type { Company } from '../team/schemas';

/** The BR Code requires a city, which a company may have left empty. */
const DEFAULT_MERCHANT_CITY = 'BRASIL';
const MAX_TRANSACTION_ID_LENGTH = 25;
const QR_QUIET_ZONE_MODULES = 4;

/** Eleven digits can be a CPF or a phone number, so `kind` decides which form is parsed. */
function disambiguatePixKey({ kind, value }: PixKey): string {
  if (kind === 'cpf' || kind === 'cnpj') return normalizeIdentifier(value);
  if (kind !== 'phone') return value;
  return `+55${value.replace(/[\s().+-]/g, '').replace(/^0*(55)?(?=\d{11}$)/, '')}`;
}

/** The key in the form that the Pix directory stores, or `null` when `value` is not a key of that `kind`. */
function normalizePixKey(key: PixKey): PixKey | null {
  const info = getPixKeyInfo(disambiguatePixKey(key));
  const expectedType = key.kind === 'random' ? 'evp' : key.kind;
  return info?.type === expectedType ? { kind: key.kind, value: info.value } : null;
}

export const pixKeyInputSchema = pixKeySchema
  .extend({ value: z.string() })
  .refine((key) => normalizePixKey(key) !== null, 'finance.invalidPixKey')
  .overwrite((key) => normalizePixKey(key) ?? key)
  .nullable();

/**
 * The static BR Code that pays `amountCents` to `company`, or `null` when it has no valid key.
 * `reference` appears on the company's bank statement.
 */
export function buildPixPayload(
  { name, city, pixKey }: Pick<Company, 'name' | 'city' | 'pixKey'>,
  amountCents: number | null,
  reference = '',
): string | null {
  if (!pixKey) return null;
  return generatePixPayload({
    key: pixKey.value,
    merchantName: name,
    merchantCity: city.split(',')[0] || DEFAULT_MERCHANT_CITY,
    amount: amountCents === null ? undefined : amountCents / 100,
    txid: reference.replace(/[^a-z\d]/gi, '').slice(0, MAX_TRANSACTION_ID_LENGTH) || undefined,
  });
}

/** Black on white in either theme, since bank apps do not all read an inverted code. */
export function renderPixQrSvg(payload: string): string {
  return renderSVG(payload, { ecc: 'M', border: QR_QUIET_ZONE_MODULES });
}
