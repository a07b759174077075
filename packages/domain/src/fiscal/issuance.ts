import { ACCESS_KEY_LENGTH, DomainError, isAccessKey } from '../core';
import type { Load } from '../loads/schemas';
import { canWrite } from '../records/permissions';
import type { Role } from '../team/schemas';
import type { Trip } from '../trips/schemas';
import type { TaxDocument, TaxDocumentKind } from './schemas';

/** Whether `role` issues, cancels and prints documents of `kind`. */
export function canManageTaxDocument(role: Role, kind: TaxDocumentKind): boolean {
  return canWrite(role, kind === 'transport' ? 'taxDocuments' : 'trips');
}

/** The id of the document's load or trip. */
export function getTaxDocumentSubjectId({ id, loadId, tripId }: TaxDocument): string {
  const subjectId = loadId ?? tripId;
  if (subjectId === null) throw new Error(`Tax document ${id} has neither a loadId nor a tripId.`);
  return subjectId;
}

/** Everything that keeps `load` from getting a transport document. */
export function listIssuanceProblems(
  load: Pick<Load, 'status' | 'customerId' | 'weightKg' | 'cargoValueCents' | 'invoiceKeys'>,
): DomainError[] {
  if (load.status === 'cancelled') return [new DomainError('fiscal.loadCancelled')];
  return [
    load.customerId === null && new DomainError('fiscal.customerMissing'),
    !load.weightKg && new DomainError('fiscal.weightMissing'),
    !load.cargoValueCents && new DomainError('fiscal.cargoValueMissing'),
    load.invoiceKeys.length === 0 && new DomainError('fiscal.invoiceKeyMissing'),
    ...load.invoiceKeys.map((key, index) => !isAccessKey(key) && describeKeyProblem(key, index + 1)),
  ].filter((problem) => problem !== false);
}

function describeKeyProblem(key: string, position: number): DomainError {
  return key.length === ACCESS_KEY_LENGTH
    ? new DomainError('fiscal.invoiceKeyInvalid', { position })
    : new DomainError('fiscal.invoiceKeyLength', { position, length: key.length });
}

export function acceptsManifest({ status }: Pick<Trip, 'status'>): boolean {
  return status === 'planned' || status === 'started';
}

/** Everything that keeps `trip` from getting a manifest. */
export function listManifestProblems(trip: Pick<Trip, 'status' | 'vehicleId' | 'loadIds'>): DomainError[] {
  if (!acceptsManifest(trip)) return [new DomainError('fiscal.tripEnded')];
  return [
    trip.vehicleId === null && new DomainError('fiscal.vehicleMissing'),
    trip.loadIds.length === 0 && new DomainError('fiscal.loadsMissing'),
  ].filter((problem) => problem !== false);
}

/** Whether the stored XML has an authorization, which stays true after a cancellation or closing. */
export function hasAuthorizedXml({ protocol }: TaxDocument): boolean {
  return protocol !== null;
}
