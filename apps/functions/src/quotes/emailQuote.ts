import {
  assertQuoteOpen,
  emailQuoteRequestSchema,
  PERMISSIONS,
  readQuoteDate,
  renderQuoteDocument,
} from '@eixo/domain';

import { defineMemberCallable } from '../core/callable';
import { sendCompanyMail } from '../core/sendCompanyMail';

/** E-mails an open quote, and marks it sent once the mail server has accepted the message. */
export const emailQuote = defineMemberCallable(
  { roles: PERMISSIONS.quotes.write, requestSchema: emailQuoteRequestSchema },
  async (context, { messageId, quoteId, to, locale }) => {
    const { quote, company } = await context.runTransaction(async (transaction) => {
      const quote = await transaction.get('quotes', quoteId);
      assertQuoteOpen(quote, await readQuoteDate(transaction));
      return { quote, company: await transaction.get('companies', quote.companyId) };
    });

    const receiptReference = context.firestore.collection('mailReceipts').doc(`${company.id}_${messageId}`);
    if (!(await receiptReference.get()).exists) {
      await sendCompanyMail(context, company, { to, ...renderQuoteDocument(quote, company, locale) });
      await receiptReference.set({ sentAt: context.clock.now().toISOString() });
    }

    await context.runTransaction(async (transaction) => {
      // A colleague may have answered or deleted the quote while the message was being sent.
      const isDraft = (await transaction.find('quotes', quoteId))?.status === 'draft';
      if (isDraft) await transaction.update('quotes', quoteId, { status: 'sent' });
    });
  },
);
