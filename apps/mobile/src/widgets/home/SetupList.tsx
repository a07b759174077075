import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery, useSyncStatus } from '@/shared/session';
import { Row, RowGroup, Section } from '@/shared/ui';

import { getSetupProgress } from './queries';

const STEPS = [
  { name: 'rates', icon: 'options', href: '/company/rates' },
  { name: 'customer', icon: 'business', href: '/customers/new' },
  { name: 'vehicle', icon: 'truck', href: '/vehicles/new' },
  { name: 'quote', icon: 'document-text', href: '/quotes/new' },
] as const;

/** Leads a new company's manager to the first quote, and disappears after it. */
export function SetupList(): ReactNode {
  const { t } = useTranslation();
  const progress = useLocalQuery(getSetupProgress, undefined).data;
  // An established company can look empty while its history loads.
  const isHistoryComplete = useSyncStatus((status) => status.isHistoryComplete);
  if (!isHistoryComplete || !progress || progress.quote) return null;

  return (
    <Section title={t('home.setup.title')}>
      <RowGroup>
        {STEPS.map(({ name, icon, href }) => {
          const title = t(`home.setup.${name}`);
          return progress[name] ? (
            <Row
              key={name}
              icon="checkmark-circle"
              tone="success"
              title={title}
              titleColor="muted"
              trailing={t('home.setup.done')}
            />
          ) : (
            <Row
              key={name}
              icon={icon}
              tone="brand"
              title={title}
              subtitle={t(`home.setup.${name}Hint`)}
              onPress={() => router.push(href)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
