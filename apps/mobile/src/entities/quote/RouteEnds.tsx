import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Inline, Text, useHasLargeText } from '@/shared/ui';

export function RouteEnds({ origin, destination }: { origin: string; destination: string }): ReactNode {
  const { t } = useTranslation();
  if (useHasLargeText()) {
    return (
      <Column gap="xs">
        <RouteEnd label={t('quotes.from')} place={origin} align="left" />
        <RouteEnd label={t('quotes.to')} place={destination} align="left" />
      </Column>
    );
  }
  return (
    <Inline>
      <RouteEnd label={t('quotes.from')} place={origin} align="left" fill />
      <Icon name="arrow-forward" size={16} color="muted" />
      <RouteEnd label={t('quotes.to')} place={destination} align="right" fill />
    </Inline>
  );
}

function RouteEnd({
  label,
  place,
  align,
  fill,
}: {
  label: string;
  place: string;
  align: 'left' | 'right';
  fill?: boolean;
}): ReactNode {
  return (
    <Column gap="none" fill={fill} style={{ alignSelf: 'flex-start' }}>
      <Text variant="caption" color="muted" align={align}>
        {label}
      </Text>
      <Text weight="semibold" align={align} numberOfLines={3}>
        {place || '—'}
      </Text>
    </Column>
  );
}
