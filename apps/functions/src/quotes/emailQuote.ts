import { assertQuoteOpen, emailQuoteRequestSchema, PERMISSIONS, renderQuoteDocument } from '@eixo/domain';

import { defineMemberCallable } from '../core/callable';
import { sendCompanyMailOnce } from '../core/sendCompanyMailOnce';

/** E-mails an open quote, and marks it sent once the mail server has accepted the message. */
export const emailQuote = defineMemberCallable(
  { roles: PERMISSIONS.quotes.write, requestSchema: emailQuoteRequestSchema },
  async (context, { messageId, quoteId, to, locale }) => {
    const { quote, company, fiscalSettings } = await context.runTransaction(async (transaction) => {
      const quote = await transaction.get('quotes', quoteId);
      assertQuoteOpen(quote, await transaction.getToday());
      return {
        quote,
        company: await transaction.get('companies', quote.companyId),
        fiscalSettings: await transaction.find('fiscalSettings', quote.companyId),
      };
    });

    await sendCompanyMailOnce(context, company, messageId, {
      to,
      ...renderQuoteDocument(quote, company, fiscalSettings, locale),
    });

    await context.runTransaction(async (transaction) => {
      // A colleague may have answered or deleted the quote while the message was being sent.
      const isDraft = (await transaction.find('quotes', quoteId))?.status === 'draft';
      if (isDraft) await transaction.update('quotes', quoteId, { status: 'sent' });
    });
  },
);
