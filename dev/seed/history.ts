import type { FinanceCategory, ServiceRecord, Vehicle } from '@eixo/domain';

import type { CompanyBuilder } from './CompanyBuilder';
import { addCheck, addFreight, addPayable, addQuote, billFreight, payEntry } from './freight';
import { getCyclicItem, type Registry } from './registry';
import { addTrip, settleTrip } from './trips';

/** The last day on which a trip of the history starts. Later work is open. */
const LAST_HISTORY_DAY_OFFSET = -4;
const REFUELLING_INTERVAL_KM = 1_500;
const OIL_CHANGE_INTERVAL_KM = 10_000;

const MONTHLY_COSTS: { category: FinanceCategory; partyName: string; centsPerTruck: number }[] = [
  { category: 'payroll', partyName: 'Folha de pagamento', centsPerTruck: 610_000 },
  { category: 'insurance', partyName: 'Seguradora Atlântica', centsPerTruck: 98_000 },
  { category: 'rent', partyName: 'Galpões Anhanguera', centsPerTruck: 135_000 },
];

function addService(
  builder: CompanyBuilder,
  { users }: Registry,
  vehicle: Vehicle,
  dayOffset: number,
  fields: Pick<ServiceRecord, 'type' | 'costCents' | 'litres' | 'supplierName'>,
): void {
  const service = builder.add('serviceRecords', dayOffset, {
    vehicleId: vehicle.id,
    authorId: users.fleet.id,
    date: builder.getDate(dayOffset),
    odometerKm: vehicle.odometerKm,
    ...fields,
  });
  service.payableId = addPayable(builder, dayOffset, dayOffset + 7, {
    source: 'service',
    category: fields.type === 'refuelling' ? 'fuel' : 'maintenance',
    partyName: fields.supplierName,
    vehicleId: vehicle.id,
    serviceRecordId: service.id,
    reference: vehicle.plate,
    amountCents: fields.costCents,
  }).id;
}

/** Adds each own truck's plans, and returns the function that services the trucks that are due on a day. */
function planFleetCare(
  builder: CompanyBuilder,
  registry: Registry,
  firstDayOffset: number,
): (dayOffset: number) => void {
  const trucks = registry.crews.flatMap(({ vehicle }, index) => {
    if (!vehicle.owned) return [];
    const baseline = { vehicleId: vehicle.id, lastKm: vehicle.odometerKm };
    builder.add('maintenancePlans', firstDayOffset, {
      ...baseline,
      type: 'inspection',
      everyKm: null,
      everyDays: 180,
      lastDate: builder.getDate(-183 + ((index * 12) % 170)),
    });
    const oilPlan = builder.add('maintenancePlans', firstDayOffset, {
      ...baseline,
      everyKm: OIL_CHANGE_INTERVAL_KM,
      lastDate: builder.getDate(firstDayOffset),
    });
    return [{ vehicle, oilPlan, refuelledKm: vehicle.odometerKm }];
  });

  return (dayOffset) => {
    for (const truck of trucks) {
      const { vehicle, oilPlan } = truck;
      if (vehicle.odometerKm - truck.refuelledKm >= REFUELLING_INTERVAL_KM) {
        const litres = Math.round(
          (vehicle.odometerKm - truck.refuelledKm) / (builder.pickInteger(22, 28) / 10),
        );
        addService(builder, registry, vehicle, dayOffset, {
          type: 'refuelling',
          litres,
          costCents: litres * 629,
          supplierName: 'Posto Rota Sul',
        });
        truck.refuelledKm = vehicle.odometerKm;
      }
      if (vehicle.odometerKm - oilPlan.lastKm >= OIL_CHANGE_INTERVAL_KM) {
        addService(builder, registry, vehicle, dayOffset, {
          type: 'oilChange',
          litres: null,
          costCents: builder.pickInteger(140, 230) * 1_000,
          supplierName: 'Oficina Diesel Center',
        });
        Object.assign(oilPlan, { lastKm: vehicle.odometerKm, lastDate: builder.getDate(dayOffset) });
      }
    }
  };
}

function addClosedTrip(builder: CompanyBuilder, registry: Registry, dayOffset: number): void {
  const lane = builder.pickItem(registry.lanes);
  const crew = getCyclicItem(registry.crews, builder.lastNumbers.trips);
  const freights = Array.from({ length: builder.pickInteger(crew.aggregate ? 2 : 1, 3) }, () =>
    addFreight(builder, lane, dayOffset, builder.pickBoolean(0.3)),
  );
  if (builder.pickBoolean(0.3))
    addQuote(
      builder,
      builder.pickItem(registry.lanes),
      dayOffset - 5,
      builder.pickItem(['rejected', 'expired']),
    );

  for (const freight of freights) {
    addCheck(builder, freight.load, registry.users.checker, dayOffset);
    const receivable = billFreight(builder, freight, dayOffset);
    const isLate = dayOffset > -100 && builder.pickBoolean(0.06);
    const paymentDayOffset = dayOffset + builder.pickInteger(18, 32);
    if (!isLate && paymentDayOffset < 0) payEntry(builder, receivable, paymentDayOffset);
  }
  const trip = addTrip(builder, {
    lane,
    crew,
    loads: freights.map(({ load }) => load),
    dayOffset,
    status: 'closed',
  });
  if (crew.aggregate) settleTrip(builder, trip, dayOffset + 2);
}

export function addHistory(
  builder: CompanyBuilder,
  registry: Registry,
  { dayCount, tripsPerDay }: { dayCount: number; tripsPerDay: number },
): void {
  const serviceFleet = planFleetCare(builder, registry, -dayCount);

  for (let dayOffset = -dayCount; dayOffset <= LAST_HISTORY_DAY_OFFSET; dayOffset++) {
    const tripCount = Math.round((tripsPerDay * builder.pickInteger(30, 170)) / 100);
    for (let index = 0; index < tripCount; index++) addClosedTrip(builder, registry, dayOffset);
    serviceFleet(dayOffset + 1);
  }
  for (let dayOffset = -dayCount; dayOffset <= 30; dayOffset++) {
    if (!builder.getDate(dayOffset).endsWith('-05')) continue;
    for (const { centsPerTruck, ...cost } of MONTHLY_COSTS) {
      addPayable(builder, dayOffset - 10, dayOffset, {
        ...cost,
        amountCents: centsPerTruck * registry.crews.length,
      });
    }
  }
}
