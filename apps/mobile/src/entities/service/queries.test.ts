import type { ServiceRecord } from '@eixo/domain';

import { buildRecord, getRelativeDate } from '../../../../../dev/seed/recordBuilders';
import { createTestCache } from '../../../../../test/support/testCache';
import { getServiceSummary } from './queries';

test('the summary leaves out voided services, old costs and other vehicles', async () => {
  const services: Partial<ServiceRecord>[] = [
    { type: 'refuelling', odometerKm: 1_000, litres: 100, costCents: 60_000 },
    { type: 'refuelling', odometerKm: 1_600, litres: 200, costCents: 120_000 },
    { type: 'refuelling', odometerKm: 9_000, litres: 50, costCents: 1, voidedAt: new Date().toISOString() },
    { costCents: 90_000 },
    { costCents: 2, date: getRelativeDate(-370) },
    { costCents: 4, vehicleId: 'other' },
  ];
  const cache = await createTestCache({
    serviceRecords: services.map((fields) => buildRecord('serviceRecords', 'company', fields)),
  });

  expect(await getServiceSummary.run(cache, { vehicleId: 'vehicle', today: getRelativeDate() })).toEqual({
    maintenanceCents: 90_000,
    fuelCents: 180_000,
    kmPerLitre: 3,
  });
});
