import type { Invitation, SentInvitation } from '@eixo/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listMembers, listPendingInvitations, listUsersAwaitingDeletion, MemberRow } from '@/entities/user';
import { InvitationCodeSheet, InvitationRow, InvitationSheet, InviteSheet } from '@/features/team';
import { useLocalQuery } from '@/shared/session';
import { Button, EmptyState, QueryView, Row, RowGroup, Section } from '@/shared/ui';
import { Screen, useRefreshControl } from '@/widgets/screen';

type OpenSheet =
  | { kind: 'invite' }
  | { kind: 'invitation'; invitation: Invitation }
  | { kind: 'code'; invitation: SentInvitation };

export function UserListPage(): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl();
  const members = useLocalQuery(listMembers, undefined);
  const { data: invitations = [] } = useLocalQuery(listPendingInvitations, undefined);
  const { data: usersAwaitingDeletion = [] } = useLocalQuery(listUsersAwaitingDeletion, undefined);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const showCode = (invitation: SentInvitation): void => setSheet({ kind: 'code', invitation });

  return (
    <Screen
      title={t('team.users.title')}
      refreshControl={refreshControl}
      bottomBar={
        <Button
          label={t('team.invitation.invite')}
          icon="person-add-outline"
          onPress={() => setSheet({ kind: 'invite' })}
        />
      }
    >
      {usersAwaitingDeletion.length > 0 && (
        <Section title={t('team.users.deletionRequests')}>
          <RowGroup>
            {usersAwaitingDeletion.map(({ id, name }) => (
              <Row
                key={id}
                icon="trash-outline"
                tone="danger"
                title={name}
                subtitle={t('team.users.deletionRequestHint')}
                onPress={() => router.push(`/company/users/${id}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <QueryView query={members}>
        {(users) => (
          <Section title={t('team.users.team')}>
            <RowGroup>
              {users.map((user) => (
                <MemberRow key={user.id} user={user} />
              ))}
            </RowGroup>
          </Section>
        )}
      </QueryView>
      {invitations.length > 0 && (
        <Section title={t('team.users.invitations')}>
          <RowGroup>
            {invitations.map((invitation) => (
              <InvitationRow
                key={invitation.id}
                invitation={invitation}
                onPress={() => setSheet({ kind: 'invitation', invitation })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {members.data?.length === 1 && invitations.length === 0 && (
        <EmptyState icon="people-outline" title={t('team.users.soloTitle')} hint={t('team.users.soloHint')} />
      )}

      {sheet?.kind === 'invite' && <InviteSheet onSent={showCode} onDismiss={closeSheet} />}
      {sheet?.kind === 'invitation' && (
        <InvitationSheet invitation={sheet.invitation} onSent={showCode} onDismiss={closeSheet} />
      )}
      {sheet?.kind === 'code' && <InvitationCodeSheet invitation={sheet.invitation} onDismiss={closeSheet} />}
    </Screen>
  );
}
