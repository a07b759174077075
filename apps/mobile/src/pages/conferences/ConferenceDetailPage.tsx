import { formatReference } from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConferenceResultBadge,
  describeVolumeCount,
  InvoiceKeyList,
  listConferenceFacts,
  listInvoiceLines,
  type LocalConference,
  useConference,
} from '@/entities/conference';
import { SyncBadge } from '@/entities/outbox';
import { PhotoGallery } from '@/entities/photo';
import { useShareConference } from '@/features/conferences';
import { useFormatter } from '@/shared/i18n';
import { canOpenRoute, goBack } from '@/shared/navigation';
import { useCurrentUser } from '@/shared/session';
import {
  ButtonRow,
  Card,
  DetailHeader,
  GlovedContext,
  Notice,
  Row,
  RowGroup,
  Section,
  SummaryCard,
  Text,
  ValueRow,
} from '@/shared/ui';
import { RecordScreen, Screen } from '@/widgets/screen';

export function ConferenceDetailPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <GlovedContext value>
      <RecordScreen title={t('conferences.detail.title')} query={useConference(id)}>
        {(conference) => <ConferenceDetail conference={conference} />}
      </RecordScreen>
    </GlovedContext>
  );
}

function ConferenceDetail({ conference }: { conference: LocalConference }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { role } = useCurrentUser();
  const share = useShareConference(conference);
  const { result, syncState, volumesCounted, volumesExpected, photoPaths } = conference;
  const reference = formatReference('loads', conference.loadNumber);
  const loadHref = `/loads/${conference.loadId}`;

  return (
    <Screen
      title={t(`conferences.stages.${conference.stage}`)}
      bottomBar={
        <ButtonRow
          buttons={[
            {
              label: t('conferences.detail.sharePdf'),
              icon: 'share-outline',
              variant: 'secondary',
              isLoading: share.isRunning,
              onPress: share.run,
            },
            { label: t('common.actions.done'), onPress: goBack },
          ]}
        />
      }
    >
      <DetailHeader
        badges={
          <>
            <ConferenceResultBadge result={result} />
            <SyncBadge status={syncState} />
          </>
        }
        headline={t(`conferences.detail.headline.${result}`)}
        subtitle={`${reference} · ${conference.customerName}`}
      />
      {syncState !== 'synced' && (
        <Notice
          tone={syncState === 'refused' ? 'danger' : 'info'}
          message={t(`conferences.detail.${syncState}`)}
          action={{ label: t('conferences.outbox.view'), onPress: () => router.push('/outbox') }}
        />
      )}
      <SummaryCard>
        <Text variant="caption" color="muted">
          {t('conferences.volumes.counted')}
        </Text>
        <Text variant="display" fitsWidth>
          {t('conferences.detail.volumeRatio', { counted: volumesCounted, expected: volumesExpected })}
        </Text>
        {volumesCounted !== volumesExpected && (
          <Text variant="detail" weight="semibold" color="danger">
            {describeVolumeCount(t, conference)}
          </Text>
        )}
        {listConferenceFacts(t, formatter, conference).map((fact) => (
          <ValueRow key={fact.label} {...fact} />
        ))}
      </SummaryCard>
      {conference.note !== '' && (
        <Section title={t('conferences.check.note')}>
          <Card>
            <Text variant="detail">{conference.note}</Text>
          </Card>
        </Section>
      )}
      {photoPaths.length > 0 && (
        <Section title={t('conferences.photos.title')}>
          <PhotoGallery photoPaths={photoPaths} />
        </Section>
      )}
      <Section title={t('conferences.invoices.title')}>
        <InvoiceKeyList lines={listInvoiceLines(conference)} />
      </Section>
      {canOpenRoute(role, loadHref) && (
        <RowGroup>
          <Row
            icon="cube-outline"
            title={t('conferences.detail.load')}
            trailing={reference}
            onPress={() => router.push(loadHref)}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
