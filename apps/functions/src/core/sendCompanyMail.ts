import { DomainError, getBusinessDate, LIMITS, type Company } from '@eixo/domain';

import type { MailMessage } from '../gateways/mail/MailTransport';
import type { Dependencies } from './dependencies';

/** Sends `message` in the company's name, within the company's daily limit. */
export async function sendCompanyMail(
  { firestore, clock, mailTransport }: Dependencies,
  company: Company,
  message: Omit<MailMessage, 'senderName' | 'replyTo'>,
): Promise<void> {
  const date = getBusinessDate(clock.now(), company.timeZone);
  const quotaReference = firestore.collection('mailQuotas').doc(company.id);

  await firestore.runTransaction(async (transaction) => {
    const quota = await transaction.get(quotaReference);
    const messageCount: number = quota.get('date') === date ? quota.get('messageCount') : 0;
    if (messageCount >= LIMITS.emailsPerCompanyPerDay) {
      throw new DomainError('common.mailLimitReached', { limit: LIMITS.emailsPerCompanyPerDay });
    }
    transaction.set(quotaReference, { date, messageCount: messageCount + 1 });
  });

  await mailTransport.send({ ...message, senderName: company.name, replyTo: company.email || undefined });
}
