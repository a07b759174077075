import type { PropsWithChildren, ReactNode } from 'react';

import { useFormatter } from '@/shared/i18n';
import { Column, Inline, SummaryCard, Text } from '@/shared/ui';

interface TotalCardProps extends PropsWithChildren {
  label: string;
  cents: number;
  /** Opposite the label, such as a chevron. */
  accessory?: ReactNode;
  onPress?(): void;
}

/** A screen's main amount, with `children` below it. */
export function TotalCard({ label, cents, accessory, onPress, children }: TotalCardProps): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <SummaryCard onPress={onPress}>
      <Column gap="none">
        <Inline>
          <Text variant="caption" color="muted" fill>
            {label}
          </Text>
          {accessory}
        </Inline>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(cents)}
        </Text>
      </Column>
      {children}
    </SummaryCard>
  );
}
