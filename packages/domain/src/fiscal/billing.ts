import { addCalendarDays, DomainError, formatReference } from '../core';
import type { Customer } from '../customers/schemas';
import { cancelEntry } from '../finance/cancellation';
import { buildEntryFields } from '../finance/entries';
import { listLoadReceivables, repriceLoadReceivables } from '../finance/loadReceivables';
import type { Load } from '../loads/schemas';
import type { RecordTransaction } from '../records';
import { getTaxDocumentSubjectId } from './issuance';
import type { BillLoadRequest } from './requests';
import type { TaxDocument } from './schemas';

/** "Bill now". A load that already has a live receivable keeps it. */
export async function billLoadNow(
  transaction: RecordTransaction,
  { loadId, receivableId }: BillLoadRequest,
): Promise<void> {
  if (await transaction.isReplay('financeEntries', receivableId, { loadId })) return;
  const load = await transaction.get('loads', loadId);
  if ((await listLoadReceivables(transaction, loadId)).length > 0) return;
  if (load.status === 'cancelled') throw new DomainError('fiscal.loadCancelled');

  const charge = await transaction.find('loadCharges', loadId);
  if (!charge?.amountCents) throw new DomainError('fiscal.chargeMissing');
  const documentCents =
    load.taxDocument?.status === 'authorized'
      ? await getBillableCents(transaction, await transaction.get('taxDocuments', load.taxDocument.id))
      : 0;
  await createReceivable(transaction, load, receivableId, documentCents || charge.amountCents);
}

/** Sets the load's live receivable, or its instalments, to the total of the authorized `document`, or creates it. */
export async function billTransportDocument(
  transaction: RecordTransaction,
  document: TaxDocument,
): Promise<void> {
  const totalCents = await getBillableCents(transaction, document);
  if (totalCents === 0) return;

  const load = await transaction.get('loads', getTaxDocumentSubjectId(document));
  const receivables = await listLoadReceivables(transaction, load.id);
  if (receivables.length === 0)
    return createReceivable(transaction, load, `${document.id}-receivable`, totalCents);

  const customer = await getCustomer(transaction, load);
  await repriceLoadReceivables(transaction, receivables, totalCents, {
    customerId: customer.id,
    partyName: customer.name,
  });
}

/** Cancels the receivable of the cancelled `document`, unless it has payments. */
export async function cancelUnpaidReceivable(
  transaction: RecordTransaction,
  document: TaxDocument,
): Promise<void> {
  if ((await getBillableCents(transaction, document)) === 0) return;
  const receivables = await listLoadReceivables(transaction, getTaxDocumentSubjectId(document));
  const [firstReceivable] = receivables;
  if (firstReceivable && receivables.every(({ paidCents }) => paidCents === 0))
    await cancelEntry(transaction, firstReceivable.id);
}

/** 0 for a document from the test environment, and for one of a load without a charge. */
async function getBillableCents(transaction: RecordTransaction, document: TaxDocument): Promise<number> {
  if (document.environment === 'test') return 0;
  return (await transaction.get('taxDocumentContents', document.id)).totalCents;
}

async function getCustomer(transaction: RecordTransaction, { customerId }: Load): Promise<Customer> {
  if (customerId === null) throw new DomainError('fiscal.customerMissing');
  return transaction.get('customers', customerId);
}

async function createReceivable(
  transaction: RecordTransaction,
  load: Load,
  receivableId: string,
  amountCents: number,
): Promise<void> {
  const customer = await getCustomer(transaction, load);
  const company = await transaction.get('companies', load.companyId);
  const today = await transaction.getToday();
  await transaction.create(
    'financeEntries',
    receivableId,
    buildEntryFields({
      kind: 'receivable',
      source: 'load',
      category: 'freight',
      customerId: customer.id,
      partyName: customer.name,
      loadId: load.id,
      reference: formatReference('loads', load.number),
      amountCents,
      dueDate: addCalendarDays(today, customer.paymentTermsDays ?? company.paymentTermsDays),
    }),
  );
  await transaction.update('loadCharges', load.id, { receivableId });
}
