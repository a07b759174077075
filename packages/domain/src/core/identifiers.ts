import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';

/** Upper case without spaces or punctuation. */
export function normalizeIdentifier(text: string): string {
  return text.replace(/[\s./\-\u2010-\u2015\u200b\ufeff]/g, '').toUpperCase();
}

/** Whether `text` has the length and characters of a CPF or CNPJ, whatever its check digits. */
export function hasTaxIdFormat(text: string): boolean {
  return /^(\d{11}|[A-Z\d]{12}\d{2})$/.test(normalizeIdentifier(text));
}

export function isValidTaxId(text: string): boolean {
  const taxId = normalizeIdentifier(text);
  if (!hasTaxIdFormat(taxId)) return false;
  return taxId.length === 11 ? isValidCpf(taxId) : isValidCnpj(taxId, { version: 2 });
}

export function formatTaxId(taxId: string): string {
  return taxId.length === 11
    ? taxId.replace(/^(.{3})(.{3})(.{3})(.{2})$/, '$1.$2.$3-$4')
    : taxId.replace(/^(.{2})(.{3})(.{3})(.{4})(.{2})$/, '$1.$2.$3/$4-$5');
}

/** The Mercosul form, in which ABC1234 and ABC1C34 compare equal, or `null` for an invalid plate. */
export function normalizePlate(text: string): string | null {
  const plate = normalizeIdentifier(text);
  if (!/^[A-Z]{3}\d[A-Z\d]\d{2}$/.test(plate)) return null;
  return plate.replace(
    /^(.{4})(\d)/,
    (_, prefix: string, digit: string) => prefix + 'ABCDEFGHIJ'.charAt(Number(digit)),
  );
}
