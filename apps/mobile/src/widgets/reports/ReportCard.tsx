import type { PropsWithChildren, ReactNode } from 'react';

import { Card, Column, Inline, Text } from '@/shared/ui';

interface ReportCardProps extends PropsWithChildren {
  title: string;
  /** Opposite the title. */
  summary?: string;
  /** Replaces the content. */
  emptyHint?: string | false;
}

export function ReportCard({ title, summary, emptyHint, children }: ReportCardProps): ReactNode {
  return (
    <Card>
      <Inline justify="space-between" wrap>
        <Text role="heading" weight="semibold">
          {title}
        </Text>
        {summary && !emptyHint ? (
          <Text variant="detail" color="muted">
            {summary}
          </Text>
        ) : null}
      </Inline>
      {emptyHint ? (
        <Text variant="detail" color="muted">
          {emptyHint}
        </Text>
      ) : (
        <Column gap="none">{children}</Column>
      )}
    </Card>
  );
}
