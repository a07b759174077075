import { MemoryStore } from '../../../../test/support/memoryStore';
import { createMaintenancePlan, planInputSchema, updateMaintenancePlan } from './savePlan';

function setUpPlan(lastKm: number) {
  const store = new MemoryStore();
  const vehicle = store.add('vehicles', { odometerKm: 50_000 });
  const plan = store.add('maintenancePlans', { vehicleId: vehicle.id, lastKm });
  return { store, plan, input: planInputSchema.parse(plan) };
}

test('a new plan cannot start above the stored odometer', async () => {
  const { store, plan, input } = setUpPlan(50_001);
  await expect(
    store.runTransaction((transaction) => createMaintenancePlan(transaction, 'new', plan.vehicleId, input)),
  ).rejects.toMatchObject({ code: 'fleet.lastKmAboveOdometer' });
});

test('an edit cannot raise the last km above the stored odometer', async () => {
  const { store, plan, input } = setUpPlan(40_000);
  await expect(
    store.runTransaction((transaction) =>
      updateMaintenancePlan(transaction, plan, { ...input, lastKm: 50_001 }),
    ),
  ).rejects.toMatchObject({ code: 'fleet.lastKmAboveOdometer' });
});
