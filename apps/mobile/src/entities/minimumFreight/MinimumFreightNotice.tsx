import { calculateMinimumFreight } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/i18n';
import { Row, RowGroup } from '@/shared/ui';

import { MinimumFreightSheet, type MinimumFreightOptions } from './MinimumFreightSheet';

const DEFAULT_OPTIONS: MinimumFreightOptions = {
  axleCount: 2,
  cargoType: 'general',
  isTractorOnly: false,
  hasEmptyReturn: false,
};

interface MinimumFreightNoticeProps {
  distanceKm: number | null;
  /** `null` assumes the smallest truck. */
  axleCount: number | null;
  /** Without tolls. */
  priceCents: number | null;
}

/** States ANTT's minimum freight and points out a price below it. It renders nothing without a distance. */
export function MinimumFreightNotice({
  distanceKm,
  axleCount,
  priceCents,
}: MinimumFreightNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const [chosenOptions, setChosenOptions] = useState<Partial<MinimumFreightOptions>>({});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!distanceKm || distanceKm < 0) return null;

  const options = { ...DEFAULT_OPTIONS, axleCount: axleCount ?? DEFAULT_OPTIONS.axleCount, ...chosenOptions };
  const minimum = calculateMinimumFreight({ distanceKm, ...options });
  const isBelowMinimum = Boolean(priceCents && priceCents < minimum.amountCents);
  const amount = formatMoney(minimum.amountCents);

  return (
    <>
      <RowGroup>
        <Row
          icon={isBelowMinimum ? 'alert-circle' : 'shield-checkmark-outline'}
          tone={isBelowMinimum ? 'warning' : 'neutral'}
          title={t(isBelowMinimum ? 'quotes.minimum.below' : 'quotes.minimum.title', { amount })}
          subtitle={t('quotes.minimum.basis', {
            cargoType: t(`quotes.minimum.cargoTypes.${options.cargoType}`),
            axleCount: minimum.axleCount,
            date: formatDate(minimum.tableDate),
          })}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <MinimumFreightSheet
          amount={amount}
          options={options}
          onChange={(changes) => setChosenOptions({ ...chosenOptions, ...changes })}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
