import { type Company, DomainError } from '@eixo/domain';

import type { Dependencies } from './dependencies';
import { sendCompanyMail } from './sendCompanyMail';

/** A callable's timeout. An older lock belongs to a call that was killed. */
const LOCK_DURATION_MS = 60_000;

/**
 * Like `sendCompanyMail`, but a repeated `deliveryId` sends nothing. The app times out a call after 15 s and
 * offers a retry, while a slow mail server may still accept the first message.
 */
export async function sendCompanyMailOnce(
  dependencies: Dependencies,
  company: Company,
  deliveryId: string,
  message: Parameters<typeof sendCompanyMail>[2],
): Promise<void> {
  const { firestore, clock } = dependencies;
  const deliveryReference = firestore.collection('mailDeliveries').doc(`${company.id}_${deliveryId}`);

  const isSent = await firestore.runTransaction(async (transaction) => {
    const delivery = await transaction.get(deliveryReference);
    if (delivery.get('isSent')) return true;
    const nowMs = clock.now().getTime();
    if (delivery.exists && nowMs - delivery.get('lockedAtMs') < LOCK_DURATION_MS) {
      throw new DomainError('common.timeout');
    }
    transaction.set(deliveryReference, { isSent: false, lockedAtMs: nowMs });
    return false;
  });
  if (isSent) return;

  try {
    await sendCompanyMail(dependencies, company, message);
  } catch (error) {
    await deliveryReference.delete();
    throw error;
  }
  await deliveryReference.update({ isSent: true });
}
