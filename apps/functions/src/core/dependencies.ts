import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { CiotGateway } from '../gateways/ciot/CiotGateway';
import type { FiscalGateway } from '../gateways/fiscal/FiscalGateway';
import type { MailTransport } from '../gateways/mail/MailTransport';

/** Everything that the functions reach outside their own code. Each entry point supplies its own. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  clock: { now(): Date };
  fiscalGateway: FiscalGateway;
  ciotGateway: CiotGateway;
  mailTransport: MailTransport;
  /** The secret from which the key that encrypts stored certificates is derived. */
  getCertificateSecret(): string;
}
