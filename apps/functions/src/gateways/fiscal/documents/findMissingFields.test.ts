import { type Address, EMPTY_FISCAL_SETTINGS, type FiscalSettingsFields } from '@eixo/domain';

import { buildInvoiceKey } from '../../../../../../dev/seed/recordBuilders';
import {
  ADDRESSES,
  buildAggregateCrew,
  buildManifestLoad,
  buildManifestSubject,
  buildTransportSubject,
  COMPLETE_SETTINGS,
  RECIPIENT,
  SENDER,
} from '../../../../../../test/fixtures/fiscalSubjects';
import type { FiscalSubject } from '../FiscalGateway';
import { findMissingFields } from './findMissingFields';

const transport = buildTransportSubject();
const manifest = buildManifestSubject();
const aggregateManifest = buildManifestSubject(buildAggregateCrew());

function listFields(
  subject: FiscalSubject,
  settings: Partial<FiscalSettingsFields> = {},
  now = new Date(),
): string[] {
  return findMissingFields(subject, { ...COMPLETE_SETTINGS, ...settings }, now).map(
    ({ collection, field }) => `${collection}.${field}`,
  );
}

function buildDelivery(address: Address) {
  return buildTransportSubject({ recipient: { ...RECIPIENT, address } });
}

test('an empty set-up lacks the certificate, registration and rates of a CT-e', () => {
  expect(listFields(transport, EMPTY_FISCAL_SETTINGS)).toEqual(
    ['certificate', 'legalName', 'stateRegistration', 'rntrc', 'address', 'icmsRates', 'ibsCbsRates'].map(
      (field) => `fiscalSettings.${field}`,
    ),
  );
});

test.each([
  ['simples', ['simplesRates']],
  ['simplesRegular', ['ibsCbsRates', 'simplesRates']],
] as const)('a CT-e under %s needs %j', (taxRegime, expectedFields) => {
  const settings = {
    taxRegime,
    icmsIntrastatePct: null,
    cbsPct: null,
    simplesCbsPct: null,
    simplesIcmsPct: null,
  };
  expect(listFields(transport, settings)).toEqual(expectedFields.map((field) => `fiscalSettings.${field}`));
});

test('an expired certificate is missing', () => {
  expect(listFields(transport, {}, new Date('2100-01-01'))).toEqual(['fiscalSettings.certificate']);
});

test('only a manifest needs the insurance', () => {
  const settings = { policyNumber: '' };
  expect([listFields(transport, settings), listFields(manifest, settings)]).toEqual([
    [],
    ['fiscalSettings.insurance'],
  ]);
});

test('a missing field names its record', () => {
  const vehicle = { ...manifest.vehicle, tareKg: null };
  expect(findMissingFields({ ...manifest, vehicle }, COMPLETE_SETTINGS, new Date())).toEqual([
    { field: 'tare', collection: 'vehicles', id: vehicle.id, recordName: 'RKT4B27' },
  ]);
});

test.each<[string, FiscalSubject, string[]]>([
  ['no charge', { ...transport, chargeCents: null }, ['loads.charge']],
  ['no recipient', buildTransportSubject({ recipient: null }), ['loads.recipient', 'loads.recipientAddress']],
  ['a wrong check digit', buildTransportSubject({ invoiceKeys: ['1'.repeat(44)] }), ['loads.invoiceKeys']],
  [
    'a repeated key',
    buildTransportSubject({ invoiceKeys: [1, 1].map(buildInvoiceKey) }),
    ['loads.invoiceKeys'],
  ],
  [
    'a third-party payer without an address',
    {
      ...transport,
      customer: { ...transport.customer, taxId: '45723174000110', stateRegistration: '12345' },
    },
    ['customers.address'],
  ],
  [
    'freight inside another state',
    buildTransportSubject({ sender: { ...SENDER, address: ADDRESSES.londrina } }),
    ['fiscalSettings.otherStateIcmsRate'],
  ],
  ['no driver', { ...manifest, driver: null }, ['trips.driver']],
  ['no loads', { ...manifest, loads: [] }, ['trips.loads']],
  ['a tractor alone', { ...aggregateManifest, trailers: [] }, ['trips.trailer']],
  ['a vehicle without its owner', { ...aggregateManifest, aggregate: null }, ['trips.aggregate']],
  ['no CIOT', { ...aggregateManifest, trip: { ...aggregateManifest.trip, ciotCode: null } }, ['trips.ciot']],
  ['an aggregate without Pix', { ...aggregateManifest, aggregateBankAccount: null }, ['aggregates.pixKey']],
  [
    'a gap between states',
    { ...manifest, loads: [buildManifestLoad(buildDelivery(ADDRESSES.salvador))] },
    ['trips.crossedStates'],
  ],
  [
    'a CT-e of the other environment',
    { ...manifest, loads: [buildManifestLoad(transport, { environment: 'production' })] },
    ['loads.transportDocument'],
  ],
  [
    'a full truckload without an NCM',
    { ...manifest, loads: [buildManifestLoad(buildTransportSubject({ productCode: '' }))] },
    ['loads.productCode'],
  ],
])('reports %s', (_title, subject, expectedFields) => {
  expect(listFields(subject)).toEqual(expectedFields);
});

test.each<[string, FiscalSubject]>([
  ['municipalFreight', buildDelivery(ADDRESSES.campinas)],
  ['internationalFreight', buildDelivery({ ...ADDRESSES.curitiba, state: 'EX' })],
  ['individualIssuer', { ...transport, company: { ...transport.company, taxId: '12345678909' } }],
  ['nonContributorPayer', { ...transport, customer: { ...transport.customer, taxId: '12345678909' } }],
  ['letteredCnpjManifest', { ...manifest, company: { ...manifest.company, taxId: '12ABC34501DE35' } }],
  ['trailerAsVehicle', { ...manifest, vehicle: { ...manifest.vehicle, kind: 'trailer' } }],
  [
    'severalUnloadingStates',
    { ...manifest, loads: [...manifest.loads, buildManifestLoad(buildDelivery(ADDRESSES.salvador))] },
  ],
])('refuses %s by name', (name, subject) => {
  expect(() => listFields(subject)).toThrow(`sefaz.${name}`);
});

test('a manifest loads in at most 50 cities', () => {
  const loads = Array.from({ length: 51 }, (_, index) => {
    const address = { ...ADDRESSES.campinas, cityCode: String(3_500_000 + index) };
    return buildManifestLoad(buildTransportSubject({ sender: { ...SENDER, address } }));
  });
  expect(listFields({ ...manifest, loads: loads.slice(1) })).toEqual([]);
  expect(() => listFields({ ...manifest, loads })).toThrow('sefaz.tooManyLoadingCities');
});
