import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/shared/form';
import { canOpenRoute } from '@/shared/navigation';
import { usePreferences } from '@/shared/preferences';
import { useWorkspace } from '@/shared/session';
import { useOutboxState } from '@/shared/session/useOutbox';
import { Badge, Row, RowGroup, Section } from '@/shared/ui';

const LANGUAGES = ['system', 'en', 'pt-BR'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function PhoneSection(): ReactNode {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const { preferences, updatePreferences } = usePreferences();
  const unsentCount = useOutboxState(({ items }) => items.length);
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Section title={t('team.settings.phone')}>
      <RowGroup>
        <Row
          icon="language-outline"
          title={t('team.settings.language')}
          trailing={t(`team.settings.languages.${preferences.language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <Row
          icon="contrast-outline"
          title={t('team.settings.theme')}
          trailing={t(`team.settings.themes.${preferences.theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
        {canOpenRoute(role, '/outbox') && (
          <Row
            icon="cloud-upload-outline"
            title={t('team.settings.outbox')}
            trailing={unsentCount > 0 ? <Badge label={String(unsentCount)} tone="warning" /> : undefined}
            onPress={() => router.push('/outbox')}
          />
        )}
      </RowGroup>
      {openSheet === 'language' && (
        <ChoiceSheet
          title={t('team.settings.language')}
          choices={LANGUAGES.map((value) => ({ value, label: t(`team.settings.languages.${value}`) }))}
          value={preferences.language}
          onSelect={(language) => updatePreferences({ language })}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'theme' && (
        <ChoiceSheet
          title={t('team.settings.theme')}
          choices={THEMES.map((value) => ({ value, label: t(`team.settings.themes.${value}`) }))}
          value={preferences.theme}
          onSelect={(theme) => updatePreferences({ theme })}
          onDismiss={closeSheet}
        />
      )}
    </Section>
  );
}
