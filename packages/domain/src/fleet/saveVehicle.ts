import type * as z from 'zod';

import { type CalendarDate, countSchema, DomainError, normalizePlate } from '../core';
import { getChangedFields, type RecordTransaction } from '../records';
import { type Vehicle, vehicleSchema } from './schemas';

export const vehicleInputSchema = vehicleSchema
  .pick({
    plate: true,
    model: true,
    odometerKm: true,
    owned: true,
    kind: true,
    bodyType: true,
    capacityKg: true,
    tareKg: true,
    licenseState: true,
  })
  .extend({
    axleCount: countSchema.min(1, 'fleet.invalidAxleCount').max(12, 'fleet.invalidAxleCount').nullable(),
  });
export type VehicleInput = z.infer<typeof vehicleInputSchema>;

export function getPlateReservationId(transaction: RecordTransaction, plateKey: string): string {
  return `${transaction.actor.companyId}_${plateKey}`;
}

/** Returns the plate's key. Throws when another vehicle holds the plate in either format. */
async function reservePlate(
  transaction: RecordTransaction,
  vehicleId: string,
  plate: string,
): Promise<string> {
  const plateKey = normalizePlate(plate);
  if (!plateKey) throw new DomainError('common.invalidPlate');

  const reservationId = getPlateReservationId(transaction, plateKey);
  const holderId = (await transaction.find('plateReservations', reservationId))?.vehicleId;
  if (holderId && holderId !== vehicleId) {
    const holder = await transaction.get('vehicles', holderId);
    throw new DomainError(holder.archived ? 'fleet.plateArchived' : 'fleet.plateTaken', {
      plate: holder.plate,
      model: holder.model,
    });
  }
  await transaction.upsert('plateReservations', reservationId, { vehicleId });
  return plateKey;
}

export async function createVehicle(
  transaction: RecordTransaction,
  id: string,
  input: VehicleInput,
  today: CalendarDate,
): Promise<void> {
  if (await transaction.isReplay('vehicles', id, input)) return;
  await transaction.create('vehicles', id, {
    ...input,
    plateKey: await reservePlate(transaction, id, input.plate),
    odometerReadings: [{ date: today, odometerKm: input.odometerKm }],
    archived: false,
  });
}

/** Writes only what differs from `openedVehicle`. The odometer changes through its own operations. */
export async function updateVehicle(
  transaction: RecordTransaction,
  openedVehicle: Vehicle,
  { odometerKm: _odometerKm, ...input }: VehicleInput,
): Promise<void> {
  const { id } = openedVehicle;
  const changes = getChangedFields(openedVehicle, input);
  const { plateKey: previousPlateKey } = await transaction.get('vehicles', id);
  const plateKey = changes.plate ? await reservePlate(transaction, id, changes.plate) : previousPlateKey;
  if (plateKey !== previousPlateKey) {
    await transaction.upsert('plateReservations', getPlateReservationId(transaction, previousPlateKey), {
      vehicleId: null,
    });
  }
  await transaction.update('vehicles', id, { ...changes, plateKey });
}
