import { type FiscalSettings, getAccessKeyNumber, toFiscalSettingsFields } from '@eixo/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { findMissingFields } from '../../apps/functions/src/gateways/fiscal/documents/findMissingFields';
import type {
  AuthorizedDocument,
  AuthorizedReply,
  EventReply,
  FiscalGateway,
  IssuedDocument,
  RejectedReply,
  SendReply,
  UnavailableReply,
} from '../../apps/functions/src/gateways/fiscal/FiscalGateway';
import { attachFakeProtocol, buildFakeEventXml, prepareFakeDocument } from './fakeFiscalXml';
import { getGatewayReply } from './gatewayReplies';

/** What the authority holds for one number of one series. */
interface Registration {
  accessKey: string;
  status: 'authorized' | 'cancelled' | 'closed';
  protocol: string;
  authorizedAt: string;
}

function hangForever(): Promise<never> {
  return new Promise(() => undefined);
}

function buildAuthorizedReply({ kind, xml }: IssuedDocument, registration: Registration): AuthorizedReply {
  const { accessKey, protocol } = registration;
  const authorizedAt = new Date(registration.authorizedAt);
  const authorizedXml = xml.includes('<infProt>')
    ? xml
    : attachFakeProtocol(kind, xml, { accessKey, protocol, authorizedAt });
  return { status: 'authorized', protocol, authorizedAt, xml: authorizedXml };
}

/**
 * A tax authority that replies as `setGatewayReply` selects. Its state is in Firestore, since the emulator
 * runs each function in its own process. Only `hang` affects queries, so a retry recovers a lost reply.
 */
export function createFakeFiscalGateway(firestore: Firestore): FiscalGateway {
  function getReference({ companyId, accessKey }: IssuedDocument): DocumentReference {
    const modelSeriesAndNumber = accessKey.slice(20, 34);
    return firestore.collection('fakeFiscalRegistrations').doc(`${companyId}_${modelSeriesAndNumber}`);
  }

  async function handleRequest<Reply>(
    { companyId }: IssuedDocument,
    acceptRequest: () => Promise<Reply>,
  ): Promise<Reply | RejectedReply | UnavailableReply> {
    const selectedReply = await getGatewayReply(firestore, companyId, 'fiscal');
    if (selectedReply === 'hang') return hangForever();
    if (selectedReply === 'reject') return { status: 'rejected', reason: 'invalid taxId' };
    const reply = await acceptRequest();
    return selectedReply === 'loseReply' ? { status: 'unavailable', reason: 'socket hang up' } : reply;
  }

  function authorizeDocument(document: IssuedDocument): Promise<SendReply> {
    const { accessKey } = document;
    return firestore.runTransaction(async (transaction): Promise<SendReply> => {
      const stored = (await transaction.get(getReference(document))).data() as Registration | undefined;
      if (stored && stored.accessKey !== accessKey) {
        const reason = `number ${getAccessKeyNumber(accessKey)} already has the key ${stored.accessKey}`;
        return { status: 'rejected', reason };
      }
      const registration = stored ?? {
        accessKey,
        status: 'authorized',
        protocol: `135${accessKey.slice(2, 4)}0${accessKey.slice(25, 34)}`,
        authorizedAt: new Date().toISOString(),
      };
      transaction.set(getReference(document), registration);
      return buildAuthorizedReply(document, registration);
    });
  }

  /** A seeded document has no registration, and counts as authorized. */
  function registerEvent(document: AuthorizedDocument, status: 'cancelled' | 'closed'): Promise<EventReply> {
    const { accessKey, protocol } = document;
    return firestore.runTransaction(async (transaction): Promise<EventReply> => {
      const stored = (await transaction.get(getReference(document))).data() as Registration | undefined;
      if (stored && stored.status !== 'authorized' && stored.status !== status)
        return { status: 'rejected', reason: `already ${stored.status}` };
      const authorizedAt = stored?.authorizedAt ?? new Date().toISOString();
      transaction.set(getReference(document), { accessKey, protocol, authorizedAt, status });
      return { status, eventXml: buildFakeEventXml(document, status) };
    });
  }

  return {
    async checkService(companyId) {
      const selectedReply = await getGatewayReply(firestore, companyId, 'fiscal');
      const isAnswering = selectedReply !== 'hang' && selectedReply !== 'loseReply';
      return isAnswering ? { status: 'available' } : { status: 'unavailable', reason: 'service down' };
    },
    getNumbering: async () => ({ environment: 'production', series: 1, firstNumber: 1 }),
    async findMissingFields(subject) {
      const { id: companyId } = subject.company;
      if ((await getGatewayReply(firestore, companyId, 'fiscal')) !== 'checkFields') return [];
      const snapshot = await firestore.collection('fiscalSettings').doc(companyId).get();
      const settings = toFiscalSettingsFields(snapshot.exists ? (snapshot.data() as FiscalSettings) : null);
      return findMissingFields(subject, settings, new Date());
    },
    prepareDocument: async (subject, identity) => prepareFakeDocument(subject, identity),
    sendDocument: (document) => handleRequest(document, () => authorizeDocument(document)),
    cancelDocument: (document) => handleRequest(document, () => registerEvent(document, 'cancelled')),
    closeManifest: (document) => handleRequest(document, () => registerEvent(document, 'closed')),
    async queryDocument(document) {
      if ((await getGatewayReply(firestore, document.companyId, 'fiscal')) === 'hang') return hangForever();
      const stored = (await getReference(document).get()).data() as Registration | undefined;
      if (stored?.accessKey !== document.accessKey) return { status: 'notFound' };
      return stored.status === 'authorized'
        ? buildAuthorizedReply(document, stored)
        : { status: stored.status, eventXml: buildFakeEventXml(document, stored.status) };
    },
  };
}
