import {
  createPaymentInputSchema,
  DomainError,
  type FinanceEntry,
  type PaymentInput,
  sumOpenBalanceCents,
  type TransferRequest,
} from '@eixo/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSuggestedCents } from '@/entities/financeEntry';
import { type InlineAction, useFeedback } from '@/shared/feedback';
import { type Form, leaveSavedForm, useSubmit, useZodForm } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { useNewId } from '@/shared/services';
import { useToday, useWorkspace } from '@/shared/session';

import { useOverpaymentGuard } from './useOverpaymentGuard';

interface TransferFormState {
  form: Form<PaymentInput>;
  submit: InlineAction;
  selectedEntries: FinanceEntry[];
  selectEntries(entries: FinanceEntry[]): void;
}

export function useTransferForm(initialEntries: FinanceEntry[]): TransferFormState {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { showMessage } = useFeedback();
  const workspace = useWorkspace();
  const today = useToday();
  const transferId = useNewId();
  const guardOverpayment = useOverpaymentGuard();
  // Records and not ids, so that a retry repeats the request after sync has closed its entries.
  const [selectedEntries, selectEntries] = useState(initialEntries);
  const selectedCents = sumOpenBalanceCents(selectedEntries);

  const form = useZodForm(createPaymentInputSchema(today), {
    amountCents: selectedCents,
    paymentDate: today,
    note: '',
  });
  useSuggestedCents(form, 'amountCents', selectedCents);

  const submit = useSubmit(form, async (input) => {
    if (selectedEntries.length === 0) throw new DomainError('finance.noEntrySelected');
    const entryIds = selectedEntries.map(({ id }) => id);
    const isSaved = await guardOverpayment((allowsOverpayment) => {
      const request: TransferRequest = { ...input, transferId, entryIds, allowsOverpayment };
      return workspace.call('recordTransfer', request);
    });
    if (!isSaved) return;
    showMessage(t('finance.payment.saved', { amount: formatMoney(input.amountCents) }));
    leaveSavedForm(form);
  });
  return { form, submit, selectedEntries, selectEntries };
}
