import { formatReference } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/i18n';
import { Badge, Card, Column, Icon, Inline, memoizeRow, Text } from '@/shared/ui';

import { SyncBadge } from '../outbox';
import { listDifferences } from './differences';
import { CONFERENCE_RESULT_DISPLAY, type LocalConference } from './status';

export function ConferenceResultBadge({ result }: Pick<LocalConference, 'result'>): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`conferences.results.${result}`)} tone={CONFERENCE_RESULT_DISPLAY[result].tone} />;
}

/** The result, author and differences of a check. `title` heads it. */
export function ConferenceSummary({
  conference,
  title,
}: {
  conference: LocalConference;
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const differences = listDifferences(t, conference);
  return (
    <Column gap="sm">
      <Inline gap="xs">
        <Inline gap="xs" wrap fill>
          <ConferenceResultBadge result={conference.result} />
          <SyncBadge status={conference.syncState} />
        </Inline>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Inline>
      <Column gap="none">
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {`${conference.checkerName || t('common.deletedUser')} · ${formatDateTime(conference.checkedAt)}`}
        </Text>
      </Column>
      {differences.length > 0 && (
        <Text variant="detail" weight="medium" color={conference.result === 'ok' ? 'warning' : 'danger'}>
          {differences.join(' ')}
        </Text>
      )}
    </Column>
  );
}

export const ConferenceCard = memoizeRow(function ConferenceCard({
  conference,
}: {
  conference: LocalConference;
}) {
  const { t } = useTranslation();
  const title = [
    formatReference('loads', conference.loadNumber),
    t(`conferences.shortStages.${conference.stage}`),
    conference.customerName,
  ].join(' · ');
  return (
    <Card onPress={() => router.push(`/checks/${conference.id}`)}>
      <ConferenceSummary conference={conference} title={title} />
    </Card>
  );
});
