import { CARGO_TYPES, MINIMUM_FREIGHT_TABLE, type MinimumFreightInput } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonField, ChoiceSheet, FieldFrame, SwitchRow } from '@/shared/form';
import { Column, SegmentedControl, Sheet, Text, ValueRow } from '@/shared/ui';

export type MinimumFreightOptions = Required<Omit<MinimumFreightInput, 'distanceKm'>>;

const AXLE_CHOICES = MINIMUM_FREIGHT_TABLE.rig.general.map(([axleCount]) => ({
  value: String(axleCount),
  label: String(axleCount),
}));

interface MinimumFreightSheetProps {
  amount: string;
  options: MinimumFreightOptions;
  onChange(changes: Partial<MinimumFreightOptions>): void;
  onDismiss(): void;
}

export function MinimumFreightSheet({
  amount,
  options,
  onChange,
  onDismiss,
}: MinimumFreightSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isPickingCargo, setIsPickingCargo] = useState(false);

  if (isPickingCargo) {
    return (
      <ChoiceSheet
        title={t('quotes.minimum.cargoType')}
        choices={CARGO_TYPES.map((value) => ({ value, label: t(`quotes.minimum.cargoTypes.${value}`) }))}
        value={options.cargoType}
        onSelect={(cargoType) => onChange({ cargoType })}
        onDismiss={() => setIsPickingCargo(false)}
      />
    );
  }
  return (
    <Sheet
      title={t('quotes.minimum.sheetTitle')}
      onDismiss={onDismiss}
      footer={<ValueRow label={t('quotes.minimum.amount')} value={amount} isEmphasized />}
    >
      <Text variant="detail" color="muted">
        {t('quotes.minimum.explanation')}
      </Text>
      <ButtonField
        label={t('quotes.minimum.cargoType')}
        valueText={t(`quotes.minimum.cargoTypes.${options.cargoType}`)}
        onPress={() => setIsPickingCargo(true)}
      />
      <FieldFrame label={t('quotes.minimum.axles')}>
        <SegmentedControl
          choices={AXLE_CHOICES}
          value={String(options.axleCount)}
          onChange={(value) => onChange({ axleCount: Number(value) })}
        />
      </FieldFrame>
      <Column gap="none">
        <SwitchRow
          label={t('quotes.minimum.tractorOnly')}
          value={options.isTractorOnly}
          onChange={(isTractorOnly) => onChange({ isTractorOnly })}
        />
        <SwitchRow
          label={t('quotes.minimum.emptyReturn')}
          value={options.hasEmptyReturn}
          onChange={(hasEmptyReturn) => onChange({ hasEmptyReturn })}
        />
      </Column>
    </Sheet>
  );
}
