import { countDaysBetween, type FiscalSettings, getBusinessDate } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { useCompany, useToday } from '@/shared/session';
import type { BadgeProps } from '@/shared/ui';

const EXPIRY_WARNING_DAYS = 30;

export function useCertificateStatus(certificate: FiscalSettings['certificate']): BadgeProps | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { clock } = useServices();
  const { timeZone } = useCompany();
  const today = useToday();
  if (!certificate) return null;

  const expiryDate = getBusinessDate(certificate.expiresAt, timeZone);
  const remainingDays = countDaysBetween(today, expiryDate);
  if (new Date(certificate.expiresAt) <= clock.now())
    return { label: t('sefaz.certificate.expired'), tone: 'danger' };
  if (remainingDays <= EXPIRY_WARNING_DAYS)
    return { label: t('sefaz.certificate.expiresIn', { count: remainingDays }), tone: 'warning' };
  return { label: t('sefaz.certificate.validUntil', { date: formatDate(expiryDate) }), tone: 'success' };
}
