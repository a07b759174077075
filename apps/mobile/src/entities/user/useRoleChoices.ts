import { type Role, ROLES } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import type { Choice } from '@/shared/ui';

export function useRoleChoices(): (Choice<Role> & { description: string })[] {
  const { t } = useTranslation();
  return ROLES.map((role) => ({
    value: role,
    label: t(`common.roles.${role}`),
    description: t(`team.roleDescriptions.${role}`),
  }));
}
