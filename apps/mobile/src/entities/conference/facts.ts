import type { Conference, Formatter } from '@eixo/domain';
import type { TFunction } from 'i18next';

/** Who took part in a check and when, for its screen and its PDF. */
export function listConferenceFacts(
  t: TFunction,
  { formatDateTime }: Formatter,
  { checkerName, checkedAt, receiverName }: Conference,
): { label: string; value: string }[] {
  return [
    { label: t('conferences.detail.checker'), value: checkerName || t('common.deletedUser') },
    { label: t('conferences.detail.checkedAt'), value: formatDateTime(checkedAt) },
    { label: t('conferences.check.receiverName'), value: receiverName },
  ].filter(({ value }) => value !== '');
}
