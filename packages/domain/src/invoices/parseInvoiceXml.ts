import { DomainError, type ErrorCode } from '../core';
import type { Invoice, InvoiceError, ParsedInvoices } from './invoice';
import { readInvoice } from './readInvoice';
import { createXmlParser, findChild, getText, type XmlNode } from './xmlNodes';

const AUTHORIZED_STATUS_CODES = ['100', '150'];

/** A few invoices. */
export const CHUNK_LENGTH = 16_000;

/** The element that identifies each document that users mistake for an invoice. */
const OTHER_DOCUMENTS: [elementName: string, code: ErrorCode][] = [
  ['infCte', 'invoices.transportDocument'],
  ['infMDFe', 'invoices.manifest'],
  ['infCFe', 'invoices.consumerReceipt'],
  ['infEvento', 'invoices.event'],
  ['resNFe', 'invoices.summary'],
];

/** Reads an NF-e, with or without its protocol, or a batch of them. It never throws for bad input. */
export function parseInvoiceXml(text: string): ParsedInvoices {
  const steps = parseInvoiceChunks(text);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Like `parseInvoiceXml`, but yields the fraction read before each chunk of `text`, so that the caller can pause. */
export function* parseInvoiceChunks(text: string): Generator<number, ParsedInvoices> {
  try {
    return yield* parseDocument(text.trim());
  } catch (error) {
    return { invoices: [], errors: [toInvoiceError(error)] };
  }
}

function* parseDocument(xml: string): Generator<number, ParsedInvoices> {
  if (xml === '') throw new DomainError('invoices.emptyFile');
  if (!xml.startsWith('<')) throw new DomainError('invoices.notXml');

  const elementNames = new Set<string>();
  const protocolsByKey = new Map<string, XmlNode>();
  const results: (Invoice | InvoiceError)[] = [];
  const parser = createXmlParser({
    selectElement: (name) => {
      elementNames.add(name);
      return name === 'infNFe' || name === 'infProt';
    },
    onElement: (element, { Id = '' }) => {
      if (element.name === 'infProt') protocolsByKey.set(getText(element, 'chNFe'), element);
      // A CT-e and an MDF-e list their invoices' keys in elements that are also called `infNFe`.
      else if (findChild(element, 'ide')) results.push(readInvoiceOrError(element, Id));
    },
  });

  for (let startIndex = 0; startIndex < xml.length;) {
    yield startIndex / xml.length;
    const endIndex = findChunkEnd(xml, startIndex);
    parser.write(xml.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  parser.end();

  if (results.length > 0) return applyProtocols(results, protocolsByKey);
  const otherDocument = OTHER_DOCUMENTS.find(([name]) => elementNames.has(name));
  throw new DomainError(otherDocument?.[1] ?? 'invoices.notAnInvoice');
}

/** A chunk ends between two tags: saxen rescans an unfinished tag, and misreads one with a `>` in a value. */
function findChunkEnd(xml: string, startIndex: number): number {
  const tagEndIndex = xml.indexOf('>', startIndex + CHUNK_LENGTH);
  const nextTagIndex = tagEndIndex === -1 ? -1 : xml.indexOf('<', tagEndIndex);
  return nextTagIndex === -1 ? xml.length : nextTagIndex;
}

function readInvoiceOrError(element: XmlNode, id: string): Invoice | InvoiceError {
  try {
    return readInvoice(element, id);
  } catch (error) {
    return toInvoiceError(error);
  }
}

/** Refuses each invoice whose protocol, which follows it in the file, is not an authorization. */
function applyProtocols(
  results: (Invoice | InvoiceError)[],
  protocolsByKey: ReadonlyMap<string, XmlNode>,
): ParsedInvoices {
  const checkedResults = results.map((result): Invoice | InvoiceError => {
    if ('code' in result) return result;
    const protocol = protocolsByKey.get(result.accessKey);
    if (!protocol || AUTHORIZED_STATUS_CODES.includes(getText(protocol, 'cStat'))) return result;
    return {
      code: 'invoices.notAuthorized',
      params: { number: result.number, reason: getText(protocol, 'xMotivo') },
    };
  });
  return {
    invoices: checkedResults.filter((result) => 'accessKey' in result),
    errors: checkedResults.filter((result) => 'code' in result),
  };
}

function toInvoiceError(error: unknown): InvoiceError {
  if (!(error instanceof DomainError)) throw error;
  return { code: error.code, params: error.params };
}
