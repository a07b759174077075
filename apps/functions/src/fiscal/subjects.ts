import {
  DomainError,
  type FiscalEnvironment,
  formatReference,
  type Load,
  listIssuanceProblems,
  listManifestProblems,
  type RecordTransaction,
  type TaxDocument,
  type TaxDocumentKind,
} from '@eixo/domain';

import type { FiscalSubject, ManifestSubject, TransportSubject } from '../gateways/fiscal/FiscalGateway';

export async function findLatestDocument(
  transaction: RecordTransaction,
  kind: TaxDocumentKind,
  subjectId: string,
): Promise<TaxDocument | null> {
  const summary =
    kind === 'transport'
      ? (await transaction.get('loads', subjectId)).taxDocument
      : (await transaction.get('trips', subjectId)).manifest;
  return summary && transaction.get('taxDocuments', summary.id);
}

/** A load that has no price yet has a charge of 0. */
async function findChargeCents(transaction: RecordTransaction, loadId: string): Promise<number | null> {
  return (await transaction.find('loadCharges', loadId))?.amountCents || null;
}

/** Throws the first issuance problem. */
export async function readTransportSubject(
  transaction: RecordTransaction,
  loadId: string,
): Promise<TransportSubject> {
  const load = await transaction.get('loads', loadId);
  const [problem] = listIssuanceProblems(load);
  if (problem) throw problem;
  if (load.customerId === null) throw new DomainError('fiscal.customerMissing');

  const [company, customer, chargeCents] = await Promise.all([
    transaction.get('companies', load.companyId),
    transaction.get('customers', load.customerId),
    findChargeCents(transaction, loadId),
  ]);
  return { kind: 'transport', company, load, customer, chargeCents };
}

/** Throws the first manifest problem. */
export async function readManifestSubject(
  transaction: RecordTransaction,
  tripId: string,
  environment: FiscalEnvironment,
): Promise<ManifestSubject> {
  const trip = await transaction.get('trips', tripId);
  const [problem] = listManifestProblems(trip);
  if (problem) throw problem;
  if (trip.vehicleId === null) throw new DomainError('fiscal.vehicleMissing');

  const { driverId, aggregateId } = trip;
  const [company, vehicle, trailers, driver, aggregate, aggregateBankAccount, loads] = await Promise.all([
    transaction.get('companies', trip.companyId),
    transaction.get('vehicles', trip.vehicleId),
    Promise.all(trip.trailerIds.map((trailerId) => transaction.get('vehicles', trailerId))),
    driverId === null ? null : transaction.get('drivers', driverId),
    aggregateId === null ? null : transaction.get('aggregates', aggregateId),
    aggregateId === null ? null : transaction.find('aggregateBankAccounts', aggregateId),
    Promise.all(
      trip.loadIds.map(async (loadId) =>
        readCarriedLoad(transaction, await transaction.get('loads', loadId), environment),
      ),
    ),
  ]);
  return {
    kind: 'manifest',
    company,
    trip,
    vehicle,
    trailers,
    driver,
    aggregate,
    aggregateBankAccount,
    loads,
  };
}

async function readCarriedLoad(
  transaction: RecordTransaction,
  load: Load,
  environment: FiscalEnvironment,
): Promise<ManifestSubject['loads'][number]> {
  const [customer, chargeCents, document] = await Promise.all([
    load.customerId === null ? null : transaction.get('customers', load.customerId),
    findChargeCents(transaction, load.id),
    findLatestDocument(transaction, 'transport', load.id),
  ]);
  const isUsable =
    document?.status === 'authorized' &&
    document.pendingEvent === null &&
    document.environment === environment;
  return {
    load,
    customer,
    chargeCents,
    transportDocument: isUsable ? document : null,
  };
}

/** The fields of a document that name its load or trip. */
export function describeSubject(
  subject: FiscalSubject,
): Pick<TaxDocument, 'kind' | 'loadId' | 'tripId' | 'reference' | 'subjectName'> {
  return subject.kind === 'transport'
    ? {
        kind: subject.kind,
        loadId: subject.load.id,
        tripId: null,
        reference: formatReference('loads', subject.load.number),
        subjectName: subject.customer.name,
      }
    : {
        kind: subject.kind,
        loadId: null,
        tripId: subject.trip.id,
        reference: formatReference('trips', subject.trip.number),
        subjectName: subject.vehicle.plate,
      };
}

/** Copies the document's status to its load or trip. */
export async function writeSummary(
  transaction: RecordTransaction,
  { id, status, loadId, tripId }: TaxDocument,
): Promise<void> {
  if (loadId !== null) await transaction.update('loads', loadId, { taxDocument: { id, status } });
  if (tripId !== null) await transaction.update('trips', tripId, { manifest: { id, status } });
}
