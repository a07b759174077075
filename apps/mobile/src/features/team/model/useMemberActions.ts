import type { Role, UpdateMemberRequest, User } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { type Action, useAction, useFeedback } from '@/shared/feedback';
import { useWorkspace } from '@/shared/session';

export function useMemberActions({ id, name, role: currentRole }: User): {
  changeRole: Action<[Role]>;
  deactivate: Action;
  reactivate: Action;
} {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { confirm, showMessage } = useFeedback();

  async function updateMember(changes: UpdateMemberRequest['changes'], message: string): Promise<void> {
    await workspace.call('updateMember', { userId: id, changes });
    showMessage(message);
  }

  return {
    changeRole: useAction(async (role: Role) => {
      if (role === currentRole) return;
      const isConfirmed = await confirm({
        title: t('team.member.changeRoleTitle', { role: t(`common.roles.${role}`) }),
        message: t('team.member.changeRoleMessage', { name }),
        confirmLabel: t('team.member.changeRole'),
      });
      if (isConfirmed) await updateMember({ role }, t('team.member.roleChanged'));
    }),
    deactivate: useAction(async () => {
      const isConfirmed = await confirm({
        title: t('team.member.deactivateTitle', { name }),
        message: t('team.member.deactivateMessage'),
        confirmLabel: t('team.member.deactivate'),
        isDestructive: true,
      });
      if (isConfirmed) await updateMember({ active: false }, t('team.member.deactivated'));
    }),
    reactivate: useAction(() => updateMember({ active: true }, t('team.member.reactivated'))),
  };
}
