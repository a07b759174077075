import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { type ErrorCode, LIMITS } from '../core';
import type { ParsedInvoices } from './invoice';
import { parseInvoiceChunks } from './parseInvoiceXml';

const DECLARATION_BYTE_COUNT = 200;
const DECLARED_ENCODING_PATTERN = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([\w.-]+)/;
const REPLACEMENT_CHARACTER = '\ufffd';

export interface InvoiceFile extends ParsedInvoices {
  fileName: string;
}

/**
 * Reads a picked file. An oversized one is refused before its bytes are loaded.
 * `onProgress` takes the fraction read, and reading waits for it.
 */
export async function readInvoiceFile(
  file: { fileName: string; byteCount: number; readBytes(): Promise<Uint8Array> },
  onProgress?: (fraction: number) => Promise<void>,
): Promise<InvoiceFile> {
  const { fileName } = file;
  const refuseFile = (code: ErrorCode): InvoiceFile => ({
    fileName,
    invoices: [],
    errors: [{ code, params: {} }],
  });
  if (file.byteCount > LIMITS.importedFileBytes) return refuseFile('invoices.tooLarge');
  const text = await file
    .readBytes()
    .then(decodeXml)
    .catch(() => null);
  if (text === null) return refuseFile('invoices.unreadable');

  const steps = parseInvoiceChunks(text);
  let step = steps.next();
  while (!step.done) {
    await onProgress?.(step.value);
    step = steps.next();
  }
  const { invoices, errors } = step.value;
  if (JSON.stringify(invoices).includes(REPLACEMENT_CHARACTER)) return refuseFile('invoices.wrongEncoding');
  return { fileName, invoices, errors };
}

/** Decodes by the byte order mark, or else the declared encoding. Expo's `TextDecoder` reads only UTF-8. */
function decodeXml(bytes: Uint8Array): string {
  const declaration = String.fromCharCode(...bytes.subarray(0, DECLARATION_BYTE_COUNT));
  return legacyHookDecode(bytes, DECLARED_ENCODING_PATTERN.exec(declaration)?.[1] ?? 'utf-8');
}
