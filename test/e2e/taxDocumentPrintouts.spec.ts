import { readFileSync } from 'node:fs';

import type { Company, Html } from '@eixo/domain';
import { expect, type Page, test } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { renderDacte } from '@/features/taxDocuments/print/renderDacte';
import { renderDamdfe } from '@/features/taxDocuments/print/renderDamdfe';

import { readPrintout } from '../../apps/functions/src/fiscal/readPrintout';
import { buildInvoiceKey, buildRecord } from '../../dev/seed/recordBuilders';
import { attachFakeProtocol, prepareFakeDocument } from '../fakes/fakeFiscalXml';

/** A4 less the margins, at the manual's minimum of 300 dpi. */
test.use({ viewport: { width: 741, height: 1070 }, deviceScaleFactor: 300 / 96 });

test.beforeAll(() => {
  const wasmBinary = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
});

interface Scenario {
  company?: Partial<Company>;
  name?: string;
  invoiceCount?: number;
  environment?: 'test' | 'production';
  status?: 'authorized' | 'cancelled';
}

function renderPrintout(
  kind: 'transport' | 'manifest',
  scenario: Scenario = {},
): { accessKey: string; document: Html } {
  const {
    name = 'Móveis Aurora',
    invoiceCount = 3,
    environment = 'production',
    status = 'authorized',
  } = scenario;
  const customer = buildRecord('customers', 'company', { name });
  const invoiceKeys = Array.from({ length: invoiceCount }, (_, index) => buildInvoiceKey(index + 1));
  const carriedLoad = {
    customer,
    load: buildRecord('loads', 'company', { invoiceKeys }),
    chargeCents: 307_000,
  };
  const subject = {
    ...carriedLoad,
    kind,
    company: buildRecord('companies', 'company', scenario.company),
    trip: buildRecord('trips', 'company', { ciotCode: '123456789012' }),
    vehicle: buildRecord('vehicles', 'company'),
    trailers: [buildRecord('vehicles', 'company', { plate: 'FQP2A19' })],
    driver: buildRecord('drivers', 'company'),
    aggregate: null,
    aggregateBankAccount: null,
    loads: [{ ...carriedLoad, transportDocument: null }],
  };
  const issuedAt = new Date('2027-01-11T13:00:00Z');
  const { accessKey, xml } = prepareFakeDocument(subject, { environment, series: 1, number: 1042, issuedAt });
  const authorization = { accessKey, protocol: '135270000001042', authorizedAt: issuedAt };
  const printout = readPrintout({ kind, status }, attachFakeProtocol(kind, xml, authorization));
  return {
    accessKey,
    document: printout.kind === 'transport' ? renderDacte(printout) : renderDamdfe(printout),
  };
}

async function decodeSymbols(page: Page): Promise<Record<string, string>> {
  const symbols = await readBarcodes(await page.screenshot(), { formats: ['Code128', 'QRCode'] });
  return Object.fromEntries(symbols.map(({ format, text }) => [format, text]));
}

for (const [kind, title] of [
  ['transport', 'DACTE'],
  ['manifest', 'DAMDFE'],
] as const) {
  for (const taxId of ['11222333000181', '12ABC34501DE35']) {
    test(`the ${title} barcode and QR code decode to the key of issuer ${taxId}`, async ({ page }) => {
      const { accessKey, document } = renderPrintout(kind, { company: { taxId }, environment: 'test' });
      await page.setContent(document.markup);

      expect(await decodeSymbols(page)).toEqual({
        Code128: accessKey,
        QRCode: expect.stringContaining(`=${accessKey}&tpAmb=2`),
      });
    });
  }

  test(`a long ${title} has as many sheets as it states, each with the header and marks`, async ({
    page,
  }) => {
    const scenario = {
      invoiceCount: 150,
      name: 'Indústria de Móveis '.repeat(3),
      environment: 'test',
      status: 'cancelled',
    } as const;
    await page.setContent(renderPrintout(kind, scenario).document.markup);

    const pdf = await page.pdf({ preferCSSPageSize: true, path: test.info().outputPath(`${title}.pdf`) });

    const sheetCount = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
    await expect(page.getByText(`${sheetCount}/${sheetCount}`, { exact: true })).toBeVisible();
    await expect(page.locator('.barcode')).toHaveCount(sheetCount);
    await expect(page.getByText('DOCUMENTO CANCELADO')).toHaveCount(sheetCount);
    await expect(page.getByText('EMITIDO EM AMBIENTE DE HOMOLOGAÇÃO')).toHaveCount(sheetCount);
    await expect(page.getByRole('cell', { name: 'NF-e', exact: true })).toHaveCount(150);
  });
}

test('the DACTE states the XML values as text, and a valid one has no mark', async ({ page }) => {
  await page.setContent(renderPrintout('transport', { name: 'Silva & <b>Filhos</b>' }).document.markup);

  const body = page.locator('body');
  for (const text of [
    'Silva & <b>Filhos</b>',
    '3.070,00',
    '100.000,00',
    '135270000001042 - 11/01/2027 10:00:00',
  ])
    await expect(body).toContainText(text);
  await expect(body).not.toContainText(/CANCELADO|SEM VALOR FISCAL/);
});
