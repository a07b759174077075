import {
  buildCustomerStatement,
  DomainError,
  getBusinessDate,
  listRemindableEntries,
  markEntriesReminded,
  PERMISSIONS,
  PIX_QR_CONTENT_ID,
  sendReminderRequestSchema,
} from '@eixo/domain';
import { toBuffer } from 'qrcode';

import { defineMemberCallable } from '../core/callable';
import { sendCompanyMailOnce } from '../core/sendCompanyMailOnce';

/** E-mails one customer a statement, and sets `reminderAt` once the mail server has accepted it. */
export const sendReminder = defineMemberCallable(
  { roles: PERMISSIONS.financeEntries.write, requestSchema: sendReminderRequestSchema },
  async (context, { reminderId, entryIds, locale }) => {
    const { company, customer, entries } = await context.readRecords(async (transaction) => {
      const remindableEntries = await listRemindableEntries(transaction, entryIds);
      const [{ customerId, companyId }] = remindableEntries;
      return {
        entries: remindableEntries,
        company: await transaction.get('companies', companyId),
        customer: customerId === null ? null : await transaction.get('customers', customerId),
      };
    });
    if (!customer?.email) throw new DomainError('finance.noCustomerEmail');

    const today = getBusinessDate(context.clock.now(), company.timeZone);
    const { pixPayload, ...statement } = buildCustomerStatement({
      company,
      partyName: customer.name,
      entries,
      today,
      locale,
    });
    // Mail clients block inline SVG and data URLs, so the QR code is a PNG attachment.
    const attachments = pixPayload
      ? [{ filename: 'pix.png', cid: PIX_QR_CONTENT_ID, content: await toBuffer(pixPayload, { scale: 8 }) }]
      : [];
    await sendCompanyMailOnce(context, company, reminderId, {
      ...statement,
      to: customer.email,
      attachments,
    });

    const remindedIds = entries.map(({ id }) => id);
    await context.runTransaction((transaction) => markEntriesReminded(transaction, remindedIds));
  },
);
