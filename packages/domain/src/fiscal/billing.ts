import { addCalendarDays, DomainError, formatReference } from '../core';
import type { Customer } from '../customers/schemas';
import { cancelEntry } from '../finance/cancellation';
import { buildEntryFields, getPaymentStatus } from '../finance/entries';
import type { FinanceEntry } from '../finance/schemas';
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
  if (await findLiveReceivable(transaction, loadId)) return;
  if (load.status === 'cancelled') throw new DomainError('fiscal.loadCancelled');

  const charge = await transaction.find('loadCharges', loadId);
  if (!charge?.amountCents) throw new DomainError('fiscal.chargeMissing');
  const documentCents =
    load.taxDocument?.status === 'authorized'
      ? await getBillableCents(transaction, await transaction.get('taxDocuments', load.taxDocument.id))
      : 0;
  await createReceivable(transaction, load, receivableId, documentCents || charge.amountCents);
}

/** Sets the load's live receivable to the total of the authorized `document`, or creates it. */
export async function billTransportDocument(
  transaction: RecordTransaction,
  document: TaxDocument,
): Promise<void> {
  const totalCents = await getBillableCents(transaction, document);
  if (totalCents === 0) return;

  const load = await transaction.get('loads', getTaxDocumentSubjectId(document));
  const receivable = await findLiveReceivable(transaction, load.id);
  if (!receivable) return createReceivable(transaction, load, `${document.id}-receivable`, totalCents);

  const customer = await getCustomer(transaction, load);
  const amountCents = Math.max(0, totalCents - receivable.writtenOffCents);
  await transaction.update('financeEntries', receivable.id, {
    customerId: customer.id,
    partyName: customer.name,
    amountCents,
    status: getPaymentStatus(amountCents, receivable.paidCents),
  });
}

/** Cancels the receivable of the cancelled `document`, unless it has payments. */
export async function cancelUnpaidReceivable(
  transaction: RecordTransaction,
  document: TaxDocument,
): Promise<void> {
  if ((await getBillableCents(transaction, document)) === 0) return;
  const receivable = await findLiveReceivable(transaction, getTaxDocumentSubjectId(document));
  if (receivable?.paidCents === 0) await cancelEntry(transaction, receivable.id);
}

/** 0 for a document from the test environment, and for one of a load without a charge. */
async function getBillableCents(transaction: RecordTransaction, document: TaxDocument): Promise<number> {
  if (document.environment === 'test') return 0;
  return (await transaction.get('taxDocumentContents', document.id)).totalCents;
}

async function findLiveReceivable(
  transaction: RecordTransaction,
  loadId: string,
): Promise<FinanceEntry | null> {
  const charge = await transaction.find('loadCharges', loadId);
  if (!charge?.receivableId) return null;
  const receivable = await transaction.get('financeEntries', charge.receivableId);
  return receivable.status === 'cancelled' ? null : receivable;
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
