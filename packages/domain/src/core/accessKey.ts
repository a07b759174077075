import { normalizeIdentifier } from './identifiers';

export const ACCESS_KEY_LENGTH = 44;

const ACCESS_KEY_PATTERN = /^\d{6}[A-Z\d]{12}\d{26}$/;
const QR_PARAMETER_PATTERN = /[?&](?:chCTe|chMDFe|chNFe|p)=([A-Z\d]{44})(?![A-Z\d])/i;
const XML_ID_PREFIX_PATTERN = /^(?:NFE|CTE|MDFE)/;

/** The modulo-11 check digit of the first 43 characters of an access key. */
export function calculateAccessKeyCheckDigit(keyBody: string): number {
  const weightedSum = [...keyBody]
    .reverse()
    .reduce((sum, character, index) => sum + (character.charCodeAt(0) - 48) * (2 + (index % 8)), 0);
  const remainder = weightedSum % 11;
  return remainder < 2 ? 0 : 11 - remainder;
}

export function hasValidAccessKeyCheckDigit(key: string): boolean {
  return (
    ACCESS_KEY_PATTERN.test(key) && calculateAccessKeyCheckDigit(key.slice(0, -1)) === Number(key.slice(-1))
  );
}

/** Any 44 digits, or a key with a lettered CNPJ and a correct check digit. */
export function isAccessKey(key: string): boolean {
  return /^\d{44}$/.test(key) || hasValidAccessKeyCheckDigit(key);
}

/** The normalized key in typed, pasted or scanned text, or `null` when it holds none. */
export function extractAccessKey(text: string): string | null {
  const candidate = QR_PARAMETER_PATTERN.exec(text)?.[1] ?? text;
  const key = normalizeIdentifier(candidate).replace(XML_ID_PREFIX_PATTERN, '');
  return ACCESS_KEY_PATTERN.test(key) ? key : null;
}

/** The document number that positions 26 to 34 of `key` encode. */
export function getAccessKeyNumber(key: string): number {
  return Number(key.slice(25, 34));
}

/** Groups of four, as printed on the document. */
export function formatAccessKey(key: string): string {
  return key.replace(/(.{4})(?=.)/g, '$1 ');
}

/** `3527 0111 2223 … 0402` */
export function abbreviateAccessKey(key: string): string {
  return key.length > 16 ? `${formatAccessKey(key.slice(0, 12))} … ${key.slice(-4)}` : formatAccessKey(key);
}
