import { randomUUID } from 'node:crypto';

import {
  addCalendarDays,
  buildEntryFields,
  calculateAccessKeyCheckDigit,
  type CalendarDate,
  DEFAULT_TIME_ZONE,
  EMPTY_FISCAL_SETTINGS,
  EMPTY_LOAD,
  EMPTY_TRIP,
  getBusinessDate,
  normalizePlate,
  type RecordFields,
  type RecordOf,
  type Stop,
  SYSTEM_USER_ID,
} from '@eixo/domain';

/** Today in the default time zone, shifted by `dayOffset`. */
export function getRelativeDate(dayOffset = 0): CalendarDate {
  return addCalendarDays(getBusinessDate(new Date(), DEFAULT_TIME_ZONE), dayOffset);
}

/** A valid NF-e access key that encodes `invoiceNumber`. */
export function buildInvoiceKey(invoiceNumber: number): string {
  const body = `3527011122233300018155001${String(invoiceNumber).padStart(9, '0')}110203040`;
  return body + calculateAccessKeyCheckDigit(body);
}

export function buildStop(place: string, legKm: number): Stop {
  return { id: randomUUID(), place, legKm, latitude: null, longitude: null, needsReview: false };
}

/** Valid fields per collection. References hold placeholder ids unless a caller overrides them. */
const DEFAULT_FIELDS = {
  companies: (): RecordFields<'companies'> => ({
    name: 'Serra Azul Cargas',
    taxId: '11222333000181',
    city: 'Campinas, SP',
    phone: '(19) 5555-0100',
    email: 'contato@serraazul.test',
    timeZone: DEFAULT_TIME_ZONE,
    paymentTermsDays: 30,
    quoteValidityDays: 7,
    requireCiot: false,
    pixKey: null,
  }),
  companyRates: (): RecordFields<'companyRates'> => ({
    ratePerKm: 0,
    ratePerTon: 0,
    adValoremPct: 0,
    feesCents: 0,
  }),
  users: (): RecordFields<'users'> => ({
    name: 'Marina Alves',
    email: `${randomUUID()}@eixo.test`,
    role: 'manager',
    active: true,
    erasedAt: null,
  }),
  customers: (): RecordFields<'customers'> => ({
    name: 'Móveis Aurora',
    taxId: '12345678000195',
    city: 'Campinas, SP',
    phone: '',
    email: '',
    stateRegistration: '',
    address: null,
    paymentTermsDays: null,
    archived: false,
  }),
  quotes: (): RecordFields<'quotes'> => ({
    number: 900,
    status: 'sent',
    customerId: 'customer',
    customerName: 'Móveis Aurora',
    origin: 'Campinas, SP',
    destination: 'Curitiba, PR',
    distanceKm: 500,
    weightKg: 20_000,
    cargoValueCents: 10_000_000,
    tollsCents: 12_000,
    ratePerKm: 4,
    ratePerTon: 30,
    adValoremPct: 0.3,
    feesCents: 5_000,
    totalCents: 307_000,
    quoteDate: getRelativeDate(),
    validUntil: getRelativeDate(7),
    loadId: null,
  }),
  loads: (): RecordFields<'loads'> => ({
    ...EMPTY_LOAD,
    number: 900,
    status: 'ready',
    customerId: 'customer',
    customerName: 'Móveis Aurora',
    description: 'Office furniture',
    origin: 'Campinas, SP',
    destination: 'Curitiba, PR',
    volumeCount: 10,
    weightKg: 6_200,
    cargoValueCents: 10_000_000,
    invoiceKeys: [buildInvoiceKey(123)],
  }),
  loadCharges: (): RecordFields<'loadCharges'> => ({ amountCents: 307_000, receivableId: null }),
  trips: (): RecordFields<'trips'> => ({
    ...EMPTY_TRIP,
    number: 900,
    plannedDate: getRelativeDate(),
    stops: [buildStop('Campinas, SP', 0), buildStop('Curitiba, PR', 500)],
  }),
  aggregates: (): RecordFields<'aggregates'> => ({
    name: 'Paulo Teixeira',
    taxId: '12345678909',
    rntrc: '12345678',
    phone: '',
    vehicleId: null,
    archived: false,
  }),
  aggregateBankAccounts: (): RecordFields<'aggregateBankAccounts'> => ({
    bankInfo: '001 · 1234 · 56789-0',
    pixKey: null,
  }),
  drivers: (): RecordFields<'drivers'> => ({
    name: 'João Ribeiro',
    taxId: '11144477735',
    phone: '',
    archived: false,
  }),
  vehicles: (overrides: { plate?: string }): RecordFields<'vehicles'> => ({
    plate: 'RKT4B27',
    plateKey: normalizePlate(overrides.plate ?? 'RKT4B27') ?? '',
    model: 'Volvo VM 290',
    owned: true,
    kind: 'truck',
    bodyType: 'closed',
    capacityKg: 24_000,
    tareKg: 9_000,
    axleCount: 4,
    licenseState: 'SP',
    odometerKm: 50_000,
    odometerReadings: [],
    archived: false,
  }),
  maintenancePlans: (): RecordFields<'maintenancePlans'> => ({
    vehicleId: 'vehicle',
    type: 'oilChange',
    everyKm: 10_000,
    everyDays: null,
    lastKm: 50_000,
    lastDate: getRelativeDate(-10),
  }),
  serviceRecords: (): RecordFields<'serviceRecords'> => ({
    vehicleId: 'vehicle',
    authorId: 'author',
    date: getRelativeDate(),
    odometerKm: 50_000,
    type: 'oilChange',
    costCents: 0,
    litres: null,
    supplierName: '',
    note: '',
    photoPaths: [],
    payableId: null,
    voidedAt: null,
    planBaselines: [],
  }),
  conferences: (): RecordFields<'conferences'> => ({
    loadId: 'load',
    loadNumber: 900,
    customerName: 'Móveis Aurora',
    stage: 'loading',
    checkerId: 'checker',
    checkerName: 'Carlos Nunes',
    scannedKeys: [buildInvoiceKey(123)],
    flaggedKeys: [],
    unscannedKeys: [],
    volumesExpected: 10,
    volumesCounted: 10,
    result: 'ok',
    note: '',
    receiverName: '',
    photoPaths: [],
    checkedAt: new Date().toISOString(),
  }),
  taxDocuments: (): RecordFields<'taxDocuments'> => ({
    kind: 'transport',
    loadId: 'load',
    tripId: null,
    reference: 'L-0900',
    subjectName: 'Móveis Aurora',
    pendingEvent: null,
    cancellationReason: '',
    status: 'authorized',
    environment: 'production',
    series: 1,
    number: 900,
    accessKey: '35270111222333000181570010000000011102030407',
    protocol: '135270000000001',
    reason: null,
    issuedAt: new Date().toISOString(),
    issuedDate: getRelativeDate(),
  }),
  taxDocumentContents: (): RecordFields<'taxDocumentContents'> => ({
    totalCents: 307_000,
    xml: '<cteProc/>',
    request: null,
    queryTimes: [],
  }),
  fiscalSettings: (): RecordFields<'fiscalSettings'> => EMPTY_FISCAL_SETTINGS,
  financeEntries: (): RecordFields<'financeEntries'> =>
    buildEntryFields({
      kind: 'receivable',
      partyName: 'Móveis Aurora',
      category: 'freight',
      amountCents: 100_000,
      dueDate: getRelativeDate(),
    }),
  payments: (): RecordFields<'payments'> => ({
    entryId: 'entry',
    kind: 'receivable',
    amountCents: 40_000,
    paymentDate: getRelativeDate(),
    note: '',
    reversedPaymentId: null,
    transferId: null,
  }),
  collectionNotes: (): RecordFields<'collectionNotes'> => ({
    entryId: null,
    customerId: null,
    text: 'Promised to pay on Friday.',
  }),
};

export type BuildableCollection = keyof typeof DEFAULT_FIELDS;

export function buildRecord<C extends BuildableCollection>(
  collection: C,
  companyId: string,
  overrides: Partial<RecordOf<C>> = {},
): RecordOf<C> {
  const metadata = {
    id: randomUUID(),
    companyId,
    createdAt: new Date().toISOString(),
    updatedBy: SYSTEM_USER_ID,
  };
  const getDefaultFields: (overrides: object) => object = DEFAULT_FIELDS[collection];
  return { ...metadata, ...getDefaultFields(overrides), ...overrides } as RecordOf<C>;
}
