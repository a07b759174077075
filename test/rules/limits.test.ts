import { randomUUID } from 'node:crypto';

import {
  addCalendarDays,
  BODY_TYPES,
  BRAZILIAN_TIME_ZONES,
  EMPTY_ADDRESS,
  FINANCE_CATEGORIES,
  getBusinessDate,
  LIMITS,
  MAX_INSTALMENT_COUNT,
  pixKeySchema,
  SERVICE_TYPES,
  VEHICLE_KINDS,
} from '@eixo/domain';

import { adminFirestore } from '../../dev/admin';
import { buildInvoiceKey, buildRecord, buildStop, getRelativeDate } from '../../dev/seed/recordBuilders';
import { TestCompany } from '../support/testCompany';
import { CLIENT_CREATES, CLIENT_UPDATES, overrideFields } from './clientWrites';
import { commitAs, isAllowed } from './rulesSupport';

const PARTY = { name: 'Móveis Aurora', taxId: '', stateRegistration: '', address: EMPTY_ADDRESS };
const READING = { date: '2027-01-01', odometerKm: 1 };
const VEHICLE_ODOMETER_KM = buildRecord('vehicles', 'company').odometerKm;

const WRITE_BUILDERS = {
  ...CLIENT_UPDATES,
  ...CLIENT_CREATES,
  users: async () => [['update', `users/${company.manager.id}`, {}]],
};

let company: TestCompany;

beforeAll(async () => {
  company = await TestCompany.create();
});

/** Whether the rules allow an otherwise valid write to `collection` that has `value` in `field`. */
async function canWriteValue(collection: string, field: string, value: unknown): Promise<boolean> {
  const writes = overrideFields(await WRITE_BUILDERS[collection](company), collection, { [field]: value });
  return isAllowed(commitAs(company.manager, ...writes));
}

const buildText = (length: number) => 'ã'.repeat(length);
const buildNumber = (value: number) => value;
const buildListOf = (item: unknown) => (length: number) => Array(length).fill(item);

function listLimitCases(limit: number, buildValue, fieldsByCollection: Record<string, string[]>) {
  return Object.entries(fieldsByCollection).flatMap(([collection, fields]) =>
    fields.map((field) => [collection, field, limit, buildValue]),
  );
}

test.each([
  ...listLimitCases(LIMITS.nameLength, buildText, {
    companies: ['name', 'city', 'phone', 'email'],
    users: ['name'],
    customers: ['name', 'city', 'phone', 'email', 'stateRegistration'],
    quotes: ['origin', 'destination'],
    loads: ['description', 'origin', 'destination', 'productCode'],
    aggregates: ['name', 'phone'],
    aggregateBankAccounts: ['bankInfo'],
    drivers: ['name', 'phone'],
    financeEntries: ['partyName', 'description'],
    vehicles: ['model'],
  }),
  ...listLimitCases(LIMITS.nameLength, (length) => ({ ...EMPTY_ADDRESS, street: buildText(length) }), {
    customers: ['address'],
  }),
  ...listLimitCases(LIMITS.nameLength, (length) => ({ ...PARTY, name: buildText(length) }), {
    loads: ['sender', 'recipient'],
  }),
  ...listLimitCases(LIMITS.nameLength, (length) => ({ kind: 'email', value: buildText(length) }), {
    companies: ['pixKey'],
    aggregateBankAccounts: ['pixKey'],
  }),
  ...listLimitCases(LIMITS.noteLength, buildText, { payments: ['note'], collectionNotes: ['text'] }),
  ...listLimitCases(LIMITS.amountCents, buildNumber, {
    companyRates: ['feesCents'],
    quotes: ['cargoValueCents', 'tollsCents', 'feesCents', 'totalCents'],
    loads: ['cargoValueCents'],
    loadCharges: ['amountCents'],
    trips: ['agreedFreightCents'],
    financeEntries: ['amountCents'],
  }),
  ...listLimitCases(LIMITS.quantity, buildNumber, {
    companyRates: ['ratePerKm', 'ratePerTon'],
    quotes: ['distanceKm', 'weightKg'],
    loads: ['volumeCount', 'weightKg'],
    vehicles: ['capacityKg', 'tareKg', 'odometerKm'],
    maintenancePlans: ['everyKm'],
  }),
  ...listLimitCases(LIMITS.dayCount, buildNumber, {
    companies: ['paymentTermsDays', 'quoteValidityDays'],
    customers: ['paymentTermsDays'],
    maintenancePlans: ['everyDays'],
  }),
  ...listLimitCases(100, buildNumber, { companyRates: ['adValoremPct'], quotes: ['adValoremPct'] }),
  ['vehicles', 'axleCount', 12, buildNumber],
  ['maintenancePlans', 'lastKm', VEHICLE_ODOMETER_KM, buildNumber],
  ['vehicles', 'odometerReadings', LIMITS.quantity, (odometerKm) => [{ ...READING, odometerKm }]],
  ['loads', 'invoiceKeys', LIMITS.nameLength, (length) => [buildInvoiceKey(1), buildText(length)]],
  ['trips', 'trailerIds', 128, (length) => ['a'.repeat(length)]],
  ['trips', 'crossedStates', 2, (length) => ['M'.repeat(length)]],
  ['loads', 'invoiceKeys', LIMITS.invoiceKeysPerLoad, buildListOf(buildInvoiceKey(1))],
  ['trips', 'stops', LIMITS.stopsPerTrip, buildListOf(buildStop('Santos, SP', 1))],
  ['trips', 'trailerIds', 3, buildListOf('trailer')],
  ['trips', 'crossedStates', 25, buildListOf('MG')],
])('%s.%s is allowed at %i and denied one past it', async (collection, field, limit, buildValue) => {
  expect({
    atLimit: await canWriteValue(collection, field, buildValue(limit)),
    pastLimit: await canWriteValue(collection, field, buildValue(limit + 1)),
  }).toEqual({ atLimit: true, pastLimit: false });
});

test.each([
  ['companies', 'paymentTermsDays', 0],
  ['quotes', 'tollsCents', 0],
  ['quotes', 'weightKg', 0],
  ['financeEntries', 'amountCents', 1],
  ['vehicles', 'axleCount', 1],
  ['maintenancePlans', 'everyKm', 1],
  ['maintenancePlans', 'everyDays', 1],
])('%s.%s is allowed at %i and denied one below it', async (collection, field, minimum) => {
  expect({
    atMinimum: await canWriteValue(collection, field, minimum),
    belowMinimum: await canWriteValue(collection, field, minimum - 1),
  }).toEqual({ atMinimum: true, belowMinimum: false });
});

test.each([
  ['companies', 'timeZone', BRAZILIAN_TIME_ZONES],
  ['companies', 'pixKey', pixKeySchema.shape.kind.options.map((kind) => ({ kind, value: 'key' }))],
  ['customers', 'taxId', ['12345678909', '11222333000181', '12ABC34501DE35']],
  ['financeEntries', 'category', FINANCE_CATEGORIES],
  ['vehicles', 'kind', VEHICLE_KINDS],
  ['vehicles', 'bodyType', BODY_TYPES],
  ['maintenancePlans', 'type', SERVICE_TYPES],
])('%s.%s allows each value of the domain and denies another', async (collection, field, values) => {
  const allowedValues = [];
  for (const value of [...values, 'America/Unknown']) {
    if (await canWriteValue(collection, field, value)) allowedValues.push(value);
  }
  expect(allowedValues).toEqual(values);
});

test.each([
  ['customers', 'name', ''],
  ['customers', 'address', {}],
  ['customers', 'address', { ...EMPTY_ADDRESS, postalCode: '1234567' }],
  ['customers', 'address', { ...EMPTY_ADDRESS, plan: 'premium' }],
  ['loads', 'sender', { ...PARTY, address: null }],
  ['aggregates', 'rntrc', '1234567'],
  ['collectionNotes', 'text', ''],
  ['financeEntries', 'dueDate', '2027-13-01'],
  ['financeEntries', 'dueDate', '2027-02-29'],
  ['financeEntries', 'dueDate', '2100-02-29'],
  ['financeEntries', 'dueDate', '2027-04-31'],
  ['financeEntries', 'createdAt', 'yesterday'],
  ['financeEntries', 'createdAt', '2027-02-30T12:00:00.000Z'],
  ['loadCharges', 'amountCents', 0.5],
  ['loads', 'invoiceKeys', buildInvoiceKey(1)],
  ['loads', 'invoiceKeys', [buildInvoiceKey(1), 1]],
  ['loads', 'invoiceKeys', [null]],
  ['loads', 'invoiceKeys', [{}]],
  ['trips', 'stops', 'Santos, SP'],
  ['trips', 'trailerIds', [1]],
  ['trips', 'trailerIds', ['vehicles/trailer']],
  ['trips', 'crossedStates', ['MG SP']],
  ['vehicles', 'odometerReadings', [null]],
  ['vehicles', 'odometerReadings', [{ ...READING, date: 'yesterday' }]],
  ['vehicles', 'odometerReadings', [{ ...READING, odometerKm: '1' }]],
  ['vehicles', 'odometerReadings', [READING, null]],
])('%s.%s is denied as %j', async (collection, field, value) => {
  expect(await canWriteValue(collection, field, value)).toBe(false);
});

test.each(['2027-02-28', '2028-02-29', '2000-02-29', '2027-04-30', '2027-12-31'])(
  'the date %s is allowed',
  async (date) => {
    expect(await canWriteValue('financeEntries', 'dueDate', date)).toBe(true);
  },
);

test('a vehicle takes a 30th reading and no 31st', async () => {
  const [[, path]] = await CLIENT_UPDATES.vehicles(company);
  const readings = Array.from({ length: 31 }, (_, odometerKm) => ({ ...READING, odometerKm }));
  await adminFirestore.doc(path).update({ odometerReadings: readings.slice(0, 29) });
  const canWriteReadings = (length: number) =>
    isAllowed(commitAs(company.manager, ['update', path, { odometerReadings: readings.slice(0, length) }]));
  expect([await canWriteReadings(30), await canWriteReadings(31)]).toEqual([true, false]);
});

test('instalment 60 is allowed and instalment 61 is denied', async () => {
  const canWriteInstalment = (instalmentNumber: number) => {
    const entry = buildRecord('financeEntries', company.id, { id: `${randomUUID()}-${instalmentNumber}` });
    return isAllowed(commitAs(company.manager, ['set', `financeEntries/${entry.id}`, entry]));
  };
  expect([
    await canWriteInstalment(MAX_INSTALMENT_COUNT),
    await canWriteInstalment(MAX_INSTALMENT_COUNT + 1),
  ]).toEqual([true, false]);
});

test('a plan’s last date can be today in Brazil’s first time zone, and not the day after', async () => {
  const today = getBusinessDate(new Date(), 'America/Noronha');
  expect([
    await canWriteValue('maintenancePlans', 'lastDate', today),
    await canWriteValue('maintenancePlans', 'lastDate', addCalendarDays(today, 1)),
  ]).toEqual([true, false]);
});

describe('a stored plan whose last km and date are past their limits', () => {
  test.each([
    [{ everyKm: 5_000 }, true],
    [{ lastKm: VEHICLE_ODOMETER_KM + 1 }, false],
    [{ lastDate: getRelativeDate(2) }, false],
  ])('takes the change %j: %s', async (changes, expectedIsAllowed) => {
    const plan = await company.add('maintenancePlans', {
      vehicleId: (await company.add('vehicles')).id,
      lastKm: VEHICLE_ODOMETER_KM + 9,
      lastDate: getRelativeDate(9),
    });
    const request = commitAs(company.manager, ['update', `maintenancePlans/${plan.id}`, changes]);
    expect(await isAllowed(request)).toBe(expectedIsAllowed);
  });
});

// Firestore evaluates at most 1,000 expressions per request, and this write needs the most.
test('a load that a quote creates with both parties is allowed', async () => {
  const [[, loadPath, load], counterWrite] = await CLIENT_CREATES.loads(company);
  const quote = await company.add('quotes');
  const fields = {
    status: 'ready',
    quoteId: quote.id,
    customerId: (await company.add('customers')).id,
    volumeCount: 1,
    weightKg: 1,
    cargoValueCents: 1,
    invoiceKeys: [buildInvoiceKey(1)],
    sender: PARTY,
    recipient: PARTY,
  };
  const request = commitAs(
    company.manager,
    ['set', loadPath, { ...load, ...fields }],
    ['update', `quotes/${quote.id}`, { status: 'accepted', loadId: load.id }],
    counterWrite,
  );
  expect(await isAllowed(request)).toBe(true);
});

test('a trip with every reference and every list full is allowed', async () => {
  const addId = async (collection) => (await company.add(collection)).id;
  const writes = overrideFields(await CLIENT_CREATES.trips(company), 'trips', {
    vehicleId: await addId('vehicles'),
    driverId: await addId('drivers'),
    aggregateId: await addId('aggregates'),
    trailerIds: Array.from({ length: 3 }, () => randomUUID()),
    crossedStates: Array(25).fill('MG'),
    stops: Array(LIMITS.stopsPerTrip).fill(buildStop('Santos, SP', 1)),
  });
  expect(await isAllowed(commitAs(company.manager, ...writes))).toBe(true);
});
