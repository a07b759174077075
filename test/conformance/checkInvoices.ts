import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import {
  buildImportedLoad,
  convertReaisToCents,
  groupInvoices,
  type Invoice,
  loadInputSchema,
  readInvoiceFile,
} from '@eixo/domain';
import Papa from 'papaparse';

import type { CheckResult } from './checkDocuments';

type ManifestRow = Record<
  | 'file'
  | 'expect'
  | 'key'
  | 'issuer_taxid'
  | 'recipient_city'
  | 'recipient_uf'
  | 'vNF'
  | 'sum_pesoB'
  | 'sum_qVol',
  string
>;

function getExpectedValues(row: ManifestRow): unknown[] {
  const parseFigure = (text: string): number | null => (text === '' ? null : Number(text));
  const figures = [convertReaisToCents(row.vNF), parseFigure(row.sum_pesoB), parseFigure(row.sum_qVol)];
  return [row.key, row.issuer_taxid, row.recipient_city, row.recipient_uf, ...figures];
}

function getActualValues({
  accessKey,
  issuer,
  recipient,
  valueCents,
  weightKg,
  volumeCount,
}: Invoice): unknown[] {
  return [
    accessKey,
    issuer.taxId,
    recipient.address.cityName,
    recipient.address.state,
    valueCents,
    weightKg,
    volumeCount,
  ];
}

/** Imports every XML file in `invoiceDirectory` and compares it with the directory's `manifest.tsv`. */
export async function checkInvoices(invoiceDirectory: string): Promise<CheckResult> {
  const manifest = readFileSync(path.join(invoiceDirectory, 'manifest.tsv'), 'utf8');
  const rows = Papa.parse<ManifestRow>(manifest, {
    header: true,
    delimiter: '\t',
    skipEmptyLines: true,
  }).data;
  const fileNames = readdirSync(invoiceDirectory).filter((fileName) => fileName.endsWith('.xml'));
  const failures: string[] = [];

  for (const fileName of new Set([...fileNames, ...rows.map(({ file }) => file)])) {
    const bytes = readFileSync(path.join(invoiceDirectory, fileName));
    const { invoices, errors } = await readInvoiceFile({
      fileName,
      byteCount: bytes.length,
      readBytes: async () => bytes,
    });
    const fileRows = rows.filter(({ file }) => file === fileName);
    const expected = {
      invoices: fileRows.filter((row) => row.expect === 'import').map(getExpectedValues),
      errorCount: fileRows.filter((row) => row.expect === 'refuse').length,
    };
    const actual = { invoices: invoices.map(getActualValues), errorCount: errors.length };
    if (!isDeepStrictEqual(actual, expected))
      failures.push(`${fileName}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`);

    for (const group of groupInvoices(invoices)) {
      const { error } = loadInputSchema.partial().safeParse(buildImportedLoad(group));
      if (error) failures.push(`${fileName}: invalid load: ${error.message}`);
    }
  }
  return { name: 'sample invoice files', checkedCount: fileNames.length, failures };
}
