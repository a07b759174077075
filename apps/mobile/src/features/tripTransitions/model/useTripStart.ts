import { formatReference, toDepartureError } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { sendTripCommand, type TripOverview } from '@/entities/trip';
import { type Action, useAction, useFeedback } from '@/shared/feedback';
import { useFormatter } from '@/shared/i18n';
import { useWorkspace } from '@/shared/session';

/** Starts the trip after a confirmation. For a blocked trip, it reports the first blocker instead. */
export function useTripStart({ trip, checklist: { blockers, advisories } }: TripOverview): Action {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { formatMoney } = useFormatter();
  const { confirm, showMessage } = useFeedback();

  return useAction(async () => {
    if (blockers[0]) throw toDepartureError(blockers[0]);
    const sentences = [
      t('trips.start.message'),
      trip.advanceCents > 0 &&
        t('trips.start.advance', { amount: formatMoney(trip.advanceCents), name: trip.aggregateName }),
      advisories.length > 0 && t('trips.start.advisories', { count: advisories.length }),
    ];
    const isConfirmed = await confirm({
      title: t('trips.start.title', { reference: formatReference('trips', trip.number) }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('trips.start.action'),
    });
    if (!isConfirmed) return;
    await sendTripCommand(workspace, { action: 'start', tripId: trip.id });
    showMessage(t('trips.start.done'));
  });
}
