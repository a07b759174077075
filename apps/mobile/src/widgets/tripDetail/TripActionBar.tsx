import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripOverview } from '@/entities/trip';
import { CiotRequestError } from '@/features/ciot';
import { useTripStart } from '@/features/tripTransitions';
import type { InlineAction } from '@/shared/feedback';
import { Button, ButtonRow } from '@/shared/ui';

import type { TripSheet } from './TripSheets';

interface TripActionBarProps {
  overview: TripOverview;
  action: 'start' | 'deliver' | 'close';
  ciotRequest: InlineAction;
  onOpenSheet(sheet: TripSheet): void;
}

export function TripActionBar({ overview, action, ciotRequest, onOpenSheet }: TripActionBarProps): ReactNode {
  const { t } = useTranslation();
  const start = useTripStart(overview);
  if (action !== 'start')
    return <Button label={t(`trips.${action}.action`)} onPress={() => onOpenSheet({ kind: action })} />;

  const { blockers } = overview.checklist;
  const needsCiot = blockers.some(({ kind }) => kind === 'ciotMissing');
  return (
    <>
      {needsCiot && (
        <CiotRequestError request={ciotRequest} onEnterCode={() => onOpenSheet({ kind: 'manualCiot' })} />
      )}
      <ButtonRow
        buttons={[
          {
            label: t('trips.start.action'),
            variant: blockers.length > 0 ? 'blocked' : 'primary',
            isLoading: start.isRunning,
            onPress: start.run,
          },
          needsCiot && {
            label: t('trips.ciot.request'),
            isLoading: ciotRequest.isRunning,
            onPress: ciotRequest.run,
          },
        ]}
      />
    </>
  );
}
