import {
  createManualEntries,
  type EntryInput,
  entryInputSchema,
  type EntryKind,
  type FinanceEntry,
  isLoadReceivable,
  type ManualBillingRequest,
  toEntryInput,
  updateEntry,
} from '@eixo/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type InlineAction, useFeedback } from '@/shared/feedback';
import { type Draft, type Form, leaveSavedForm, useSubmit, useZodForm } from '@/shared/form';
import { useNewId } from '@/shared/services';
import { useToday, useWorkspace } from '@/shared/session';

const KIND_DEFAULTS = {
  receivable: { partyKind: 'customer', category: 'freight' },
  payable: { partyKind: 'other', category: 'other' },
} as const;

interface EntryFormOptions {
  /** Absent for a new entry. */
  entry?: FinanceEntry;
  initialKind: EntryKind;
  initialTripId?: string;
  onSaved(id: string): void;
}

interface EntryForm {
  form: Form<EntryInput>;
  submit: InlineAction;
  changeKind(kind: EntryKind): void;
}

export function useEntryForm({ entry, initialKind, initialTripId, onSaved }: EntryFormOptions): EntryForm {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const workspace = useWorkspace();
  const newId = useNewId();
  const [openedEntry] = useState(entry);

  const emptyInput: Draft<EntryInput> = {
    ...KIND_DEFAULTS[initialKind],
    kind: initialKind,
    customerId: null,
    aggregateId: null,
    partyName: '',
    description: '',
    amountCents: null,
    dueDate: useToday(),
    instalmentCount: 1,
    loadId: null,
    loadPurpose: null,
    tripId: initialTripId ?? null,
    vehicleId: null,
  };
  const form = useZodForm(entryInputSchema, entry ? toEntryInput(entry) : emptyInput);

  async function saveEntry(input: EntryInput): Promise<void> {
    const billLoad = (request: ManualBillingRequest): Promise<unknown> =>
      workspace.call('billLoadManually', request);
    const billsLoad = isLoadReceivable(input) && input.loadPurpose === 'freight';
    if (openedEntry) {
      await workspace.write((transaction) => updateEntry(transaction, openedEntry, input));
      if (billsLoad && openedEntry.source === 'manual')
        await billLoad({ entryId: openedEntry.id, newEntry: null });
    } else if (billsLoad) {
      await billLoad({ entryId: newId, newEntry: input });
    } else {
      await workspace.write((transaction) => createManualEntries(transaction, newId, input));
    }
  }

  const submit = useSubmit(form, async (input) => {
    await saveEntry(input);
    showMessage(t('finance.form.saved', { count: input.instalmentCount }));
    leaveSavedForm(form, () => onSaved(openedEntry?.id ?? newId));
  });

  /** Also switches the party and category to the new kind's defaults, unless the user has chosen them. */
  function changeKind(kind: EntryKind): void {
    const values = form.getValues();
    form.setValue('kind', kind);
    if (!values.customerId && !values.aggregateId && !values.partyName) {
      form.setValue('partyKind', KIND_DEFAULTS[kind].partyKind);
    }
    if (values.category === KIND_DEFAULTS[values.kind].category) {
      form.setValue('category', KIND_DEFAULTS[kind].category);
    }
  }
  return { form, submit, changeKind };
}
