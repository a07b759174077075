import { randomInt } from 'node:crypto';

import {
  DomainError,
  type FiscalSettings,
  type FiscalSettingsFields,
  toFiscalSettingsFields,
} from '@eixo/domain';

import type { Dependencies } from '../../core/dependencies';
import { type Authority, getOfficialServiceUrl } from './authority/endpoints';
import {
  type AuthorityReply,
  readAuthorization,
  readEventRegistration,
  readReply,
  STATUS_CODES,
} from './authority/replies';
import { postSoapRequest } from './authority/soapClient';
import {
  decryptCredentials,
  type EncryptedCredentials,
  getCertificateReference,
} from './certificates/certificateStore';
import type { Credentials } from './certificates/readCertificateFile';
import {
  buildCancellationEvent,
  buildClosingEvent,
  type FiscalEvent,
  signEvent,
} from './documents/buildEvents';
import { buildQueryRequest, buildStatusRequest } from './documents/buildRequests';
import { buildSignedDocument } from './documents/buildSignedDocument';
import { findMissingFields } from './documents/findMissingFields';
import type {
  AuthorizedDocument,
  EventReply,
  FiscalGateway,
  IssuedDocument,
  QueryReply,
  SendReply,
  ServiceReply,
  UnavailableReply,
} from './FiscalGateway';
import type { ServiceName } from './layouts';
import { getIssuerState } from './states';

/** Below the app's 15-second request timeout, so that the user learns that the document is pending. */
const DEFAULT_TIMEOUT_MS = 10_000;

export interface SefazGatewayOptions extends Pick<
  Dependencies,
  'firestore' | 'clock' | 'getCertificateSecret'
> {
  /** The ICP-Brasil root certificates, as PEM. */
  getTrustedRoots(): string;
  getServiceUrl?(authority: Authority, service: ServiceName): string;
  timeoutMs?: number;
}

/** The gateway to the state tax authorities' CT-e 4.00 and MDF-e 3.00 web services. */
export function createSefazGateway({
  firestore,
  clock,
  getCertificateSecret,
  getTrustedRoots,
  getServiceUrl = getOfficialServiceUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SefazGatewayOptions): FiscalGateway {
  async function loadSettings(companyId: string): Promise<FiscalSettingsFields> {
    const snapshot = await firestore.collection('fiscalSettings').doc(companyId).get();
    if (!snapshot.exists) throw new DomainError('sefaz.notSetUp');
    return toFiscalSettingsFields(snapshot.data() as FiscalSettings);
  }

  async function loadCredentials(companyId: string): Promise<Credentials> {
    const snapshot = await getCertificateReference(firestore, companyId).get();
    if (!snapshot.exists) throw new DomainError('sefaz.notSetUp');
    return decryptCredentials(snapshot.data() as EncryptedCredentials, getCertificateSecret(), companyId);
  }

  async function callService(
    authority: Authority,
    service: ServiceName,
    xml: string,
    credentials: Credentials,
  ): Promise<AuthorityReply | UnavailableReply> {
    const url = getServiceUrl(authority, service);
    const request = { url, authority, service, xml, credentials, trustedRoots: getTrustedRoots(), timeoutMs };
    try {
      return readReply(authority.kind, await postSoapRequest(request));
    } catch (error) {
      return { status: 'unavailable', reason: (error as Error).message };
    }
  }

  async function sendDocument(document: IssuedDocument): Promise<SendReply> {
    const credentials = await loadCredentials(document.companyId);
    const reply = await callService(getAuthority(document), 'reception', document.xml, credentials);
    if (reply.status === 'unavailable') return reply;
    if (STATUS_CODES.authorized.includes(reply.code)) return readAuthorization(document, reply);
    if (!STATUS_CODES.duplicateDocument.includes(reply.code))
      return { status: 'rejected', reason: reply.reason };

    const queryReply = await queryDocument(document);
    const isSendReply = queryReply.status === 'authorized' || queryReply.status === 'unavailable';
    return isSendReply ? queryReply : { status: 'unavailable', reason: reply.reason };
  }

  async function queryDocument(document: IssuedDocument): Promise<QueryReply> {
    const credentials = await loadCredentials(document.companyId);
    const reply = await callService(
      getAuthority(document),
      'query',
      buildQueryRequest(document),
      credentials,
    );
    if (reply.status === 'unavailable') return reply;
    if (STATUS_CODES.authorized.includes(reply.code)) return readAuthorization(document, reply);
    if (STATUS_CODES.cancelled.includes(reply.code))
      return readEventRegistration(document.kind, 'cancelled', reply.body);
    if (STATUS_CODES.closed.includes(reply.code))
      return readEventRegistration(document.kind, 'closed', reply.body);
    if (STATUS_CODES.notOnFile.includes(reply.code)) return { status: 'notFound' };
    // A refused query says nothing about the document.
    return { status: 'unavailable', reason: reply.reason };
  }

  async function sendEvent(document: AuthorizedDocument, event: FiscalEvent): Promise<EventReply> {
    const credentials = await loadCredentials(document.companyId);
    const xml = signEvent(document, event, clock.now(), credentials);
    const reply = await callService(getAuthority(document), 'event', xml, credentials);
    if (reply.status === 'unavailable') return reply;
    if (STATUS_CODES.eventRegistered.includes(reply.code))
      return readEventRegistration(document.kind, event.resultingStatus, reply.body, xml);
    if (STATUS_CODES.duplicateEvent.includes(reply.code)) {
      const queryReply = await queryDocument(document);
      if (queryReply.status === 'unavailable' || queryReply.status === event.resultingStatus)
        return queryReply;
    }
    return { status: 'rejected', reason: reply.reason };
  }

  async function checkService(companyId: string): Promise<ServiceReply> {
    const { environment, address } = await loadSettings(companyId);
    const credentials = await loadCredentials(companyId);
    const failures = await Promise.all(
      (['transport', 'manifest'] as const).map(async (kind) => {
        const authority = { kind, environment, state: address.state };
        const reply = await callService(authority, 'status', buildStatusRequest(authority), credentials);
        const isInService = reply.status === 'answered' && STATUS_CODES.inService.includes(reply.code);
        return isInService ? [] : [`${kind === 'transport' ? 'CT-e' : 'MDF-e'}: ${reply.reason}`];
      }),
    );
    const reason = failures.flat().join('; ');
    return reason === '' ? { status: 'available' } : { status: 'unavailable', reason };
  }

  return {
    async getNumbering(companyId, kind) {
      const settings = await loadSettings(companyId);
      return {
        environment: settings.environment,
        series: settings[`${kind}Series`],
        firstNumber: settings[`${kind}FirstNumber`],
      };
    },
    async findMissingFields(subject) {
      return findMissingFields(subject, await loadSettings(subject.company.id), clock.now());
    },
    async prepareDocument(subject, identity) {
      const { id: companyId } = subject.company;
      const [settings, credentials] = await Promise.all([
        loadSettings(companyId),
        loadCredentials(companyId),
      ]);
      const randomCode = String(randomInt(100_000_000)).padStart(8, '0');
      return buildSignedDocument(subject, { ...identity, settings, randomCode }, credentials);
    },
    sendDocument,
    queryDocument,
    checkService,
    cancelDocument: async (document, reason) => sendEvent(document, buildCancellationEvent(document, reason)),
    closeManifest: async (document, closedAt) => sendEvent(document, buildClosingEvent(document, closedAt)),
  };
}

function getAuthority({ kind, environment, accessKey }: IssuedDocument): Authority {
  return { kind, environment, state: getIssuerState(accessKey) };
}
