import { abbreviateAccessKey, formatReference, getAccessKeyNumber } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Inline, Row } from '@/shared/ui';

import { hasKeyProblem, type InvoiceKeyReview, isMalformedKey } from './invoiceKeyReview';

export interface InvoiceKeyEditing {
  onRemove(key: string): void;
  /** Moves the key back into the text field. */
  onFix(key: string): void;
}

export function InvoiceKeyRow({
  review,
  editing,
}: {
  review: InvoiceKeyReview;
  editing?: InvoiceKeyEditing;
}): ReactNode {
  const { t } = useTranslation();
  const { key, defect, otherLoadNumber } = review;
  const problemTone = isMalformedKey(review) ? 'danger' : 'warning';
  const tone = hasKeyProblem(review) ? problemTone : undefined;
  const shortKey = abbreviateAccessKey(key);
  const titleParts = [
    defect
      ? t(`loads.keys.${defect}`, { length: key.length })
      : t('loads.keys.invoice', { number: getAccessKeyNumber(key) }),
    otherLoadNumber && t('loads.keys.onOtherLoad', { reference: formatReference('loads', otherLoadNumber) }),
  ];

  return (
    <Row
      icon={tone ? 'alert-circle' : 'barcode-outline'}
      tone={tone}
      title={titleParts.filter(Boolean).join(' · ')}
      titleColor={tone}
      subtitle={shortKey}
      trailing={
        editing && (
          <Inline gap="none">
            {defect && (
              <IconButton
                icon="create-outline"
                color="muted"
                label={t('loads.keys.fix', { key: shortKey })}
                onPress={() => editing.onFix(key)}
              />
            )}
            <IconButton
              icon="close"
              color="muted"
              label={t('loads.keys.remove', { key: shortKey })}
              onPress={() => editing.onRemove(key)}
            />
          </Inline>
        )
      }
    />
  );
}
