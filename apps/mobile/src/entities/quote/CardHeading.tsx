import type { ReactNode } from 'react';

import { Column, Inline, Text, useHasLargeText } from '@/shared/ui';

/** A list card's status badge and title. Large text gives the title a line of its own. */
export function CardHeading({ badge, title }: { badge: ReactNode; title: string }): ReactNode {
  if (useHasLargeText()) {
    return (
      <Column gap="xs">
        <Inline>{badge}</Inline>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {title}
        </Text>
      </Column>
    );
  }
  return (
    <Inline>
      {badge}
      <Text variant="caption" color="muted" align="right" numberOfLines={1} fill>
        {title}
      </Text>
    </Inline>
  );
}
