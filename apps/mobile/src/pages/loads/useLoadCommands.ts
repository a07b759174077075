import { canWrite, formatReference, hasLoadDeparted, type Load, type LoadCharge } from '@eixo/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LOAD_STEPS, type LoadActionName, type LoadStep } from '@/entities/load';
import { useLoadActions } from '@/features/loads';
import { useDeleteAction } from '@/features/removal';
import { type Action, useFeedback } from '@/shared/feedback';
import { useCurrentUser } from '@/shared/session';
import type { ButtonProps, MenuAction } from '@/shared/ui';

export type LoadSheetName = 'assignToTrip' | 'acceptDiscrepancy';

interface LoadCommandOptions {
  load: Load;
  charge: LoadCharge | null;
  step: LoadStep;
  openSheet(name: LoadSheetName): void;
}

/** The detail screen's bottom bar and menu, limited to what the load's step and the user's role allow. */
export function useLoadCommands({ load, charge, step, openSheet }: LoadCommandOptions): {
  buttons: ButtonProps[];
  menuActions: (MenuAction | false)[];
  bill: Action;
} {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { showMessage } = useFeedback();
  const { sendToCheck, bill, cancel } = useLoadActions(load, charge);
  const deleteAction = useDeleteAction(
    { collection: 'loads', id: load.id },
    formatReference('loads', load.number),
    {
      onReferenced: async () =>
        showMessage(
          t(load.status === 'cancelled' ? 'common.errors.referenced' : 'loads.messages.referenced'),
        ),
    },
  );

  const canEdit = canWrite(role, 'loads');
  const openEditor = (): void => router.push(`/loads/${load.id}/edit`);
  const checkCommand = canWrite(role, 'conferences') && {
    onPress: () => router.push(`/conference/${load.id}?stage=loading`),
  };
  const commands: Record<LoadActionName, Pick<ButtonProps, 'onPress' | 'isLoading'> | false> = {
    complete: canEdit && { onPress: openEditor },
    sendToCheck: canEdit && { onPress: sendToCheck.run, isLoading: sendToCheck.isRunning },
    assignToTrip: !load.trip && { onPress: () => openSheet('assignToTrip') },
    checkNow: checkCommand,
    checkAgain: checkCommand,
    acceptDiscrepancy: canEdit && { onPress: () => openSheet('acceptDiscrepancy') },
    openTrip: { onPress: () => router.push(`/trips/${load.trip?.id}`) },
    bill: { onPress: bill.run, isLoading: bill.isRunning },
    openReceivable: Boolean(charge?.receivableId) && {
      onPress: () => router.push(`/finance/${charge?.receivableId}`),
    },
  };
  const availableButtons = LOAD_STEPS[step].barActions.flatMap((name) => {
    const command = commands[name];
    return command ? [{ ...command, label: t(`loads.actions.${name}`) }] : [];
  });

  const isEditable = canEdit && load.status !== 'cancelled';
  const isUnreferenced = !load.quoteId && !load.trip && !load.check && !load.taxDocument;
  return {
    bill,
    buttons: availableButtons.map((button, index) => ({
      ...button,
      variant: index === availableButtons.length - 1 ? 'primary' : 'secondary',
    })),
    menuActions: [
      isEditable && { label: t('common.actions.edit'), icon: 'create-outline', onPress: openEditor },
      isEditable &&
        !hasLoadDeparted(load) && {
          label: t('loads.actions.cancel'),
          icon: 'close-circle-outline',
          isDestructive: true,
          onPress: cancel.run,
        },
      canEdit && isUnreferenced && deleteAction,
    ],
  };
}
