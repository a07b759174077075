import {
  acceptQuote,
  formatReference,
  markQuoteSent,
  type Quote,
  rejectQuote,
  renewQuote,
} from '@eixo/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { QuoteActionName } from '@/entities/quote';
import { type Action, useAction, useFeedback } from '@/shared/feedback';
import { useFormatter } from '@/shared/i18n';
import { useNewId } from '@/shared/services';
import { useWorkspace } from '@/shared/session';
import type { MenuAction } from '@/shared/ui';

export type QuoteAction = MenuAction & { isLoading?: boolean };

function bindAction({ run, isRunning }: Action): Pick<QuoteAction, 'onPress' | 'isLoading'> {
  return { onPress: run, isLoading: isRunning };
}

export function useQuoteActions(quote: Quote): Record<Exclude<QuoteActionName, 'delete'>, QuoteAction> {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const workspace = useWorkspace();
  const { confirm, showMessage } = useFeedback();
  const newLoadId = useNewId();
  const reference = formatReference('quotes', quote.number);

  const send = useAction(async () => {
    await workspace.write((transaction) => markQuoteSent(transaction, quote.id));
    showMessage(t('quotes.messages.sent'));
  });

  const accept = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('quotes.confirm.acceptTitle', { reference }),
      message: t('quotes.confirm.acceptMessage', {
        customer: quote.customerName,
        amount: formatMoney(quote.totalCents),
      }),
      confirmLabel: t('quotes.actions.accept'),
    });
    if (!isConfirmed) return;
    await workspace.write((transaction) => acceptQuote(transaction, quote.id, newLoadId));
    showMessage(t('quotes.messages.accepted'));
  });

  const reject = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('quotes.confirm.rejectTitle', { reference }),
      message: t('quotes.confirm.rejectMessage'),
      confirmLabel: t('quotes.actions.reject'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await workspace.write((transaction) => rejectQuote(transaction, quote.id));
    showMessage(t('quotes.messages.rejected'));
  });

  const renew = useAction(async () => {
    await workspace.write((transaction) => renewQuote(transaction, quote.id));
    showMessage(t('quotes.messages.renewed'));
  });

  return {
    send: { label: t('quotes.actions.send'), icon: 'paper-plane-outline', ...bindAction(send) },
    accept: { label: t('quotes.actions.accept'), icon: 'checkmark-circle-outline', ...bindAction(accept) },
    reject: { label: t('quotes.actions.reject'), icon: 'close-circle-outline', ...bindAction(reject) },
    renew: { label: t('quotes.actions.renew'), icon: 'refresh-outline', ...bindAction(renew) },
    edit: {
      label: t('common.actions.edit'),
      icon: 'create-outline',
      onPress: () => router.push(`/quotes/${quote.id}/edit`),
    },
    duplicate: {
      label: t('quotes.actions.duplicate'),
      icon: 'copy-outline',
      onPress: () => router.push(`/quotes/new?templateId=${quote.id}`),
    },
    openLoad: {
      label: t('quotes.actions.openLoad'),
      icon: 'cube-outline',
      onPress: () => router.push(`/loads/${quote.loadId}`),
    },
  };
}
