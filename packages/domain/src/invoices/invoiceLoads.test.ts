import { buildInvoiceKey, buildRecord } from '../../../../dev/seed/recordBuilders';
import { buildInvoiceXml, OTHER_ROUTE } from '../../../../test/fixtures/invoiceXml';
import type { Load } from '../loads';
import { buildImportedLoad, groupInvoices, type InvoiceGroup, mergeInvoicesIntoLoad } from './invoiceLoads';
import { parseInvoiceXml } from './parseInvoiceXml';
import { planInvoiceImport } from './planInvoiceImport';

function buildFile(invoiceNumber: number, overrides?: object) {
  return { fileName: `${invoiceNumber}.xml`, ...parseInvoiceXml(buildInvoiceXml(invoiceNumber, overrides)) };
}

function buildGroup(...files: ReturnType<typeof buildFile>[]): InvoiceGroup {
  return groupInvoices(files.flatMap(({ invoices }) => invoices))[0] as InvoiceGroup;
}

function buildLoad(invoiceNumbers: number[], overrides: Partial<Load> = {}): Load {
  const figures = { volumeCount: 10, weightKg: 100, cargoValueCents: 50_000 };
  return buildRecord('loads', 'company', {
    ...figures,
    invoiceKeys: invoiceNumbers.map(buildInvoiceKey),
    ...overrides,
  });
}

describe('buildImportedLoad', () => {
  test('sums the invoices of one route', () => {
    expect(buildImportedLoad(buildGroup(buildFile(1), buildFile(2)))).toMatchObject({
      origin: 'Campinas, SP',
      destination: 'São José dos Pinhais, PR',
      invoiceKeys: [buildInvoiceKey(1), buildInvoiceKey(2)],
      volumeCount: 12,
      weightKg: 73,
      cargoValueCents: 250_100,
    });
  });

  test('leaves the weight empty when one invoice has none', () => {
    const group = buildGroup(buildFile(1), buildFile(2, { transp: { vol: { qVol: '1' } } }));
    expect(buildImportedLoad(group)).toMatchObject({ weightKg: null, volumeCount: 7 });
  });

  test('sends an inbound invoice to its issuer', () => {
    const group = buildGroup(buildFile(1, { ide: { mod: '55', tpNF: '0' } }));
    expect(buildImportedLoad(group)).toMatchObject({
      origin: 'São José dos Pinhais, PR',
      destination: 'Campinas, SP',
    });
  });
});

describe('mergeInvoicesIntoLoad', () => {
  test.each([
    ['replaces the estimates of a load without keys', [], 36.5],
    ['replaces the estimates of a load whose key was typed', [1], 36.5],
    ['adds to a load with another invoice', [9], 136.5],
    ['does not add an invoice twice', [9, 1], 100],
  ])('%s', (_title, invoiceNumbers, weightKg) => {
    expect(mergeInvoicesIntoLoad(buildLoad(invoiceNumbers), buildGroup(buildFile(1))).weightKg).toBe(
      weightKg,
    );
  });

  test("keeps the load's weight when the invoice has none", () => {
    expect(mergeInvoicesIntoLoad(buildLoad([]), buildGroup(buildFile(1, OTHER_ROUTE))).weightKg).toBe(100);
  });

  test('fills only the text fields that are empty', () => {
    expect(mergeInvoicesIntoLoad(buildLoad([]), buildGroup(buildFile(1)))).toMatchObject({
      description: 'Office furniture',
      productCode: '94033000',
    });
  });
});

describe('planInvoiceImport', () => {
  const options = { targetLoad: null, otherLoadNumbers: new Map<string, number>() };

  test('plans one load per sender and recipient', () => {
    const { groups } = planInvoiceImport([buildFile(1), buildFile(2, OTHER_ROUTE), buildFile(3)], options);
    expect(groups).toMatchObject([
      { invoices: [{ number: 1 }, { number: 3 }] },
      { invoices: [{ number: 2 }] },
    ]);
  });

  test('counts a repeated invoice once', () => {
    expect(planInvoiceImport([buildFile(1), buildFile(1)], options)).toMatchObject({
      groups: [{ invoices: [{ number: 1 }] }],
      skippedInvoices: [{ reason: 'repeated' }],
    });
  });

  test('skips an invoice that another load has', () => {
    const otherLoadNumbers = new Map([[buildInvoiceKey(1), 1042]]);
    expect(planInvoiceImport([buildFile(1)], { ...options, otherLoadNumbers })).toMatchObject({
      groups: [],
      skippedInvoices: [{ reason: 'onOtherLoad', loadNumber: 1042 }],
    });
  });

  test("skips an invoice whose recipient is not the existing load's", () => {
    const targetLoad = buildLoad([], { recipient: buildGroup(buildFile(1)).recipient });
    expect(
      planInvoiceImport([buildFile(2, OTHER_ROUTE), buildFile(1)], { ...options, targetLoad }),
    ).toMatchObject({
      groups: [{ invoices: [{ number: 1 }] }],
      skippedInvoices: [{ reason: 'otherParties', fileName: '2.xml' }],
    });
  });
});
