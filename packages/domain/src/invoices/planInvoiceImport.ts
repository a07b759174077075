import type { Load } from '../loads/schemas';
import type { Invoice } from './invoice';
import { canAddInvoiceGroup, groupInvoices, type InvoiceGroup } from './invoiceLoads';
import type { InvoiceFile } from './readInvoiceFile';

export type SkippedInvoice = { invoice: Invoice; fileName: string } & (
  { reason: 'repeated' | 'otherParties' } | { reason: 'onOtherLoad'; loadNumber: number }
);

export interface InvoiceImportPlan {
  /** One per new load, or at most one for an existing load. */
  groups: InvoiceGroup[];
  skippedInvoices: SkippedInvoice[];
}

interface ImportOptions {
  /** The load that takes the invoices, or `null` to create loads. */
  targetLoad: Load | null;
  /** The keys to leave out, each with the number of the other load that has it. */
  otherLoadNumbers: ReadonlyMap<string, number>;
}

export function planInvoiceImport(
  files: readonly InvoiceFile[],
  { targetLoad, otherLoadNumbers }: ImportOptions,
): InvoiceImportPlan {
  const skippedInvoices: SkippedInvoice[] = [];
  const seenKeys = new Set<string>();
  const candidates: { invoice: Invoice; fileName: string }[] = [];
  for (const { fileName, invoices } of files) {
    for (const invoice of invoices) {
      const loadNumber = otherLoadNumbers.get(invoice.accessKey);
      if (seenKeys.has(invoice.accessKey)) skippedInvoices.push({ invoice, fileName, reason: 'repeated' });
      else if (loadNumber === undefined) candidates.push({ invoice, fileName });
      else skippedInvoices.push({ invoice, fileName, reason: 'onOtherLoad', loadNumber });
      seenKeys.add(invoice.accessKey);
    }
  }

  const groups = groupInvoices(candidates.map(({ invoice }) => invoice));
  if (!targetLoad) return { groups, skippedInvoices };

  const group = groups.find((candidate) => canAddInvoiceGroup(targetLoad, candidate));
  const addedInvoices = new Set(group?.invoices);
  for (const candidate of candidates) {
    if (!addedInvoices.has(candidate.invoice)) skippedInvoices.push({ ...candidate, reason: 'otherParties' });
  }
  return { groups: group ? [group] : [], skippedInvoices };
}
