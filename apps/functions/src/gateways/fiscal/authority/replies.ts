import type { AuthorizedReply, IssuedDocument, UnavailableReply } from '../FiscalGateway';
import { type DocumentKind, LAYOUTS } from '../layouts';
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
  return { status: 'answered', code, reason, protocolXml };
}

/** Joins the signed document to its protocol, provided that the protocol is for these very bytes. */
export function readAuthorization(
  { kind, accessKey, xml }: IssuedDocument,
  { protocolXml = '', reason }: AuthorityReply,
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
