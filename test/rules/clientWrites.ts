import { randomUUID } from 'node:crypto';

import { type CollectionName, EMPTY_LOAD } from '@eixo/domain';

import { adminFirestore } from '../../dev/admin';
import { buildRecord } from '../../dev/seed/recordBuilders';
import type { TestCompany } from '../support/testCompany';
import type { RawWrite } from './rulesSupport';

type WriteBuilders = Partial<Record<CollectionName, (company: TestCompany) => Promise<RawWrite[]>>>;

let plateCount = 0;

export function buildMetadata(company: TestCompany, id: string) {
  return { id, companyId: company.id, createdAt: new Date().toISOString() };
}

/** `writes` with `fields` merged into the write to `collection`. */
export function overrideFields(writes: RawWrite[], collection: string, fields: object): RawWrite[] {
  return writes.map(([mode, path, data]) => [
    mode,
    path,
    path.startsWith(`${collection}/`) ? { ...data, ...fields } : data,
  ]);
}

function buildCreate(company, name, overrides = {}): RawWrite {
  const record = buildRecord(name, company.id, overrides);
  return ['set', `${name}/${record.id}`, record];
}

async function buildNumberedCreate(company, name, overrides = {}): Promise<RawWrite[]> {
  const id = `${company.id}_${name}`;
  await adminFirestore.doc(`counters/${id}`).set({ ...buildMetadata(company, id), lastNumber: 6 });
  return [
    buildCreate(company, name, { number: 7, ...overrides }),
    ['update', `counters/${id}`, { lastNumber: 7 }],
  ];
}

async function buildVehicleCreate(company): Promise<RawWrite[]> {
  const plate = `ABC${Math.floor(plateCount / 100)}D${String(plateCount++ % 100).padStart(2, '0')}`;
  const vehicleId = randomUUID();
  const id = `${company.id}_${plate}`;
  return [
    buildCreate(company, 'vehicles', { id: vehicleId, plate }),
    ['set', `plateReservations/${id}`, { ...buildMetadata(company, id), vehicleId }],
  ];
}

async function buildPayment(company): Promise<RawWrite[]> {
  const entry = await company.add('financeEntries');
  const payment = buildRecord('payments', company.id, { entryId: entry.id });
  const entryChanges = {
    paidCents: payment.amountCents,
    status: 'partial',
    lastPaymentId: payment.id,
    lastPaymentDate: payment.paymentDate,
  };
  return [
    ['set', `payments/${payment.id}`, payment],
    ['update', `financeEntries/${entry.id}`, entryChanges],
  ];
}

async function buildUpdate(company, name, changes, overrides = {}): Promise<RawWrite[]> {
  return [['update', `${name}/${(await company.add(name, overrides)).id}`, changes]];
}

const addId = async (company, name) => (await company.add(name)).id;

/** A valid create for each collection in which clients create. */
export const CLIENT_CREATES: WriteBuilders = {
  customers: async (company) => [buildCreate(company, 'customers')],
  quotes: async (company) =>
    buildNumberedCreate(company, 'quotes', { customerId: await addId(company, 'customers') }),
  loads: (company) => buildNumberedCreate(company, 'loads', EMPTY_LOAD),
  loadCharges: async (company) => [
    buildCreate(company, 'loadCharges', { id: await addId(company, 'loads') }),
  ],
  trips: (company) => buildNumberedCreate(company, 'trips'),
  counters: async (company) => {
    const id = `${company.id}_trips`;
    await adminFirestore.doc(`counters/${id}`).delete();
    return [['set', `counters/${id}`, { ...buildMetadata(company, id), lastNumber: 1 }]];
  },
  aggregates: async (company) => [buildCreate(company, 'aggregates')],
  aggregateBankAccounts: async (company) => [
    buildCreate(company, 'aggregateBankAccounts', { id: await addId(company, 'aggregates') }),
  ],
  drivers: async (company) => [buildCreate(company, 'drivers')],
  financeEntries: async (company) => [buildCreate(company, 'financeEntries')],
  payments: buildPayment,
  collectionNotes: async (company) => [buildCreate(company, 'collectionNotes')],
  vehicles: buildVehicleCreate,
  plateReservations: buildVehicleCreate,
  maintenancePlans: async (company) => [
    buildCreate(company, 'maintenancePlans', { vehicleId: await addId(company, 'vehicles') }),
  ],
};

/** A valid update for each collection in which clients update a colleague's record. */
export const CLIENT_UPDATES: WriteBuilders = {
  companies: async (company) => [['update', `companies/${company.id}`, { name: randomUUID() }]],
  companyRates: async (company) => [['update', `companyRates/${company.id}`, { ratePerKm: 4.5 }]],
  counters: async (company) => (await buildNumberedCreate(company, 'trips')).slice(1),
  customers: (company) => buildUpdate(company, 'customers', { name: 'Renamed' }),
  quotes: (company) => buildUpdate(company, 'quotes', { status: 'rejected' }),
  loads: (company) => buildUpdate(company, 'loads', { description: 'Paper' }),
  loadCharges: async (company) =>
    buildUpdate(company, 'loadCharges', { amountCents: 1 }, { id: await addId(company, 'loads') }),
  trips: (company) => buildUpdate(company, 'trips', { plannedDate: '2030-01-01' }),
  aggregates: (company) => buildUpdate(company, 'aggregates', { archived: true }),
  aggregateBankAccounts: async (company) =>
    buildUpdate(
      company,
      'aggregateBankAccounts',
      { bankInfo: '' },
      { id: await addId(company, 'aggregates') },
    ),
  drivers: (company) => buildUpdate(company, 'drivers', { archived: true }),
  financeEntries: (company) => buildUpdate(company, 'financeEntries', { dueDate: '2030-01-01' }),
  maintenancePlans: (company) => buildUpdate(company, 'maintenancePlans', { everyKm: 5_000 }),
  vehicles: async (company) => {
    const writes = await buildVehicleCreate(company);
    for (const [, path, data] of writes) await adminFirestore.doc(path).set(data);
    return [['update', writes[0][1], { odometerKm: 60_000 }]];
  },
  plateReservations: async (company) => {
    const [vehicleWrite, [, path, reservation]] = await buildVehicleCreate(company);
    await adminFirestore.doc(path).set({ ...reservation, vehicleId: null });
    return [vehicleWrite, ['update', path, { vehicleId: reservation.vehicleId }]];
  },
};
