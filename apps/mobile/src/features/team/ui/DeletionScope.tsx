import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, Section } from '@/shared/ui';

const ERASED_ITEMS = [
  { name: 'identity', icon: 'person-outline' },
  { name: 'access', icon: 'key-outline' },
  { name: 'cache', icon: 'phone-portrait-outline' },
] as const;

const KEPT_ITEMS = [
  { name: 'records', icon: 'briefcase-outline' },
  { name: 'documents', icon: 'document-text-outline' },
] as const;

/** What a confirmed deletion erases, and what the company keeps. */
export function DeletionScope(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('team.deletion.erased')}>
        <RowGroup>
          {ERASED_ITEMS.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              tone="danger"
              title={t(`team.deletion.erasedItems.${name}.title`)}
              subtitle={t(`team.deletion.erasedItems.${name}.hint`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('team.deletion.kept')}>
        <RowGroup>
          {KEPT_ITEMS.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              title={t(`team.deletion.keptItems.${name}.title`)}
              subtitle={t(`team.deletion.keptItems.${name}.hint`)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
