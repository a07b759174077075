import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type LedgerScope, openFigure, type VehicleCost } from '@/entities/report';
import { useFormatter } from '@/shared/i18n';
import { Column, Plate, ProgressBar } from '@/shared/ui';

import { FigureRow, getFraction } from './FigureRow';
import { RankingCard } from './RankingCard';

export function VehicleCostCard({
  vehicles,
  scope,
}: {
  vehicles: VehicleCost[];
  scope: LedgerScope;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const maxCentsPerKm = vehicles[0]?.centsPerKm ?? 0;
  return (
    <RankingCard
      title={t('reports.titles.vehicles')}
      emptyHint={t('reports.vehicles.empty')}
      items={vehicles}
      getKey={({ vehicleId }) => vehicleId}
      renderRow={({ vehicleId, plate, centsPerKm }, closeSheet) => (
        <FigureRow
          label={plate}
          value={centsPerKm === null ? '—' : formatMoney(centsPerKm)}
          onPress={() => {
            closeSheet();
            openFigure({ figure: 'vehicleCosts', vehicleId, ...scope });
          }}
        >
          <Plate plate={plate} />
          <Column fill>
            <ProgressBar progress={getFraction(centsPerKm ?? 0, maxCentsPerKm)} />
          </Column>
        </FigureRow>
      )}
    />
  );
}
