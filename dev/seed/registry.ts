import {
  type Aggregate,
  type Customer,
  type Driver,
  isValidTaxId,
  removeAccents,
  type Role,
  type User,
  type Vehicle,
} from '@eixo/domain';

import type { CompanyBuilder } from './CompanyBuilder';

// Every name and identifier here is invented.
const CUSTOMER_PROFILES = [
  {
    name: 'Móveis Aurora',
    cargo: 'Móveis de escritório',
    city: 'Campinas, SP',
    destination: 'Curitiba, PR',
    distanceKm: 500,
  },
  {
    name: 'Grãos do Vale',
    cargo: 'Soja ensacada',
    city: 'Uberaba, MG',
    destination: 'Santos, SP',
    distanceKm: 562,
  },
  {
    name: 'Tintas Horizonte',
    cargo: 'Tintas e vernizes',
    city: 'Joinville, SC',
    destination: 'Betim, MG',
    distanceKm: 1094,
  },
  {
    name: 'Papel Norte',
    cargo: 'Bobinas de papel',
    city: 'Anápolis, GO',
    destination: 'Guarulhos, SP',
    distanceKm: 968,
  },
  {
    name: 'Cerâmica Paraíba',
    cargo: 'Pisos cerâmicos',
    city: 'Taubaté, SP',
    destination: 'Niterói, RJ',
    distanceKm: 318,
  },
  {
    name: 'Laticínios Bela Serra',
    cargo: 'Leite longa vida',
    city: 'Pouso Alegre, MG',
    destination: 'Sorocaba, SP',
    distanceKm: 287,
  },
  {
    name: 'Indústria e Comércio de Autopeças São Cristóvão',
    cargo: 'Autopeças',
    city: 'São Bernardo do Campo, SP',
    destination: 'São José dos Pinhais, PR',
    distanceKm: 421,
  },
  {
    name: 'Bebidas Ipê',
    cargo: 'Água mineral',
    city: 'Jundiaí, SP',
    destination: 'Londrina, PR',
    distanceKm: 531,
  },
];
const FIRST_NAMES = ['Paulo', 'João', 'Sérgio', 'Edna', 'Valdir', 'Luciana', 'Otávio'];
const LAST_NAMES = ['Teixeira', 'Ribeiro', 'Matos', 'Farias', 'Queiroz'];
const TRUCK_MODELS = ['Volvo VM 290', 'Scania P 320', 'Mercedes-Benz Atego 3030', 'VW Constellation 30.320'];
const FIRST_PLATES = ['RKT4B27', 'FQA7H15', 'DMV2C90'];
const USER_NAMES: Record<Role, string> = {
  manager: 'Marina Alves',
  dispatcher: 'Diego Prado',
  checker: 'Carlos Nunes',
  fleet: 'Renata Lopes',
};

export const DEMO_RATES = { ratePerKm: 4, ratePerTon: 30, adValoremPct: 0.3, feesCents: 5_000 };

export interface Lane {
  customer: Customer;
  cargo: string;
  destination: string;
  distanceKm: number;
}

export type Crew =
  | { vehicle: Vehicle; driver: Driver; aggregate: null }
  | { vehicle: Vehicle; driver: null; aggregate: Aggregate };

export interface Registry {
  users: Record<Role, User>;
  lanes: Lane[];
  /** Every fourth truck belongs to an aggregate. */
  crews: Crew[];
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function createTaxId(builder: CompanyBuilder, length: 11 | 14): string {
  const body = length === 11 ? builder.random.string.numeric(9) : `${builder.random.string.numeric(8)}0001`;
  const candidates = Array.from({ length: 100 }, (_, digits) => body + String(digits).padStart(2, '0'));
  return candidates.find(isValidTaxId) ?? createTaxId(builder, length);
}

function addLane(builder: CompanyBuilder, dayOffset: number, index: number): Lane {
  const { name, city, ...route } = getCyclicItem(CUSTOMER_PROFILES, index);
  const branchNumber = Math.floor(index / CUSTOMER_PROFILES.length);
  const customer = builder.add('customers', dayOffset, {
    name: branchNumber > 0 ? `${name} ${branchNumber + 1}` : name,
    city,
    taxId: createTaxId(builder, 14),
    phone: `(11) 5555-${builder.random.string.numeric(4)}`,
    email: `financeiro@${removeAccents(name).toLowerCase().split(' ').slice(0, 3).join('')}.test`,
  });
  return { customer, ...route };
}

function addCrew(builder: CompanyBuilder, dayOffset: number, index: number): Crew {
  const isAggregate = index % 4 === 3;
  const vehicle = builder.add('vehicles', dayOffset, {
    plate: FIRST_PLATES[index] ?? builder.random.helpers.replaceSymbols('???#?##'),
    model: getCyclicItem(TRUCK_MODELS, index),
    owned: !isAggregate,
    odometerKm: builder.pickInteger(80_000, 240_000),
  });
  const person = {
    name: `${getCyclicItem(FIRST_NAMES, index + 4)} ${getCyclicItem(LAST_NAMES, index + 2)}`,
    taxId: createTaxId(builder, 11),
    phone: `(19) 95555-${builder.random.string.numeric(4)}`,
  };
  if (!isAggregate) return { vehicle, driver: builder.add('drivers', dayOffset, person), aggregate: null };

  const aggregate = builder.add('aggregates', dayOffset, {
    ...person,
    vehicleId: vehicle.id,
    rntrc: builder.random.string.numeric(8),
  });
  builder.add('aggregateBankAccounts', dayOffset, {
    id: aggregate.id,
    pixKey: { kind: 'cpf', value: aggregate.taxId },
  });
  return { vehicle, driver: null, aggregate };
}

export function addRegistry(
  builder: CompanyBuilder,
  dayOffset: number,
  options: { customerCount: number; truckCount: number; emailDomain: string },
): Registry {
  const { companyId } = builder;
  builder.add('companies', dayOffset, { id: companyId, pixKey: { kind: 'cnpj', value: '11222333000181' } });
  builder.add('companyRates', dayOffset, { id: companyId, ...DEMO_RATES });
  const addUser = (role: Role): User =>
    builder.add('users', dayOffset, {
      role,
      name: USER_NAMES[role],
      email: `${role}@${options.emailDomain}`,
    });

  return {
    users: {
      manager: addUser('manager'),
      dispatcher: addUser('dispatcher'),
      checker: addUser('checker'),
      fleet: addUser('fleet'),
    },
    lanes: Array.from({ length: options.customerCount }, (_, index) => addLane(builder, dayOffset, index)),
    crews: Array.from({ length: options.truckCount }, (_, index) => addCrew(builder, dayOffset, index)),
  };
}
