import { type Address, LIMITS, sumNumbers } from '../core';
import { type CustomerInput, customerInputSchema } from '../customers';
import type { LoadInput } from '../loads/loadInput';
import type { Load, Party } from '../loads/schemas';
import type { Invoice, InvoicePartyRole } from './invoice';

/** Invoices with one sender and one recipient, which is what one load and its CT-e can carry. */
export interface InvoiceGroup extends Record<InvoicePartyRole, Party> {
  invoices: [Invoice, ...Invoice[]];
}

export type InvoiceTotals = Pick<Load, 'volumeCount' | 'weightKg' | 'cargoValueCents'>;
export type ImportedLoadInput = Omit<LoadInput, 'customerId' | 'chargeCents'>;

function getParties({ issuer, recipient, isInbound }: Invoice): Record<InvoicePartyRole, Party> {
  return isInbound ? { sender: recipient, recipient: issuer } : { sender: issuer, recipient };
}

export function groupInvoices(invoices: readonly Invoice[]): InvoiceGroup[] {
  const identifyParty = ({ taxId, name, address }: Party): string[] => [taxId || name, address.cityCode];
  const groups = new Map<string, InvoiceGroup>();
  for (const invoice of invoices) {
    const parties = getParties(invoice);
    const groupKey = JSON.stringify([parties.sender, parties.recipient].map(identifyParty));
    const group = groups.get(groupKey);
    if (group) group.invoices.push(invoice);
    else groups.set(groupKey, { ...parties, invoices: [invoice] });
  }
  return [...groups.values()];
}

/** A partial sum would understate the cargo, so one absent figure leaves the total absent. */
function sumFigures(figures: (number | null)[]): number | null {
  return figures.every((figure) => figure !== null) ? sumNumbers(figures) : null;
}

function sumInvoices(invoices: readonly Invoice[]): InvoiceTotals {
  return {
    volumeCount: sumFigures(invoices.map(({ volumeCount }) => volumeCount)),
    weightKg: sumFigures(invoices.map(({ weightKg }) => weightKg)),
    cargoValueCents: sumFigures(invoices.map(({ valueCents }) => valueCents)),
  };
}

function formatCity({ cityName, state }: Address): string {
  return [cityName, state].filter(Boolean).join(', ').slice(0, LIMITS.nameLength);
}

export function buildImportedLoad({ invoices, sender, recipient }: InvoiceGroup): ImportedLoadInput {
  const mainInvoice = invoices.reduce((mostValuable, invoice) =>
    Number(invoice.valueCents) > Number(mostValuable.valueCents) ? invoice : mostValuable,
  );
  return {
    ...sumInvoices(invoices),
    description: mainInvoice.productName,
    productCode: mainInvoice.productCode,
    origin: formatCity(sender.address),
    destination: formatCity(recipient.address),
    invoiceKeys: invoices.map(({ accessKey }) => accessKey),
    sender,
    recipient,
  };
}

/** Whether `load` has the parties of `group`, or has yet to name them. */
export function canAddInvoiceGroup(load: Load, group: InvoiceGroup): boolean {
  return (['sender', 'recipient'] as const).every(
    (role) => !load[role]?.taxId || load[role].taxId === group[role].taxId,
  );
}

/**
 * The fields of `load` once it carries `group`. The invoices' totals replace the load's estimates when they are all
 * of its invoices, and are added to them otherwise. Other fields are filled only where they are empty.
 */
export function mergeInvoicesIntoLoad(load: Load, group: InvoiceGroup): ImportedLoadInput {
  const imported = buildImportedLoad(group);
  const importedKeys = new Set(imported.invoiceKeys);
  const loadKeys = new Set(load.invoiceKeys);
  const coversLoad = load.invoiceKeys.every((key) => importedKeys.has(key));
  const added = sumInvoices(group.invoices.filter(({ accessKey }) => !loadKeys.has(accessKey)));
  const mergeFigure = (field: keyof InvoiceTotals): number | null =>
    (coversLoad ? imported[field] : sumFigures([load[field], added[field]])) ?? load[field];

  return {
    volumeCount: mergeFigure('volumeCount'),
    weightKg: mergeFigure('weightKg'),
    cargoValueCents: mergeFigure('cargoValueCents'),
    description: load.description || imported.description,
    productCode: load.productCode || imported.productCode,
    origin: load.origin || imported.origin,
    destination: load.destination || imported.destination,
    invoiceKeys: [...new Set([...loadKeys, ...importedKeys])],
    sender: load.sender?.taxId ? load.sender : group.sender,
    recipient: load.recipient?.taxId ? load.recipient : group.recipient,
  };
}

/** `null` when `party` lacks the name, tax id or city that a customer needs. */
export function buildCustomerFromParty(party: Party): CustomerInput | null {
  const input = { ...party, city: formatCity(party.address), phone: '', email: '', paymentTermsDays: null };
  return customerInputSchema.safeParse(input).data ?? null;
}
