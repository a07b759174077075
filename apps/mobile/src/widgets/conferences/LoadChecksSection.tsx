import { canWrite, getOpenConferenceStage, hasLateDiscrepancy, type Load } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConferenceSummary, useLoadConferences } from '@/entities/conference';
import { PhotoGallery } from '@/entities/photo';
import { useCurrentUser } from '@/shared/session';
import { Card, Notice, QueryView, Section, Text, Touchable } from '@/shared/ui';

/** Every check of `load`, newest first, with its differences, note and photos. */
export function LoadChecksSection({ load }: { load: Load }): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const conferences = useLoadConferences(load.id);
  const openStage = getOpenConferenceStage(load);
  if (!conferences.error && (!conferences.data || (conferences.data.length === 0 && !openStage))) return null;

  return (
    <Section
      title={t('conferences.loadSection.title')}
      action={
        openStage !== null &&
        canWrite(role, 'conferences') && {
          label: t(`conferences.loadSection.start.${openStage}`),
          onPress: () => router.push(`/conference/${load.id}?stage=${openStage}`),
        }
      }
    >
      {hasLateDiscrepancy(load) && (
        <Notice tone="danger" message={t('conferences.loadSection.lateDiscrepancy')} />
      )}
      <QueryView query={conferences}>
        {(loadConferences) =>
          loadConferences.length === 0 ? (
            <Card>
              <Text variant="detail" color="muted">
                {t('conferences.loadSection.empty')}
              </Text>
            </Card>
          ) : (
            loadConferences.map((conference) => (
              <Card key={conference.id}>
                <Touchable onPress={() => router.push(`/checks/${conference.id}`)}>
                  <ConferenceSummary
                    conference={conference}
                    title={t(`conferences.stages.${conference.stage}`)}
                  />
                </Touchable>
                {conference.note !== '' && (
                  <Text variant="detail" color="muted" numberOfLines={4}>
                    {conference.note}
                  </Text>
                )}
                <PhotoGallery photoPaths={conference.photoPaths} />
              </Card>
            ))
          )
        }
      </QueryView>
    </Section>
  );
}
