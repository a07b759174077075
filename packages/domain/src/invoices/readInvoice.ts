import {
  convertReaisToCents,
  DomainError,
  extractAccessKey,
  getAccessKeyNumber,
  hasTaxIdFormat,
  LIMITS,
  normalizeIdentifier,
  sumNumbers,
} from '../core';
import type { Party } from '../loads/schemas';
import type { Invoice, InvoicePartyRole } from './invoice';
import { findChild, getText, listChildren, type XmlNode } from './xmlNodes';

const INVOICE_MODEL = '55';
const CONSUMER_RECEIPT_MODEL = '65';
const DECIMAL_PATTERN = /^\d{1,13}(\.\d+)?$/;

/** By `modFrete`: CIF and FOB. */
const FREIGHT_PAYERS = new Map<string, InvoicePartyRole>([
  ['0', 'sender'],
  ['1', 'recipient'],
]);

/** Reads one `infNFe`. `id` is its `Id` attribute. */
export function readInvoice(element: XmlNode, id: string): Invoice {
  const identification = findChild(element, 'ide');
  const model = getText(identification, 'mod');
  if (model === CONSUMER_RECEIPT_MODEL) throw new DomainError('invoices.consumerReceipt');
  if (model !== INVOICE_MODEL) throw new DomainError('invoices.notAnInvoice');
  const accessKey = extractAccessKey(id);
  if (!accessKey) throw new DomainError('invoices.invalidKey');

  const number = getAccessKeyNumber(accessKey);

  /** The sum of `field` over `nodes`. Issuers write 0 for a figure that they do not know. */
  const sumField = (nodes: XmlNode[], field: string, pattern = DECIMAL_PATTERN): number | null => {
    const texts = nodes.map((node) => getText(node, field)).filter((text) => text !== '');
    const value = texts.find((text) => !pattern.test(text));
    if (value !== undefined)
      throw new DomainError('invoices.invalidNumber', { number, field, value: value.slice(0, 20) });
    return sumNumbers(texts.map(Number)) || null;
  };
  const transport = findChild(element, 'transp');
  const volumes = listChildren(transport, 'vol');
  const value = sumField(listChildren(findChild(element, 'total'), 'ICMSTot'), 'vNF');
  const product = findMainProduct(element);

  return {
    accessKey,
    number,
    valueCents: value === null ? null : convertReaisToCents(value),
    weightKg: sumField(volumes, 'pesoB'),
    volumeCount: sumField(volumes, 'qVol', /^\d{1,15}$/),
    issuer: readParty(findChild(element, 'emit'), 'enderEmit'),
    recipient: readParty(findChild(element, 'dest'), 'enderDest'),
    isInbound: getText(identification, 'tpNF') === '0',
    freightPayer: FREIGHT_PAYERS.get(getText(transport, 'modFrete')) ?? null,
    productName: getShortText(product, 'xProd'),
    productCode: getDigits(product, 'NCM', 8),
    isTestInvoice: getText(identification, 'tpAmb') === '2',
    hasOtherAddress: Boolean(findChild(element, 'retirada') ?? findChild(element, 'entrega')),
  };
}

function findMainProduct(element: XmlNode): XmlNode | undefined {
  const items = listChildren(element, 'det').map((item) => {
    const product = findChild(item, 'prod');
    return { product, value: Number(getText(product, 'vProd')) };
  });
  return items.sort((first, second) => second.value - first.value)[0]?.product;
}

/** A malformed identifier is left empty, and the load then lists it as missing for its CT-e. */
function readParty(party: XmlNode | undefined, addressName: string): Party {
  const address = findChild(party, addressName);
  const taxId = normalizeIdentifier(getText(party, 'CNPJ') || getText(party, 'CPF'));
  return {
    name: getShortText(party, 'xNome'),
    taxId: hasTaxIdFormat(taxId) ? taxId : '',
    stateRegistration: getText(party, 'indIEDest') === '2' ? 'ISENTO' : getShortText(party, 'IE'),
    address: {
      street: getShortText(address, 'xLgr'),
      number: getShortText(address, 'nro'),
      district: getShortText(address, 'xBairro'),
      postalCode: getDigits(address, 'CEP', 8),
      cityCode: getDigits(address, 'cMun', 7),
      cityName: getShortText(address, 'xMun'),
      state: getShortText(address, 'UF').toUpperCase(),
    },
  };
}

function getShortText(node: XmlNode | undefined, name: string): string {
  return getText(node, name).normalize('NFC').replace(/\s+/g, ' ').slice(0, LIMITS.nameLength).trim();
}

function getDigits(node: XmlNode | undefined, name: string, length: number): string {
  const digits = normalizeIdentifier(getText(node, name));
  return digits.length === length && /^\d+$/.test(digits) ? digits : '';
}
