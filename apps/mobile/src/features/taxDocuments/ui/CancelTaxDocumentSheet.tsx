import { cancellationInputSchema, type TaxDocument } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, TextField, useSubmit, useZodForm } from '@/shared/form';
import { useWorkspace } from '@/shared/session';
import { Text } from '@/shared/ui';

import { cancelTaxDocument } from '../api/requests';
import { useOutcomeMessage } from '../model/useOutcomeMessage';

interface CancelTaxDocumentSheetProps {
  document: TaxDocument;
  onDismiss(): void;
}

export function CancelTaxDocumentSheet({ document, onDismiss }: CancelTaxDocumentSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const showOutcome = useOutcomeMessage();
  const { id, kind, number } = document;
  const form = useZodForm(cancellationInputSchema, { reason: '' });
  const submit = useSubmit(form, async ({ reason }) => {
    showOutcome(await cancelTaxDocument(workspace, id, reason));
    onDismiss();
  });

  return (
    <FormSheet
      title={t('fiscal.cancellation.title', { name: t(`fiscal.${kind}.numbered`, { number }) })}
      form={form}
      submit={submit}
      submitLabel={t(`fiscal.${kind}.cancel`)}
      isDestructive
      onDismiss={onDismiss}
    >
      <Text variant="detail" color="muted">
        {t(`fiscal.${kind}.cancelConsequence`)}
      </Text>
      <TextField
        control={form.control}
        name="reason"
        kind="note"
        label={t('fiscal.cancellation.reason')}
        hint={t('fiscal.cancellation.reasonHint')}
      />
    </FormSheet>
  );
}
