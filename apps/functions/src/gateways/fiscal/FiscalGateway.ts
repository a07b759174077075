import type {
  Aggregate,
  AggregateBankAccount,
  Company,
  Customer,
  Driver,
  FiscalEnvironment,
  Load,
  MissingField,
  TaxDocument,
  Trip,
  Vehicle,
} from '@eixo/domain';

export interface TransportSubject {
  kind: 'transport';
  company: Company;
  load: Load;
  customer: Customer;
  /** `null` for a load without a charge. */
  chargeCents: number | null;
}

export interface ManifestSubject {
  kind: 'manifest';
  company: Company;
  trip: Trip;
  vehicle: Vehicle;
  trailers: Vehicle[];
  driver: Driver | null;
  aggregate: Aggregate | null;
  aggregateBankAccount: AggregateBankAccount | null;
  /** In the order in which they joined the trip. */
  loads: {
    load: Load;
    customer: Customer | null;
    /** `null` for a load without a charge. */
    chargeCents: number | null;
    /** `null` unless the load has an authorized one in the manifest's environment. */
    transportDocument: TaxDocument | null;
  }[];
}

/** The records that a document states. */
export type FiscalSubject = TransportSubject | ManifestSubject;

export interface Numbering {
  environment: FiscalEnvironment;
  series: number;
  /** The lowest number that the series may use. */
  firstNumber: number;
}

export interface DocumentIdentity {
  environment: FiscalEnvironment;
  series: number;
  number: number;
  issuedAt: Date;
}

export interface PreparedDocument {
  accessKey: string;
  /** Signed. Every attempt sends these same bytes. */
  xml: string;
  totalCents: number;
}

/** A stored document. `xml` is the prepared XML until authorization, and the authorized XML after it. */
export interface IssuedDocument {
  companyId: string;
  kind: TaxDocument['kind'];
  environment: FiscalEnvironment;
  accessKey: string;
  xml: string;
}

export interface AuthorizedDocument extends IssuedDocument {
  protocol: string;
}

/** The authority is down, unreachable or rate-limiting, or its reply was lost. The request's effect is unknown. */
export interface UnavailableReply {
  status: 'unavailable';
  reason: string;
  retryAfterMs?: number;
}

export interface RejectedReply {
  status: 'rejected';
  reason: string;
}

export interface AuthorizedReply {
  status: 'authorized';
  protocol: string;
  authorizedAt: Date;
  /** The signed document with its protocol. */
  xml: string;
}

/** A cancellation or closing that the authority holds. */
export interface EventRegistration {
  status: 'cancelled' | 'closed';
  /** The signed event with its receipt, or `null` when the reply lacks either. */
  eventXml: string | null;
}

export type SendReply = AuthorizedReply | RejectedReply | UnavailableReply;
export type QueryReply = AuthorizedReply | EventRegistration | { status: 'notFound' } | UnavailableReply;
export type ServiceReply = { status: 'available' } | UnavailableReply;
export type EventReply = EventRegistration | RejectedReply | UnavailableReply;

/** The tax authority. It resolves duplicate-request statuses itself, so a repeated request gets the first one's reply. */
export interface FiscalGateway {
  /** Asks the authority's status service whether it is in operation. */
  checkService(companyId: string): Promise<ServiceReply>;
  /** Throws a `DomainError` when the company has no fiscal set-up. */
  getNumbering(companyId: string, kind: TaxDocument['kind']): Promise<Numbering>;
  /** Throws a `DomainError` that names a case outside the gateway's scope. */
  findMissingFields(subject: FiscalSubject): Promise<MissingField[]>;
  /** Builds and signs without contacting the authority, so it can run inside a transaction. */
  prepareDocument(subject: FiscalSubject, identity: DocumentIdentity): Promise<PreparedDocument>;
  sendDocument(document: IssuedDocument): Promise<SendReply>;
  queryDocument(document: IssuedDocument): Promise<QueryReply>;
  cancelDocument(document: AuthorizedDocument, reason: string): Promise<EventReply>;
  /** Closes the manifest in the last unloading city that it states. */
  closeManifest(document: AuthorizedDocument, closedAt: Date): Promise<EventReply>;
}
