import {
  BODY_TYPES,
  BRAZILIAN_TIME_ZONES,
  EMPTY_ADDRESS,
  FINANCE_CATEGORIES,
  LIMITS,
  pixKeySchema,
  SERVICE_TYPES,
  VEHICLE_KINDS,
} from '@eixo/domain';

import { buildInvoiceKey, buildStop } from '../../dev/seed/recordBuilders';
import { TestCompany } from '../support/testCompany';
import { CLIENT_CREATES, CLIENT_UPDATES, overrideFields } from './clientWrites';
import { commitAs, isAllowed } from './rulesSupport';

const PARTY = { name: 'Móveis Aurora', taxId: '', stateRegistration: '', address: EMPTY_ADDRESS };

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
    maintenancePlans: ['everyKm', 'lastKm'],
  }),
  ...listLimitCases(LIMITS.dayCount, buildNumber, {
    companies: ['paymentTermsDays', 'quoteValidityDays'],
    customers: ['paymentTermsDays'],
    maintenancePlans: ['everyDays'],
  }),
  ...listLimitCases(100, buildNumber, { companyRates: ['adValoremPct'], quotes: ['adValoremPct'] }),
  ['vehicles', 'axleCount', 12, buildNumber],
  ['vehicles', 'odometerReadings', 30, buildListOf({ date: '2027-01-01', odometerKm: 1 })],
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
  ['loadCharges', 'amountCents', 0.5],
])('%s.%s is denied as %j', async (collection, field, value) => {
  expect(await canWriteValue(collection, field, value)).toBe(false);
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
