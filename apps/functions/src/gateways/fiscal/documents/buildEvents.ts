import { CANCELLATION_REASON_LENGTH, toFiscalText } from '@eixo/domain';

import type { Credentials } from '../certificates/readCertificateFile';
import type { AuthorizedDocument } from '../FiscalGateway';
import { ENVIRONMENT_CODES, EVENT_TYPE_CODES, LAYOUTS } from '../layouts';
import { formatStateTime, getIssuerState } from '../states';
import { buildXml, findElements, parseXml, type XmlElement } from '../xml';
import { requireValue } from './elements';
import { signXml } from './signXml';

export interface FiscalEvent {
  detail: XmlElement;
  /** The status that a query reports once the event is registered. */
  resultingStatus: 'cancelled' | 'closed';
}

export function buildCancellationEvent({ kind, protocol }: AuthorizedDocument, reason: string): FiscalEvent {
  const justification = toFiscalText(reason, CANCELLATION_REASON_LENGTH.max);
  return {
    resultingStatus: 'cancelled',
    detail: {
      [`evCanc${LAYOUTS[kind].name}`]: { descEvento: 'Cancelamento', nProt: protocol, xJust: justification },
    },
  };
}

/** Closes the manifest in the last unloading city that its XML states. */
export function buildClosingEvent(manifest: AuthorizedDocument, closedAt: Date): FiscalEvent {
  const cityCodes = findElements(parseXml(manifest.xml), 'cMunDescarga').map(String);
  const cityCode = requireValue(cityCodes.at(-1), 'cMunDescarga');
  return {
    resultingStatus: 'closed',
    detail: {
      evEncMDFe: {
        descEvento: 'Encerramento',
        nProt: manifest.protocol,
        dtEnc: formatStateTime(closedAt, getIssuerState(manifest.accessKey), 'yyyy-MM-dd'),
        cUF: cityCode.slice(0, 2),
        cMun: cityCode,
      },
    },
  };
}

export function signEvent(
  { kind, environment, accessKey }: AuthorizedDocument,
  { resultingStatus, detail }: FiscalEvent,
  now: Date,
  credentials: Credentials,
): string {
  const { name, namespace, version, eventSequenceLength } = LAYOUTS[kind];
  const typeCode = EVENT_TYPE_CODES[resultingStatus];
  // A document is cancelled or closed once, so the sequence number is always 1.
  const sequenceNumber = '1';
  const xml = buildXml({
    [`evento${name}`]: {
      '@xmlns': namespace,
      '@versao': version,
      infEvento: {
        '@Id': `ID${typeCode}${accessKey}${sequenceNumber.padStart(eventSequenceLength, '0')}`,
        cOrgao: accessKey.slice(0, 2),
        tpAmb: ENVIRONMENT_CODES[environment],
        CNPJ: accessKey.slice(6, 20),
        [`ch${name}`]: accessKey,
        dhEvento: formatStateTime(now, getIssuerState(accessKey)),
        tpEvento: typeCode,
        nSeqEvento: sequenceNumber,
        detEvento: { '@versaoEvento': version, ...detail },
      },
    },
  });
  return signXml(xml, 'infEvento', credentials);
}
