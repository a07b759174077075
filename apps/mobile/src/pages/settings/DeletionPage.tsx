import { canEraseMember, canWrite, isSoleUser } from '@eixo/domain';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { listMembers } from '@/entities/user';
import { DeletionScope, useDeletionRequestActions, useEraseAction } from '@/features/team';
import { useFormatter } from '@/shared/i18n';
import { useIsOnline } from '@/shared/services';
import { useCurrentUser, useLocalQuery, useRecord, useWorkspace } from '@/shared/session';
import { Badge, Button, DetailHeader, Notice } from '@/shared/ui';
import { Screen } from '@/widgets/screen';

export function DeletionPage(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { formatDateTime } = useFormatter();
  const { request, withdraw } = useDeletionRequestActions();
  const erase = useEraseAction(user);
  const deletionRequest = useRecord('deletionRequests', user.id).data;
  const members = useLocalQuery(listMembers, undefined).data;

  // Only managers sync deletion requests. After a failed read the page offers the request, which is idempotent.
  useEffect(() => {
    if (isOnline)
      sync.refetchRecords([{ collection: 'deletionRequests', id: user.id }]).catch(() => undefined);
  }, [sync, user.id, isOnline]);

  const isRequested = deletionRequest?.status === 'received';
  const managesTeam = canWrite(user.role, 'deletionRequests') && members !== undefined;
  const canConfirm = managesTeam && canEraseMember(user, members);

  return (
    <Screen
      title={t('team.deletion.title')}
      bottomBar={
        isRequested ? (
          <>
            {canConfirm && (
              <Button
                label={t('team.deletion.confirm')}
                variant="danger"
                isLoading={erase.isRunning}
                onPress={erase.run}
              />
            )}
            <Button
              label={t('team.deletion.withdraw')}
              variant="secondary"
              isLoading={withdraw.isRunning}
              onPress={withdraw.run}
            />
          </>
        ) : (
          <Button
            label={t('team.deletion.request')}
            variant="danger"
            isLoading={request.isRunning}
            onPress={request.run}
          />
        )
      }
    >
      {isRequested ? (
        <DetailHeader
          badges={<Badge label={t('team.deletion.requestedBadge')} tone="warning" />}
          headline={t(canConfirm ? 'team.deletion.ownHeadline' : 'team.deletion.requestedHeadline')}
          subtitle={t('team.deletion.requestedOn', { date: formatDateTime(deletionRequest.requestedAt) })}
        />
      ) : (
        <DetailHeader headline={t('team.deletion.headline')} subtitle={t('team.deletion.subtitle')} />
      )}
      {managesTeam && !canConfirm && (
        <Notice
          tone="warning"
          message={t('team.errors.lastManager')}
          action={{ label: t('team.users.team'), onPress: () => router.push('/company/users') }}
        />
      )}
      {managesTeam && isSoleUser(user, members) && (
        <Notice
          tone="warning"
          message={t('team.deletion.soleUser')}
          action={{ label: t('team.export.start'), onPress: () => router.push('/company/export') }}
        />
      )}
      <DeletionScope />
    </Screen>
  );
}
