import type { Load } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  INLINE_INVOICE_COUNT,
  InvoiceKeyList,
  type InvoiceLine,
  listInvoiceLines,
} from '@/entities/conference';
import { IconButton, Text } from '@/shared/ui';

import { removeDraftKey } from '../model/draft';
import type { ConferenceEditor } from '../model/useConferenceDraft';

/** A short list keeps the load's order, so that no line moves. A long one starts with the last scan. */
function orderLines(lines: InvoiceLine[], load: Load, lastScannedKey: string | undefined): InvoiceLine[] {
  if (lines.length > INLINE_INVOICE_COUNT) {
    return [
      ...lines.filter(({ key }) => key === lastScannedKey),
      ...lines.filter(({ key }) => key !== lastScannedKey),
    ];
  }
  const getIndex = ({ key, state }: InvoiceLine): number =>
    state === 'flagged' ? lines.length : load.invoiceKeys.indexOf(key);
  return [...lines].sort((first, second) => getIndex(first) - getIndex(second));
}

export function ConferenceInvoices({ load, editor }: { load: Load; editor: ConferenceEditor }): ReactNode {
  const { t } = useTranslation();
  const { draft, comparison, updateDraft } = editor;
  const total = load.invoiceKeys.length;
  const lines = listInvoiceLines({ ...comparison, scannedKeys: draft.scannedKeys });

  return (
    <>
      <Text role="heading" weight="semibold">
        {t('conferences.invoices.progress', { scanned: total - comparison.unscannedKeys.length, total })}
      </Text>
      <InvoiceKeyList
        lines={orderLines(lines, load, draft.scannedKeys.at(-1))}
        renderAction={({ key, state }) =>
          state === 'flagged' &&
          draft.removableKeys.includes(key) && (
            <IconButton
              icon="trash-outline"
              label={t('conferences.invoices.removeMistyped')}
              onPress={() => updateDraft((current) => removeDraftKey(current, key))}
            />
          )
        }
      />
    </>
  );
}
