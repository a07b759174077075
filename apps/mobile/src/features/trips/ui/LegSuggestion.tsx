import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findDrivenLegKm } from '@/entities/trip';
import { useFormatter } from '@/shared/i18n';
import { useLocalQuery } from '@/shared/session';
import { Notice } from '@/shared/ui';

interface LegSuggestionProps {
  fromPlace: string;
  toPlace: string;
  enteredKm: number | null;
  onAccept(legKm: number): void;
}

/** Offers the distance of a leg that the company drove before. */
export function LegSuggestion({ fromPlace, toPlace, enteredKm, onAccept }: LegSuggestionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const drivenKm = useLocalQuery(findDrivenLegKm, { fromPlace, toPlace }).data;
  if (!drivenKm || drivenKm === enteredKm) return null;
  return (
    <Notice
      tone="info"
      icon="time-outline"
      message={t('trips.route.suggestion', { distance: formatDistance(drivenKm) })}
      action={{ label: t('trips.route.useSuggestion'), onPress: () => onAccept(drivenKm) }}
    />
  );
}
