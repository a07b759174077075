import type { Vehicle } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/i18n';
import { Card, Section, ValueRow } from '@/shared/ui';

export function SpecificationSection({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const formatOptionalWeight = (kg: number | null): string => (kg === null ? '—' : formatWeight(kg));
  return (
    <Section title={t('fleet.vehicle.specifications')}>
      <Card>
        <ValueRow label={t('fleet.fields.kind')} value={t(`fleet.vehicleKinds.${vehicle.kind}`)} />
        <ValueRow label={t('fleet.fields.bodyType')} value={t(`fleet.bodyTypes.${vehicle.bodyType}`)} />
        <ValueRow label={t('fleet.fields.capacity')} value={formatOptionalWeight(vehicle.capacityKg)} />
        <ValueRow label={t('fleet.fields.tare')} value={formatOptionalWeight(vehicle.tareKg)} />
        <ValueRow label={t('fleet.fields.axles')} value={String(vehicle.axleCount ?? '—')} />
        <ValueRow label={t('fleet.fields.licenseState')} value={vehicle.licenseState || '—'} />
      </Card>
    </Section>
  );
}
