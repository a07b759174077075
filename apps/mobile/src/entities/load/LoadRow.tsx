import { formatReference, type Load } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/i18n';
import { Badge, Row, type RowProps } from '@/shared/ui';

import { LOAD_STATUS_TONES } from './status';

/** `L-1042 · Móveis Aurora` */
export function getLoadTitle(load: Load): string {
  return [formatReference('loads', load.number), load.customerName].filter(Boolean).join(' · ');
}

/** Returns the function that gives `10 volumes · 6.2 t`. */
export function useCargoSummary(): (load: Load) => string {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  return ({ volumeCount, weightKg }) =>
    [volumeCount && t('loads.volumeCount', { count: volumeCount }), weightKg && formatWeight(weightKg)]
      .filter(Boolean)
      .join(' · ') || t('loads.noCargo');
}

export function LoadStatusBadge({ load }: { load: Load }): ReactNode {
  const { t } = useTranslation();
  if (load.status === 'discrepancy' && load.check?.acceptance)
    return <Badge label={t('loads.discrepancyAccepted')} tone="warning" />;
  return <Badge label={t(`loads.statuses.${load.status}`)} tone={LOAD_STATUS_TONES[load.status]} />;
}

/** Returns the function that gives a load's row. */
export function useLoadDescription(): (load: Load) => RowProps {
  const getCargoSummary = useCargoSummary();
  return (load) => ({
    icon: 'cube-outline',
    title: getLoadTitle(load),
    subtitle: getCargoSummary(load),
    badge: <LoadStatusBadge load={load} />,
  });
}

export function LoadRow({
  load,
  title = getLoadTitle(load),
  onPress = () => router.push(`/loads/${load.id}`),
}: { load: Load } & Partial<Pick<RowProps, 'title' | 'onPress'>>): ReactNode {
  const describeLoad = useLoadDescription();
  return <Row {...describeLoad(load)} title={title} onPress={onPress} />;
}
