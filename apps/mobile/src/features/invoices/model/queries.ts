import { findKeysOnOtherLoads } from '@/entities/load/queries';
import { defineQuery, MAX_SQL_PARAMETER_COUNT, splitIntoChunks, sql } from '@/shared/database';

/** What the company already has of the picked invoices: their keys on other loads, and their parties as customers. */
export const findInvoiceMatches = defineQuery(
  'findInvoiceMatches',
  ['loads', 'customers'],
  async (cache, { keys, taxIds, loadId }: { keys: string[]; taxIds: string[]; loadId: string }) => {
    const [keysOnOtherLoads, ...customerPages] = await Promise.all([
      findKeysOnOtherLoads.run(cache, { keys, loadId }),
      ...splitIntoChunks(taxIds, MAX_SQL_PARAMETER_COUNT).map((chunk) =>
        cache.listRecords('customers', sql`WHERE tax_id IN ${chunk} ORDER BY +archived`),
      ),
    ]);
    return { keysOnOtherLoads, customers: customerPages.flat() };
  },
);
