import type { PropsWithChildren, ReactNode } from 'react';

import { Column, Inline } from './layout';
import { Text } from './Text';

interface DetailHeaderProps extends PropsWithChildren {
  badges?: ReactNode;
  /** Opposite the badges, such as a plate. */
  accessory?: ReactNode;
  /** One sentence that states what happens next. */
  headline: string;
  subtitle?: string;
}

export function DetailHeader({
  badges,
  accessory,
  headline,
  subtitle,
  children,
}: DetailHeaderProps): ReactNode {
  return (
    <Column gap="sm">
      {(badges ?? accessory) && (
        <Inline>
          <Inline gap="xs" wrap fill>
            {badges}
          </Inline>
          {accessory}
        </Inline>
      )}
      <Column gap="none">
        <Text role="heading" variant="headline">
          {headline}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}
