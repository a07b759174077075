import * as z from 'zod';

import { DomainError, idSchema } from '../core';
import { cancelEntry } from '../finance';
import { hasChangedFields, type RecordTransaction } from '../records';
import { advancePlanBaseline, type PlanBaseline } from './maintenance';
import type { MaintenancePlan, ServiceRecord } from './schemas';

export const voidServiceRequestSchema = z.object({ id: idSchema });

/** Undoes the resets of voided services, latest first. A baseline that was set by anything else stays. */
function restorePlanBaseline(plan: MaintenancePlan, services: ServiceRecord[]): PlanBaseline {
  const voidedServices = services
    .filter((service) => service.voidedAt !== null)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));

  let baseline: PlanBaseline = { lastKm: plan.lastKm, lastDate: plan.lastDate };
  for (const service of voidedServices) {
    const previous = service.planBaselines.find(({ planId }) => planId === plan.id);
    if (previous && !hasChangedFields(baseline, advancePlanBaseline(previous, service))) {
      baseline = { lastKm: previous.lastKm, lastDate: previous.lastDate };
    }
  }
  if (!hasChangedFields(plan, baseline)) return baseline;
  // A back-dated service that the voided one had superseded now counts.
  return services.filter((service) => service.voidedAt === null).reduce(advancePlanBaseline, baseline);
}

/**
 * Voids the actor's own service, cancels its unpaid payable and restores the plans that it reset.
 * `sameTypeServices` are the vehicle's services of its type.
 */
export async function voidServiceRecord(
  transaction: RecordTransaction,
  id: string,
  sameTypeServices: ServiceRecord[],
): Promise<void> {
  const service = await transaction.get('serviceRecords', id);
  if (service.authorId !== transaction.actor.userId) throw new DomainError('fleet.notServiceAuthor');
  if (service.voidedAt) return;

  if (service.payableId) {
    const { paidCents } = await transaction.get('financeEntries', service.payableId);
    if (paidCents > 0) throw new DomainError('fleet.servicePaid');
    await cancelEntry(transaction, service.payableId);
  }
  const voidedService = await transaction.update('serviceRecords', id, {
    voidedAt: transaction.now.toISOString(),
  });
  const services = [voidedService, ...sameTypeServices.filter((other) => other.id !== id)];
  for (const { planId } of service.planBaselines) {
    const plan = await transaction.find('maintenancePlans', planId);
    if (plan) await transaction.update('maintenancePlans', planId, restorePlanBaseline(plan, services));
  }
}
