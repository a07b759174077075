import { formatReference, type Load, type LoadCharge } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { type Action, useAction, useFeedback } from '@/shared/feedback';
import { useFormatter } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { useRecord, useWorkspace } from '@/shared/session';

import { saveLoadChanges } from '../api/saveLoadChanges';

export function useLoadActions(
  load: Load,
  charge: LoadCharge | null,
): Record<'sendToCheck' | 'bill' | 'cancel', Action> {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { createId } = useServices();
  const workspace = useWorkspace();
  const { confirm, showMessage } = useFeedback();
  const loadId = load.id;
  const reference = formatReference('loads', load.number);
  const document = useRecord('taxDocuments', load.taxDocument?.id ?? null).data;
  const billsDocumentTotal = document?.status === 'authorized' && document.environment === 'production';

  const sendToCheck = useAction(async () => {
    await saveLoadChanges(workspace, { loadId, changes: {}, sendsToCheck: true });
    showMessage(t('loads.messages.sentToCheck'));
  });

  const bill = useAction(async () => {
    if (!charge?.amountCents) return showMessage(t('loads.billing.noChargeHint'));
    const isConfirmed = await confirm({
      title: t('loads.billing.confirmTitle', { reference }),
      message: t(
        billsDocumentTotal ? 'loads.billing.confirmDocumentMessage' : 'loads.billing.confirmMessage',
        {
          amount: formatMoney(charge.amountCents),
          customer: load.customerName,
        },
      ),
      confirmLabel: t('loads.actions.bill'),
    });
    if (!isConfirmed) return;
    // A load has one live receivable, which makes a retry safe, and billing again after a cancellation needs a new id.
    await workspace.call('billLoad', { loadId, receivableId: createId() });
    showMessage(t('loads.messages.billed'));
  });

  const cancel = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('loads.confirm.cancelTitle', { reference }),
      message: t('loads.confirm.cancelMessage'),
      confirmLabel: t('loads.actions.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await workspace.call('cancelLoad', { loadId });
    showMessage(t('loads.messages.cancelled'));
  });

  return { sendToCheck, bill, cancel };
}
