import { formatReference } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { listTripTaxDocuments, type TripOverview } from '@/entities/trip';
import { useAction } from '@/shared/feedback';
import { useFormatter, useLocale } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { useCompany, useWorkspace } from '@/shared/session';
import type { MenuAction } from '@/shared/ui';

import { renderTripSheet } from './renderTripSheet';

/** The menu entry that prints the trip sheet to a PDF and opens the share sheet. */
export function useTripSheetAction({ trip, loads, vehicles }: TripOverview): MenuAction {
  const { t } = useTranslation();
  const { cache } = useWorkspace();
  const { documents } = useServices();
  const company = useCompany();
  const locale = useLocale();
  const formatter = useFormatter();

  const share = useAction(async () => {
    const taxDocuments = await listTripTaxDocuments.run(cache, trip.id);
    await documents.sharePdf(
      `${formatReference('trips', trip.number)}.pdf`,
      renderTripSheet({ trip, loads, vehicles, taxDocuments, company, locale, formatter, t }),
    );
  });
  return { label: t('trips.sheet.share'), icon: 'share-outline', onPress: share.run };
}
