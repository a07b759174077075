import * as z from 'zod';

import { type CalendarDate, calendarDateSchema, centsSchema, DomainError, idSchema } from '../core';
import { applyPayment, buildEntryFields } from '../finance';
import { hasChangedFields, type RecordFields, type RecordTransaction } from '../records';
import { advancePlanBaseline } from './maintenance';
import { advanceOdometer } from './odometer';
import { type MaintenancePlan, serviceRecordSchema } from './schemas';

export const serviceInputSchema = serviceRecordSchema
  .pick({
    type: true,
    date: true,
    odometerKm: true,
    litres: true,
    supplierName: true,
    note: true,
    photoPaths: true,
  })
  .extend({
    /** `null` and 0 both create no payable. */
    costCents: centsSchema.nullable(),
    isPaid: z.boolean(),
    /** Of the payable, unless `isPaid`. `null` uses `date`. */
    dueDate: calendarDateSchema.nullable(),
  })
  .refine(({ type, litres }) => type !== 'refuelling' || Boolean(litres), {
    path: ['litres'],
    error: 'common.notPositive',
  });
export type ServiceInput = z.infer<typeof serviceInputSchema>;

/** The form's schema. A future date must not reach the outbox, where the server's refusal would come later. */
export function createServiceInputSchema(today: CalendarDate): typeof serviceInputSchema {
  return serviceInputSchema.refine(({ date }) => date <= today, {
    path: ['date'],
    error: 'fleet.futureDate',
  });
}

export const logServiceRequestSchema = serviceInputSchema.safeExtend({ id: idSchema, vehicleId: idSchema });
export type LogServiceRequest = z.infer<typeof logServiceRequestSchema>;

/** The record for `request` before the server links its payable and plans. The phone shows it until it is synced. */
export function buildServiceFields(
  { id: _id, isPaid: _isPaid, dueDate: _dueDate, ...input }: LogServiceRequest,
  authorId: string,
): RecordFields<'serviceRecords'> {
  return {
    ...input,
    authorId,
    costCents: input.costCents ?? 0,
    litres: input.type === 'refuelling' ? input.litres : null,
    payableId: null,
    voidedAt: null,
    planBaselines: [],
  };
}

/** Returns the payable's id, or `null` for a service without a cost. */
async function createServicePayable(
  transaction: RecordTransaction,
  { id, vehicleId, type, date, costCents, supplierName, isPaid, dueDate }: LogServiceRequest,
  plate: string,
): Promise<string | null> {
  if (!costCents) return null;
  const entryId = `${id}-payable`;
  await transaction.create(
    'financeEntries',
    entryId,
    buildEntryFields({
      kind: 'payable',
      source: 'service',
      category: type === 'refuelling' ? 'fuel' : 'maintenance',
      partyName: supplierName || plate,
      amountCents: costCents,
      dueDate: isPaid ? date : (dueDate ?? date),
      vehicleId,
      serviceRecordId: id,
      reference: plate,
    }),
  );
  if (isPaid) {
    await applyPayment(transaction, {
      paymentId: `${id}-payment`,
      entryId,
      amountCents: costCents,
      paymentDate: date,
    });
  }
  return entryId;
}

/**
 * Stores a service, advances the odometer, resets `plans` and creates the payable. A repeated request has no
 * further effect. `plans` are the vehicle's plans of the service's type.
 */
export async function recordService(
  transaction: RecordTransaction,
  request: LogServiceRequest,
  plans: MaintenancePlan[],
): Promise<void> {
  const { id, vehicleId, odometerKm, date } = request;
  const {
    payableId: _payableId,
    voidedAt,
    planBaselines: _planBaselines,
    ...submittedFields
  } = buildServiceFields(request, transaction.actor.userId);
  if (await transaction.isReplay('serviceRecords', id, submittedFields)) return;

  const vehicle = await transaction.get('vehicles', vehicleId);
  if (date > (await transaction.getToday())) throw new DomainError('fleet.futureDate');

  const resetPlans = plans.filter((plan) => hasChangedFields(plan, advancePlanBaseline(plan, request)));
  for (const plan of resetPlans)
    await transaction.update('maintenancePlans', plan.id, advancePlanBaseline(plan, request));
  await transaction.update('vehicles', vehicleId, advanceOdometer(vehicle, odometerKm, date));
  await transaction.create('serviceRecords', id, {
    ...submittedFields,
    voidedAt,
    payableId: await createServicePayable(transaction, request, vehicle.plate),
    planBaselines: resetPlans.map(({ id: planId, lastKm, lastDate }) => ({ planId, lastKm, lastDate })),
  });
}
