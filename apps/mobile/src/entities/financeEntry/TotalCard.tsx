import type { PropsWithChildren, ReactNode } from 'react';

import { useFormatter } from '@/shared/i18n';
import { Column, SummaryCard, Text } from '@/shared/ui';

interface TotalCardProps extends PropsWithChildren {
  label: string;
  cents: number;
  onPress?(): void;
}

/** A screen's main amount, with `children` below it. */
export function TotalCard({ label, cents, onPress, children }: TotalCardProps): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <SummaryCard onPress={onPress}>
      <Column gap="none">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="display" fitsWidth>
          {formatMoney(cents)}
        </Text>
      </Column>
      {children}
    </SummaryCard>
  );
}
