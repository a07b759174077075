import { getMunicipalities } from '@brazilian-utils/brazilian-utils/get-municipalities';
import {
  type Address,
  BODY_TYPES,
  type FiscalSettingsFields,
  isValidTaxId,
  NEIGHBOURING_STATES,
  type Party,
  type Vehicle,
} from '@eixo/domain';
import { fakerPT_BR as faker } from '@faker-js/faker';

import type {
  DocumentIdentity,
  FiscalSubject,
  ManifestSubject,
  TransportSubject,
} from '../../apps/functions/src/gateways/fiscal/FiscalGateway';
import { buildInvoiceKey, buildRecord } from '../../dev/seed/recordBuilders';
import {
  buildManifestLoad,
  buildManifestSubject,
  buildTransportSubject,
  COMPLETE_SETTINGS,
} from '../fixtures/fiscalSubjects';

const SEED = 20_270_111;
const STATES = Object.keys(NEIGHBOURING_STATES);
const CITIES = getMunicipalities();

/** What people type and paste: markup characters, smart punctuation, emoji, line breaks and long text. */
const TEXT_SUFFIXES = [
  '',
  ' & Cia',
  ' <Filial 2>',
  ' “D’Ávila” – Sul',
  ' 🚚',
  '\n  Galpão\t3 ',
  ' Łódź',
  ' ação'.repeat(25),
];

export interface ConformanceCase {
  subject: FiscalSubject;
  parameters: DocumentIdentity & { settings: FiscalSettingsFields; randomCode: string };
  cancellationReason: string;
}

const pickItem = <Item>(items: readonly Item[]): Item => faker.helpers.arrayElement(items);
const pickInteger = (min: number, max: number): number => faker.number.int({ min, max });
const varyText = (text: string): string => text + pickItem(TEXT_SUFFIXES);

function generateTaxId(kind: 'cpf' | 'cnpj' | 'letteredCnpj'): string {
  const body =
    kind === 'letteredCnpj'
      ? faker.string.alphanumeric({ length: 12, casing: 'upper' })
      : faker.string.numeric(kind === 'cpf' ? 9 : 12);
  const candidates = Array.from({ length: 100 }, (_, digits) => body + String(digits).padStart(2, '0'));
  return candidates.find(isValidTaxId) ?? generateTaxId(kind);
}

function generateAddress(state: string, excludedCityCode = ''): Address {
  const city = pickItem(
    CITIES.filter(({ stateCode, code }) => stateCode === state && code !== excludedCityCode),
  );
  return {
    street: varyText(faker.location.street()),
    number: pickItem(['', '1', 'km 12,5', 's/n']),
    district: varyText('Centro'),
    postalCode: faker.string.numeric(8),
    cityCode: city.code,
    cityName: city.name,
    state,
  };
}

function generateParty(address: Address, stateRegistrations = ['', 'isento', '110.042.490.114']): Party {
  return {
    name: varyText(faker.company.name()),
    taxId: generateTaxId(pickItem(['cpf', 'cnpj', 'cnpj', 'letteredCnpj'])),
    stateRegistration: pickItem(stateRegistrations),
    address,
  };
}

/** A walk across borders. Brasília is its state's only city, so a route never stays inside DF. */
function generateRoute(issuerState: string): string[] {
  let state = pickItem([issuerState, issuerState, pickItem(STATES)]);
  const route = [state];
  for (let index = pickItem([0, 1, 1, 2, 5]); index > 0 || (route[0] === 'DF' && state === 'DF'); index--) {
    state = pickItem(NEIGHBOURING_STATES[state] ?? []);
    route.push(state);
  }
  return route;
}

function generateSettings(state: string): FiscalSettingsFields {
  return {
    ...COMPLETE_SETTINGS,
    environment: pickItem(['test', 'production']),
    legalName: varyText(faker.company.name()),
    address: generateAddress(state),
    taxRegime: pickItem(['normal', 'normal', 'simples', 'simplesRegular']),
    icmsIntrastatePct: pickItem([0, 12, 20.5]),
    icmsOtherStateRates: STATES.map((otherState) => ({
      state: otherState,
      ratePct: pickItem([0, 17, 19.5]),
    })),
    cbsPct: pickItem([0, 0.9, 10.4, 8.7654]),
    insurerName: varyText('Seguradora Horizonte'),
    ...(faker.datatype.boolean() && {
      technicalContactName: varyText(faker.person.fullName()),
      technicalContactTaxId: generateTaxId('cnpj'),
      technicalContactEmail: 'suporte@eixo.test',
      technicalContactPhone: '19955550100',
    }),
  };
}

function generateTransportSubject(route: string[], { taxRegime }: FiscalSettingsFields): TransportSubject {
  const payerRole = pickItem(['sender', 'recipient', 'thirdParty'] as const);
  // Interstate freight that a non-contributor pays is outside the gateway's scope.
  const registrations = taxRegime === 'normal' && route[0] !== route.at(-1) ? ['1234567850'] : undefined;
  const sender = generateParty(generateAddress(String(route[0])));
  const parties = {
    sender,
    recipient: generateParty(generateAddress(String(route.at(-1)), sender.address.cityCode), registrations),
    thirdParty: generateParty(generateAddress(pickItem(STATES)), registrations),
  };
  const firstInvoiceNumber = pickInteger(1, 900_000);
  const subject = buildTransportSubject({
    number: pickInteger(1, 999_999),
    sender,
    recipient: parties.recipient,
    description: varyText(faker.commerce.productName()),
    volumeCount: pickItem([null, 1, 4_800]),
    weightKg: pickItem([0.001, 850.5, pickInteger(1, 74_000)]),
    cargoValueCents: pickItem([1, 4_100_920, pickInteger(100, 100_000_000_000)]),
    invoiceKeys: Array.from({ length: pickItem([1, 1, 3, 60]) }, (_, index) =>
      buildInvoiceKey(firstInvoiceNumber + index),
    ),
  });
  return {
    ...subject,
    customer: { ...subject.customer, ...parties[payerRole], paymentTermsDays: pickItem([null, 0, 45]) },
    chargeCents: pickItem([1, 307_000, pickInteger(100, 10_000_000)]),
  };
}

function generateVehicle(kind: Vehicle['kind'], owned: boolean): Vehicle {
  return buildRecord('vehicles', 'company', {
    kind,
    owned,
    plate: faker.helpers.replaceSymbols(pickItem(['???####', '???#?##'])),
    bodyType: pickItem(BODY_TYPES),
    tareKg: pickItem([0, 1_450.5, 9_000]),
    capacityKg: kind === 'trailer' ? 32_000 : pickItem([null, 14_000]),
    licenseState: pickItem(['', pickItem(STATES)]),
  });
}

function generateManifestSubject(route: string[], settings: FiscalSettingsFields): ManifestSubject {
  const hasAggregate = faker.datatype.boolean();
  const kind = pickItem(['truck', 'lightTruck', 'tractor', 'tractor', 'van', 'utility'] as const);
  const aggregate = {
    name: varyText(faker.person.fullName()),
    taxId: generateTaxId(pickItem(['cpf', 'cnpj'])),
  };
  return buildManifestSubject({
    trip: buildRecord('trips', 'company', {
      crossedStates: route.slice(1, -1),
      ciotCode: pickItem(hasAggregate ? ['123456789012', '123456789012XK42'] : [null, '123456789012']),
      agreedFreightCents: 500_000,
      advanceCents: pickItem([0, 200_000, 500_000]),
    }),
    vehicle: generateVehicle(kind, !hasAggregate),
    trailers: Array.from({ length: kind === 'tractor' ? pickInteger(1, 3) : 0 }, () =>
      generateVehicle('trailer', !hasAggregate || faker.datatype.boolean()),
    ),
    driver: buildRecord('drivers', 'company', {
      name: varyText(faker.person.fullName()),
      taxId: generateTaxId('cpf'),
    }),
    aggregate: hasAggregate ? buildRecord('aggregates', 'company', aggregate) : null,
    aggregateBankAccount: buildRecord('aggregateBankAccounts', 'company', {
      pixKey: { kind: 'random', value: faker.string.uuid() },
    }),
    loads: Array.from({ length: pickItem([1, 1, 2, 12]) }, () =>
      buildManifestLoad(generateTransportSubject(route, settings), { environment: settings.environment }),
    ),
  });
}

/** Alternates CT-e and MDF-e, and cycles through the issuer's states. Every run gives the same cases. */
export function generateCases(caseCount: number): ConformanceCase[] {
  faker.seed(SEED);
  return Array.from({ length: caseCount }, (_, index) => {
    const settings = generateSettings(String(STATES[index % STATES.length]));
    const route = generateRoute(settings.address.state);
    const subject = (index % 2 === 0 ? generateTransportSubject : generateManifestSubject)(route, settings);
    if (index % 10 === 0) subject.company.taxId = generateTaxId('letteredCnpj');
    const parameters = {
      settings,
      environment: settings.environment,
      series: pickItem([0, 1, 889]),
      number: pickItem([1, pickInteger(2, 99_999_999)]),
      issuedAt: faker.date.between({ from: '2027-01-01T00:00:00Z', to: '2028-12-31T00:00:00Z' }),
      randomCode: faker.string.numeric(8),
    };
    return { subject, parameters, cancellationReason: varyText('Erro no valor do frete') };
  });
}
