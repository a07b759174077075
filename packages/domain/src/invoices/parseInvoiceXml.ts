import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { DomainError, type ErrorCode } from '../core';
import type { ParsedInvoices } from './invoice';
import { readInvoice } from './readInvoice';
import { getText, listDescendants, type XmlNode } from './xmlNodes';

/** The element that identifies each document that users mistake for an invoice. */
const OTHER_DOCUMENTS: [elementName: string, code: ErrorCode][] = [
  ['infCte', 'invoices.transportDocument'],
  ['infMDFe', 'invoices.manifest'],
  ['infCFe', 'invoices.consumerReceipt'],
  ['infEvento', 'invoices.event'],
  ['resNFe', 'invoices.summary'],
];

const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: (name) => name !== 'Id',
  attributeNamePrefix: '',
  parseTagValue: false,
  // Decodes character references such as `&#227;`. No entity can be declared, since a DOCTYPE is refused.
  htmlEntities: true,
  // Item taxes and the signature are most of an invoice, and no load field comes from them.
  stopNodes: ['*.imposto', '*.Signature'],
});

/** Reads an NF-e, with or without its protocol, or a batch of them. It never throws for bad input. */
export function parseInvoiceXml(text: string): ParsedInvoices {
  const result: ParsedInvoices = { invoices: [], errors: [] };
  const collectError = (read: () => void): void => {
    try {
      read();
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      result.errors.push({ code: error.code, params: error.params });
    }
  };

  collectError(() => {
    const root = parseDocument(text.trim());
    const protocolsByKey = new Map(
      listDescendants(root, 'infProt').map((protocol) => [getText(protocol, 'chNFe'), protocol]),
    );
    for (const element of listInvoiceElements(root))
      collectError(() => result.invoices.push(readInvoice(element, protocolsByKey)));
  });
  return result;
}

function parseDocument(xml: string): XmlNode {
  if (xml === '') throw new DomainError('invoices.emptyFile');
  if (!xml.startsWith('<')) throw new DomainError('invoices.notXml');
  if (/<!DOCTYPE/i.test(xml)) throw new DomainError('invoices.doctype');
  if (XMLValidator.validate(xml) !== true) throw new DomainError('invoices.malformed');
  try {
    return parser.parse(xml);
  } catch {
    // The parser also refuses reserved element names and excessive nesting.
    throw new DomainError('invoices.malformed');
  }
}

function listInvoiceElements(root: XmlNode): XmlNode[] {
  // A CT-e and an MDF-e list their invoices' keys in elements that are also called `infNFe`.
  const elements = listDescendants(root, 'infNFe').filter((element) => 'ide' in element);
  if (elements.length > 0) return elements;
  const otherDocument = OTHER_DOCUMENTS.find(([name]) => listDescendants(root, name).length > 0);
  throw new DomainError(otherDocument?.[1] ?? 'invoices.notAnInvoice');
}
