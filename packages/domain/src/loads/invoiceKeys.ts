import {
  ACCESS_KEY_LENGTH,
  extractAccessKey,
  hasValidAccessKeyCheckDigit,
  isAccessKey,
  LIMITS,
  normalizeIdentifier,
} from '../core';

/** A heading such as `Chave de acesso: `. */
const LABEL_PATTERN = /^[^\d:]*:\s/;

/** Text up to this length is one key, right or wrong, rather than a key and the start of another. */
const MAX_SINGLE_KEY_LENGTH = 65;

export type InvoiceKeyDefect = 'wrongLength' | 'wrongCharacters' | 'wrongCheckDigit';

/** Only `wrongCheckDigit` leaves the key acceptable for issuance. */
export function findInvoiceKeyDefect(key: string): InvoiceKeyDefect | null {
  if (key.length !== ACCESS_KEY_LENGTH) return 'wrongLength';
  if (!isAccessKey(key)) return 'wrongCharacters';
  return hasValidAccessKeyCheckDigit(key) ? null : 'wrongCheckDigit';
}

/**
 * The normalized keys in typed or pasted text, in order and with repeats. Keys may be separated by line breaks,
 * commas, semicolons or spaces, and printed in groups. A malformed key is returned too.
 */
export function parseInvoiceKeys(text: string): string[] {
  const keys: string[] = [];
  for (const fragment of text.split(/[\r\n,;\t]+/).flatMap(splitSegment)) {
    const previousKey = keys.at(-1);
    const isWrappedKey = previousKey !== undefined && isAccessKey(previousKey + fragment);
    keys.push(isWrappedKey ? keys.pop() + fragment : fragment.slice(0, LIMITS.nameLength));
  }
  return keys;
}

function splitSegment(segment: string): string[] {
  const text = segment.replace(LABEL_PATTERN, '').replace(/["']/g, '');
  const identifier = normalizeIdentifier(text);
  if (identifier === '') return [];
  if (identifier.length <= MAX_SINGLE_KEY_LENGTH) return [extractAccessKey(text) ?? identifier];

  const keys: string[] = [];
  for (const word of text.trim().split(/\s+/).flatMap(splitWord)) {
    const previousKey = keys.at(-1);
    const continuesKey = previousKey !== undefined && previousKey.length + word.length <= ACCESS_KEY_LENGTH;
    keys.push(continuesKey ? keys.pop() + word : word);
  }
  return keys;
}

/** Splits keys that were joined without a separator. */
function splitWord(word: string): string[] {
  const identifier = extractAccessKey(word) ?? normalizeIdentifier(word);
  if (identifier.length % ACCESS_KEY_LENGTH !== 0) return [identifier];
  return identifier.match(new RegExp(`.{${ACCESS_KEY_LENGTH}}`, 'g')) ?? [];
}

/** `keys` followed by the keys in `text` that it lacks. */
export function mergeInvoiceKeys(keys: readonly string[], text: string): string[] {
  return [...new Set([...keys, ...parseInvoiceKeys(text)])];
}
