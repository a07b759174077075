import { formatReference, type SettledTrip } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { type Action, useAction } from '@/shared/feedback';
import { useLocale } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { useCompany, useRecord } from '@/shared/session';

import { renderSettlementReceipt } from './renderSettlementReceipt';

export function useShareReceipt(trip: SettledTrip): Action {
  const { t } = useTranslation();
  const { documents } = useServices();
  const company = useCompany();
  const locale = useLocale();
  const aggregate = useRecord('aggregates', trip.aggregateId).data ?? null;
  const balanceEntry = useRecord('financeEntries', trip.settlement.balanceEntryId).data ?? null;

  return useAction(() =>
    documents.sharePdf(
      t('finance.receipt.fileName', { reference: formatReference('trips', trip.number) }),
      renderSettlementReceipt({ company, trip, aggregate, balanceEntry, locale, t }),
    ),
  );
}
