import type { AuthorizedReply, EventRegistration, IssuedDocument, UnavailableReply } from '../FiscalGateway';
import { type DocumentKind, EVENT_TYPE_CODES, LAYOUTS } from '../layouts';
import { findElements, findText, parseXml, wrapXml, XML_DECLARATION } from '../xml';

/** Values of `cStat`. */
export const STATUS_CODES = {
  authorized: ['100', '150'],
  cancelled: ['101'],
  closed: ['132'],
  inService: ['107'],
  eventRegistered: ['134', '135', '136'],
  notOnFile: ['217'],
  /** The key is on file already: authorized (204), cancelled (218) or closed (609). */
  duplicateDocument: ['204', '218', '609'],
  /** The document is cancelled (218) or closed (609) already, or the event is a duplicate (631). */
  duplicateEvent: ['218', '609', '631'],
  serviceDown: ['108', '109', '999'],
  rateLimited: ['656', '678'],
};

const RATE_LIMIT_BLOCK_MS = 3_600_000;

export interface AuthorityReply {
  status: 'answered';
  code: string;
  /** The code and the authority's own words. */
  reason: string;
  /** The content of `protCTe` or `protMDFe`, exactly as received. */
  protocolXml?: string;
  /** The whole SOAP response. */
  body: string;
}

/** Reads a SOAP response. Anything but a decision of the authority leaves the request's effect unknown. */
export function readReply(
  kind: DocumentKind,
  { httpStatus, body }: { httpStatus: number; body: string },
): AuthorityReply | UnavailableReply {
  const protocolElement = `prot${LAYOUTS[kind].name}`;
  const envelope = parseXml(body, protocolElement);
  const protocolXml = findText(findElements(envelope, protocolElement), '#text');
  // 104 only says that the request was processed; the decision is then in the protocol.
  const decision = protocolXml && findText(envelope, 'cStat') === '104' ? parseXml(protocolXml) : envelope;
  const code = findText(decision, 'cStat');
  if (!code) return { status: 'unavailable', reason: `HTTP ${httpStatus}` };

  const reason = `${code}: ${findText(decision, 'xMotivo') ?? ''}`;
  if (STATUS_CODES.serviceDown.includes(code)) return { status: 'unavailable', reason };
  if (STATUS_CODES.rateLimited.includes(code))
    return { status: 'unavailable', reason, retryAfterMs: RATE_LIMIT_BLOCK_MS };
  return { status: 'answered', code, reason, protocolXml, body };
}

/** Joins the signed document to its protocol, provided that the protocol is for these very bytes. */
export function readAuthorization(
  { kind, accessKey, xml }: IssuedDocument,
  { protocolXml = '', reason }: Pick<AuthorityReply, 'protocolXml' | 'reason'>,
): AuthorizedReply | UnavailableReply {
  const { name, prefix, namespace, version } = LAYOUTS[kind];
  const protocolElements = parseXml(protocolXml);
  const protocol = findText(protocolElements, 'nProt');
  const receivedAt = findText(protocolElements, 'dhRecbto');
  const digest = findText(protocolElements, 'digVal');
  const isForDocument =
    findText(protocolElements, `ch${name}`) === accessKey &&
    (digest === undefined || digest === findText(parseXml(xml), 'DigestValue'));
  if (!protocol || !receivedAt || !isForDocument)
    return { status: 'unavailable', reason: `${reason} (no protocol for ${accessKey} and its digest)` };

  const isJoinedAlready = xml.startsWith(XML_DECLARATION);
  const protocolMarkup = wrapXml({ [`prot${name}`]: { '@versao': version, '#text': protocolXml } });
  const joinedXml = wrapXml({
    [`${prefix}Proc`]: { '@xmlns': namespace, '@versao': version, '#text': xml + protocolMarkup },
  });
  return {
    status: 'authorized',
    protocol,
    authorizedAt: new Date(receivedAt),
    xml: isJoinedAlready ? xml : XML_DECLARATION + joinedXml,
  };
}

/**
 * Joins the event that gave the document its `status` to the event's receipt. The reply to a query holds both, among
 * the document's other events. The reply to an event holds only the receipt, so `sentEventXml` supplies the event.
 */
export function readEventRegistration(
  kind: DocumentKind,
  status: EventRegistration['status'],
  body: string,
  sentEventXml?: string,
): EventRegistration {
  const { name, namespace, version } = LAYOUTS[kind];
  const [eventElement, receiptElement] = [`evento${name}`, `retEvento${name}`];
  const envelope = parseXml(body, eventElement, receiptElement);
  const findMarkup = (elementName: string): string | undefined => {
    const content = findElements(envelope, elementName)
      .map((element) => findText(element, '#text'))
      .find((xml) => xml && findText(parseXml(xml), 'tpEvento') === EVENT_TYPE_CODES[status]);
    return (
      content && wrapXml({ [elementName]: { '@xmlns': namespace, '@versao': version, '#text': content } })
    );
  };

  const event = sentEventXml ?? findMarkup(eventElement);
  const receipt = findMarkup(receiptElement);
  if (!event || !receipt) return { status, eventXml: null };
  const joinedXml = wrapXml({
    [`procEvento${name}`]: { '@xmlns': namespace, '@versao': version, '#text': event + receipt },
  });
  return { status, eventXml: XML_DECLARATION + joinedXml };
}
