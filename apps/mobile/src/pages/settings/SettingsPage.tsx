import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '@/features/auth';
import { ProfileSheet } from '@/features/team';
import { useAction, useFeedback } from '@/shared/feedback';
import { canOpenRoute } from '@/shared/navigation';
import { useCompany, useCurrentUser, useWorkspace } from '@/shared/session';
import { useOutboxState } from '@/shared/session/useOutbox';
import { Avatar, Badge, Card, Column, Icon, Inline, Row, RowGroup, Section, Text } from '@/shared/ui';
import { Screen } from '@/widgets/screen';

import { CompanySection } from './CompanySection';
import { PhoneSection } from './PhoneSection';

export function SettingsPage(): ReactNode {
  const { t } = useTranslation();
  const { role, services } = useWorkspace();
  const { confirm } = useFeedback();
  const unsentCount = useOutboxState(({ items }) => items.length);

  const signOutAction = useAction(async () => {
    const message = t('team.settings.signOutMessage');
    const isConfirmed = await confirm({
      title: t('team.settings.signOutTitle'),
      message:
        unsentCount > 0
          ? `${t('team.settings.unsentWarning', { count: unsentCount })}\n\n${message}`
          : message,
      confirmLabel: t('common.actions.signOut'),
    });
    if (isConfirmed) await signOut(services);
  });

  return (
    <Screen title={t('team.settings.title')}>
      <ProfileCard />
      <CompanySection />
      <PhoneSection />
      <Section title={t('team.settings.privacy')}>
        <RowGroup>
          {canOpenRoute(role, '/company/export') && (
            <Row
              icon="download-outline"
              title={t('team.export.title')}
              onPress={() => router.push('/company/export')}
            />
          )}
          <Row
            icon="trash-outline"
            title={t('team.deletion.request')}
            onPress={() => router.push('/settings/deletion')}
          />
          <Row
            icon="log-out-outline"
            tone="danger"
            titleColor="danger"
            title={t('common.actions.signOut')}
            trailing={null}
            onPress={signOutAction.run}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}

function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const company = useCompany();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Card onPress={() => setIsEditing(true)}>
        <Inline gap="md">
          <Avatar name={user.name} size={56} />
          <Column gap="xs" fill>
            <Column gap="none">
              <Text variant="title" numberOfLines={2}>
                {user.name}
              </Text>
              <Text variant="detail" color="muted" numberOfLines={1}>
                {user.email}
              </Text>
            </Column>
            <Inline wrap>
              <Badge label={t(`common.roles.${user.role}`)} tone="brand" />
              <Text variant="caption" color="muted" numberOfLines={1} style={{ flexShrink: 1 }}>
                {company.name}
              </Text>
            </Inline>
          </Column>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Inline>
      </Card>
      {isEditing && <ProfileSheet onDismiss={() => setIsEditing(false)} />}
    </>
  );
}
