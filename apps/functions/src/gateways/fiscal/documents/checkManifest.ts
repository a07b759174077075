import {
  type Address,
  DomainError,
  type FiscalEnvironment,
  formatReference,
  isContiguousRoute,
  isFiscalAddress,
  isFiscalName,
  isValidTaxId,
  type MissingField,
  normalizeIdentifier,
  type PixKey,
  toFiscalText,
  type Vehicle,
} from '@eixo/domain';

import type { ManifestSubject } from '../FiscalGateway';
import { checkRecord } from './checkRecord';
import { isCpf } from './elements';

const MAX_LOADING_CITY_COUNT = 50;
const MAX_VEHICLE_WEIGHT_KG = 999_999;
const MAX_PIX_KEY_LENGTH = 60;

/** The values that an MDF-e for `subject` lacks, beyond the issuer's. Throws for a case outside the scope. */
export function checkManifest(subject: ManifestSubject, environment: FiscalEnvironment): MissingField[] {
  const { company, trip, vehicle, trailers, driver, aggregate, loads } = subject;
  const origins = loads.flatMap(({ load }) => load.sender?.address ?? []).filter(isFiscalAddress);
  const destinations = loads.flatMap(({ load }) => load.recipient?.address ?? []).filter(isFiscalAddress);
  assertManifestScope(subject, origins, destinations);

  const [origin] = origins;
  const [destination] = destinations;
  const needsCiot = aggregate !== null || company.requireCiot;
  return [
    ...checkRecord('trips', trip.id, formatReference('trips', trip.number), {
      loads: loads.length > 0,
      driver: driver !== null,
      trailer: vehicle.kind !== 'tractor' || trailers.length > 0,
      aggregate: aggregate !== null || [vehicle, ...trailers].every(({ owned }) => owned),
      ciot: trip.ciotCode === null ? !needsCiot : /^\d{12}/.test(trip.ciotCode),
      crossedStates:
        !origin || !destination || isContiguousRoute(origin.state, trip.crossedStates, destination.state),
    }),
    ...[vehicle, ...trailers].flatMap(checkVehicle),
    ...(driver
      ? checkRecord('drivers', driver.id, driver.name, {
          driverTaxId: isFiscalName(driver.name) && isCpf(driver.taxId) && isValidTaxId(driver.taxId),
        })
      : []),
    ...(aggregate
      ? checkRecord('aggregates', aggregate.id, aggregate.name, {
          legalName: isFiscalName(aggregate.name),
          taxId: isValidTaxId(aggregate.taxId),
          rntrc: aggregate.rntrc !== '',
        })
      : []),
    ...loads.flatMap((entry) => checkLoad(entry, environment, loads.length === 1)),
    ...(loads.length === 1 ? checkPayment(subject) : []),
  ];
}

function assertManifestScope(
  { company, vehicle }: ManifestSubject,
  origins: Address[],
  destinations: Address[],
): void {
  const loadingStates = [...new Set(origins.map(({ state }) => state))];
  const unloadingStates = [...new Set(destinations.map(({ state }) => state))];
  if (/[A-Z]/.test(company.taxId)) throw new DomainError('sefaz.letteredCnpjManifest');
  if (vehicle.kind === 'trailer') throw new DomainError('sefaz.trailerAsVehicle', { plate: vehicle.plate });
  if (loadingStates.length > 1)
    throw new DomainError('sefaz.severalLoadingStates', { states: loadingStates.join(', ') });
  if (unloadingStates.length > 1)
    throw new DomainError('sefaz.severalUnloadingStates', { states: unloadingStates.join(', ') });
  if (new Set(origins.map(({ cityCode }) => cityCode)).size > MAX_LOADING_CITY_COUNT)
    throw new DomainError('sefaz.tooManyLoadingCities');
}

function checkVehicle({ id, plate, kind, tareKg, capacityKg }: Vehicle): MissingField[] {
  const isVehicleWeight = (kg: number | null): boolean => kg !== null && kg <= MAX_VEHICLE_WEIGHT_KG;
  return checkRecord('vehicles', id, plate, {
    tare: isVehicleWeight(tareKg),
    capacity: capacityKg === null ? kind !== 'trailer' : isVehicleWeight(capacityKg),
  });
}

/** A manifest with one CT-e is a full truckload, which also states postcodes and the product's NCM. */
function checkLoad(
  { load, customer, chargeCents, transportDocument }: ManifestSubject['loads'][number],
  environment: FiscalEnvironment,
  isFullTruckload: boolean,
): MissingField[] {
  const reference = formatReference('loads', load.number);
  // The CT-e's own check covers the load's other fields, and its authorization locks them.
  if (transportDocument?.environment !== environment)
    return checkRecord('loads', load.id, reference, { transportDocument: false });
  return checkRecord('loads', load.id, reference, {
    customer: customer !== null,
    description: toFiscalText(load.description) !== '',
    senderAddress: load.sender !== null && isFiscalAddress(load.sender.address),
    recipientAddress: load.recipient !== null && isFiscalAddress(load.recipient.address),
    ...(isFullTruckload && {
      charge: Boolean(chargeCents),
      productCode: /^\d{8}$/.test(normalizeIdentifier(load.productCode)),
      senderPostalCode: Boolean(load.sender?.address.postalCode),
      recipientPostalCode: Boolean(load.recipient?.address.postalCode),
    }),
  });
}

/** A full truckload states the payment to whoever hauls it: the aggregate, or else the company. */
function checkPayment({ company, trip, aggregate, aggregateBankAccount }: ManifestSubject): MissingField[] {
  const isUsablePixKey = (pixKey?: PixKey | null): boolean =>
    pixKey !== null && pixKey !== undefined && pixKey.value.length <= MAX_PIX_KEY_LENGTH;
  if (!aggregate)
    return checkRecord('companies', company.id, company.name, { pixKey: isUsablePixKey(company.pixKey) });
  return [
    ...checkRecord('trips', trip.id, formatReference('trips', trip.number), {
      agreedFreight: trip.agreedFreightCents > 0 && trip.agreedFreightCents >= trip.advanceCents,
    }),
    ...checkRecord('aggregates', aggregate.id, aggregate.name, {
      pixKey: isUsablePixKey(aggregateBankAccount?.pixKey),
    }),
  ];
}
