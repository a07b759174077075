import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Inline, Text } from '@/shared/ui';

export function RouteEnds({ origin, destination }: { origin: string; destination: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline>
      <RouteEnd label={t('quotes.from')} place={origin} align="left" />
      <Icon name="arrow-forward" size={16} color="muted" />
      <RouteEnd label={t('quotes.to')} place={destination} align="right" />
    </Inline>
  );
}

function RouteEnd({
  label,
  place,
  align,
}: {
  label: string;
  place: string;
  align: 'left' | 'right';
}): ReactNode {
  return (
    <Column gap="none" fill style={{ alignSelf: 'flex-start' }}>
      <Text variant="caption" color="muted" align={align}>
        {label}
      </Text>
      <Text weight="semibold" align={align} numberOfLines={2}>
        {place || '—'}
      </Text>
    </Column>
  );
}
