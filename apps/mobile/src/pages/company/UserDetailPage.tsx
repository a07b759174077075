import { canEraseMember, getBusinessDate, isLastManager, type User } from '@eixo/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addEmailBreaks } from '@/entities/person';
import { listMembers, useRoleChoices } from '@/entities/user';
import { DeletionScope, useEraseAction, useMemberActions } from '@/features/team';
import { useFeedback } from '@/shared/feedback';
import { ChoiceSheet } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { useCompany, useLocalQuery, useRecord } from '@/shared/session';
import {
  ActionMenu,
  Avatar,
  Badge,
  Button,
  ButtonRow,
  Column,
  Inline,
  Notice,
  Row,
  RowGroup,
  Text,
} from '@/shared/ui';
import { RecordScreen, Screen } from '@/widgets/screen';

export function UserDetailPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const members = useLocalQuery(listMembers, undefined);
  const user = members.data && (members.data.find((member) => member.id === id) ?? null);
  return (
    <RecordScreen title={t('team.member.title')} query={{ ...members, data: user }}>
      {(member) => members.data && <UserDetail user={member} members={members.data} />}
    </RecordScreen>
  );
}

function UserDetail({ user, members }: { user: User; members: User[] }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const { formatDate, formatDateTime } = useFormatter();
  const { showMessage } = useFeedback();
  const roleChoices = useRoleChoices();
  const { changeRole, deactivate, reactivate } = useMemberActions(user);
  const erase = useEraseAction(user);
  const deletionRequest = useRecord('deletionRequests', user.id).data;
  const [isChoosingRole, setIsChoosingRole] = useState(false);

  const isDeletionRequested = deletionRequest?.status === 'received';
  const isProtected = isLastManager(user, members);
  const blocked = { variant: 'blocked', onPress: () => showMessage(t('team.errors.lastManager')) } as const;

  return (
    <Screen
      title={t('team.member.title')}
      headerActions={
        <ActionMenu
          actions={[
            // The bottom bar holds the confirmation while a request is open.
            isDeletionRequested &&
              user.active &&
              !isProtected && {
                label: t('team.member.deactivate'),
                icon: 'lock-closed-outline',
                onPress: deactivate.run,
              },
            isDeletionRequested &&
              !user.active && {
                label: t('team.member.reactivate'),
                icon: 'lock-open-outline',
                onPress: reactivate.run,
              },
            !user.active &&
              !isDeletionRequested && {
                label: t('team.deletion.erase'),
                icon: 'trash-outline',
                isDestructive: true,
                onPress: erase.run,
              },
          ]}
        />
      }
      bottomBar={
        isDeletionRequested ? (
          <Button
            label={t('team.deletion.confirm')}
            variant="danger"
            isLoading={erase.isRunning}
            onPress={erase.run}
            {...(!canEraseMember(user, members) && blocked)}
          />
        ) : (
          <ButtonRow
            buttons={[
              user.active && {
                label: t('team.member.deactivate'),
                variant: 'danger',
                isLoading: deactivate.isRunning,
                onPress: deactivate.run,
                ...(isProtected && blocked),
              },
              {
                label: t('team.member.changeRole'),
                variant: user.active ? 'primary' : 'secondary',
                isLoading: changeRole.isRunning,
                onPress: () => setIsChoosingRole(true),
                ...(isProtected && blocked),
              },
              !user.active && {
                label: t('team.member.reactivate'),
                isLoading: reactivate.isRunning,
                onPress: reactivate.run,
              },
            ]}
          />
        )
      }
    >
      <Inline gap="md">
        <Avatar name={user.name} size={56} />
        <Column gap="none" fill>
          <Text role="heading" variant="headline">
            {user.name}
          </Text>
          <Text variant="detail" color="muted">
            {addEmailBreaks(user.email)}
          </Text>
        </Column>
      </Inline>
      {isDeletionRequested && (
        <Notice
          tone="danger"
          message={`${t('team.deletion.requestedBadge')} · ${formatDateTime(deletionRequest.requestedAt)}`}
        />
      )}
      <RowGroup>
        <Row
          icon="id-card-outline"
          title={t(`common.roles.${user.role}`)}
          subtitle={t(`team.roleDescriptions.${user.role}`)}
          badge={
            user.active ? (
              <Badge label={t('team.member.active')} tone="success" />
            ) : (
              <Badge label={t('team.member.inactive')} tone="neutral" />
            )
          }
        />
        <Row
          icon="calendar-outline"
          title={t('team.member.joined')}
          trailing={formatDate(getBusinessDate(user.createdAt, timeZone))}
        />
      </RowGroup>
      {isProtected && <Notice tone="info" message={t('team.member.lastManager')} />}
      {isDeletionRequested && <DeletionScope />}
      {isChoosingRole && (
        <ChoiceSheet
          title={t('team.member.role')}
          choices={roleChoices}
          value={user.role}
          onSelect={changeRole.run}
          onDismiss={() => setIsChoosingRole(false)}
        />
      )}
    </Screen>
  );
}
