import { emailQuoteRequestSchema, formatReference, type Quote, renderQuoteDocument } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useFeedback } from '@/shared/feedback';
import { FormSheet, TextField, useSubmit, useZodForm } from '@/shared/form';
import { useLocale } from '@/shared/i18n';
import { useNewId, useServices } from '@/shared/services';
import { useCompany, useRecord, useWorkspace } from '@/shared/session';
import { ButtonRow } from '@/shared/ui';

const recipientSchema = emailQuoteRequestSchema.pick({ to: true });

/** Sharing works offline and changes nothing, since the share sheet does not tell whether anything was sent. */
export function QuoteDeliveryButtons({ quote, isOpen }: { quote: Quote; isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  const { documents } = useServices();
  const company = useCompany();
  const locale = useLocale();
  const customer = useRecord('customers', quote.customerId).data;
  const fiscalSettings = useRecord('fiscalSettings', company.id).data ?? null;
  const [isEmailing, setIsEmailing] = useState(false);

  const sharePdf = useAction(() =>
    documents.sharePdf(
      `${formatReference('quotes', quote.number)}.pdf`,
      renderQuoteDocument(quote, company, fiscalSettings, locale).html,
    ),
  );

  return (
    <>
      <ButtonRow
        buttons={[
          isOpen && {
            label: t('quotes.actions.email'),
            icon: 'mail-outline',
            variant: 'secondary',
            onPress: () => setIsEmailing(true),
          },
          {
            label: t('quotes.actions.sharePdf'),
            icon: 'share-outline',
            variant: 'secondary',
            isLoading: sharePdf.isRunning,
            onPress: sharePdf.run,
          },
        ]}
      />
      {isEmailing && (
        <EmailQuoteSheet
          quoteId={quote.id}
          initialAddress={customer?.email ?? ''}
          onDismiss={() => setIsEmailing(false)}
        />
      )}
    </>
  );
}

interface EmailQuoteSheetProps {
  quoteId: string;
  initialAddress: string;
  onDismiss(): void;
}

function EmailQuoteSheet({ quoteId, initialAddress, onDismiss }: EmailQuoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const locale = useLocale();
  const { showMessage } = useFeedback();
  const messageId = useNewId();
  const form = useZodForm(recipientSchema, { to: initialAddress });
  const submit = useSubmit(form, async ({ to }) => {
    await workspace.call('emailQuote', { messageId, quoteId, to, locale });
    showMessage(t('quotes.messages.emailed', { to }));
    onDismiss();
  });

  return (
    <FormSheet
      title={t('quotes.email.title')}
      form={form}
      submit={submit}
      submitLabel={t('quotes.email.submit')}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="to"
        kind="email"
        label={t('quotes.email.to')}
        hint={t('quotes.email.hint')}
      />
    </FormSheet>
  );
}
