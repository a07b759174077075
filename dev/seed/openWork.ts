import type {
  Aggregate,
  Conference,
  Customer,
  Driver,
  FinanceEntry,
  Load,
  Quote,
  Trip,
  Vehicle,
} from '@eixo/domain';

import type { CompanyBuilder } from './CompanyBuilder';
import {
  addCheck,
  addFreight,
  addPayable,
  addQuote,
  addTransportDocument,
  billFreight,
  payEntry,
} from './freight';
import { buildStop } from './recordBuilders';
import { type Crew, getCyclicItem, type Lane, type Registry } from './registry';
import { addTrip } from './trips';

/** One record in each state that a screen can show. */
export interface Examples {
  customer: Customer;
  vehicle: Vehicle;
  driver: Driver;
  aggregate: Aggregate;
  discrepantCheck: Conference;
  quotes: Record<'draft' | 'sent' | 'expiring', Quote>;
  loads: Record<
    'draft' | 'ready' | 'awaitingCheck' | 'discrepancy' | 'rejected' | 'inTransit' | 'unbilled',
    Load
  >;
  trips: Record<'blocked' | 'ready' | 'started' | 'delivered' | 'unsettled', Trip>;
  entries: Record<'partial' | 'dueToday' | 'payable', FinanceEntry>;
}

export function addOpenWork(builder: CompanyBuilder, { users, lanes, crews }: Registry): Examples {
  const getLane = (index: number): Lane => getCyclicItem(lanes, index);
  const getOwnCrew = (index: number): Crew & { aggregate: null } =>
    getCyclicItem(
      crews.filter((crew) => crew.aggregate === null),
      index,
    );
  const aggregateCrew = getCyclicItem(
    crews.filter((crew) => crew.aggregate !== null),
    0,
  );
  const addLoad = (laneIndex: number, dayOffset: number, fields: Partial<Load> = {}): Load =>
    Object.assign(addFreight(builder, getLane(laneIndex), dayOffset, true).load, fields);

  function addBilledLoad(laneIndex: number, dayOffset: number): Load {
    const freight = addFreight(builder, getLane(laneIndex), dayOffset, true);
    addCheck(builder, freight.load, users.checker, dayOffset);
    billFreight(builder, freight, dayOffset);
    return freight.load;
  }

  const unsettled = addTrip(builder, {
    lane: getLane(1),
    crew: aggregateCrew,
    loads: [addBilledLoad(1, -3), addBilledLoad(1, -3)],
    dayOffset: -3,
    status: 'closed',
  });
  const unbilled = addLoad(4, -2);
  addCheck(builder, unbilled, users.checker, -2);
  const delivered = addTrip(builder, {
    lane: getLane(4),
    crew: getOwnCrew(3),
    loads: [unbilled],
    dayOffset: -2,
    status: 'delivered',
  });
  const inTransit = addBilledLoad(2, -1);
  const started = addTrip(builder, {
    lane: getLane(2),
    crew: getOwnCrew(1),
    loads: [inTransit, addBilledLoad(2, -1)],
    dayOffset: -1,
    status: 'started',
  });
  addTrip(builder, {
    lane: getLane(6),
    crew: getOwnCrew(2),
    loads: [addBilledLoad(6, 0)],
    dayOffset: 0,
    status: 'started',
  });

  const discrepancy = addLoad(0, 0, { volumeCount: 10, weightKg: 6_200 });
  const discrepantCheck = addCheck(builder, discrepancy, users.checker, 0, 1);
  const blocked = addTrip(builder, {
    lane: getLane(0),
    crew: aggregateCrew,
    loads: [discrepancy, addBilledLoad(0, 0)],
    dayOffset: 0,
    status: 'planned',
  });
  blocked.stops = [
    buildStop('Campinas, SP', 0),
    buildStop('Registro, SP', 286),
    buildStop('Curitiba, PR', 252),
  ];
  const ready = addTrip(builder, {
    lane: getLane(5),
    crew: getOwnCrew(4),
    loads: [addBilledLoad(5, 0)],
    dayOffset: 1,
    status: 'planned',
  });

  const rejected = addLoad(3, 0, { status: 'awaitingCheck' });
  addTransportDocument(builder, rejected, 0, {
    status: 'rejected',
    reason: 'invalid taxId',
    accessKey: null,
    protocol: null,
    issuedAt: null,
    issuedDate: null,
  });
  const loads = {
    discrepancy,
    rejected,
    inTransit,
    unbilled,
    awaitingCheck: addLoad(1, 0, { status: 'awaitingCheck' }),
    ready: addLoad(7, 0),
    draft: addLoad(6, 0, { status: 'draft', description: '', volumeCount: null, invoiceKeys: [] }),
  };

  const addReceivable = ({ customer }: Lane, dueDayOffset: number, amountCents: number): FinanceEntry =>
    builder.add('financeEntries', dueDayOffset - 15, {
      partyName: customer.name,
      customerId: customer.id,
      description: 'Diária de espera',
      amountCents,
      dueDate: builder.getDate(dueDayOffset),
    });
  const partial = addReceivable(getLane(0), -1, 100_000);
  payEntry(builder, partial, -1, 40_000);

  return {
    customer: getLane(0).customer,
    vehicle: getOwnCrew(0).vehicle,
    driver: getOwnCrew(0).driver,
    aggregate: aggregateCrew.aggregate,
    discrepantCheck,
    loads,
    trips: { blocked, ready, started, delivered, unsettled },
    quotes: {
      expiring: addQuote(builder, getLane(0), -6, 'sent'),
      sent: addQuote(builder, getLane(6), -1, 'sent'),
      draft: addQuote(builder, getLane(2), 0, 'draft'),
    },
    entries: {
      partial,
      dueToday: addReceivable(getLane(1), 0, 148_000),
      payable: addPayable(builder, -10, 0, {
        partyName: 'Pneus Bandeirantes',
        category: 'maintenance',
        amountCents: 815_000,
      }),
    },
  };
}
