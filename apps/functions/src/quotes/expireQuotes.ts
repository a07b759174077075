import { OPEN_QUOTE_STATUSES, PERMISSIONS } from '@eixo/domain';
import * as z from 'zod';

import { defineMemberCallable } from '../core/callable';
import type { ServerTransaction } from '../core/transaction';

const BATCH_SIZE = 100;

/** Stores the status `expired` on the company's open quotes that are past `validUntil`. */
export const expireQuotes = defineMemberCallable(
  { roles: PERMISSIONS.quotes.write, requestSchema: z.object({}) },
  async ({ runTransaction }) => {
    let expiredCount = 0;
    let batchCount: number;
    do {
      batchCount = await runTransaction(expireBatch);
      expiredCount += batchCount;
    } while (batchCount === BATCH_SIZE);
    return { expiredCount };
  },
);

async function expireBatch(transaction: ServerTransaction): Promise<number> {
  const today = await transaction.getToday();
  const quotes = await transaction.query('quotes', (query) =>
    query.where('status', 'in', OPEN_QUOTE_STATUSES).where('validUntil', '<', today).limit(BATCH_SIZE),
  );
  await Promise.all(quotes.map(({ id }) => transaction.update('quotes', id, { status: 'expired' })));
  return quotes.length;
}
