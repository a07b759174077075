import type { EntryInput } from '@eixo/domain';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRecord } from '@/shared/session';
import { Notice } from '@/shared/ui';

/** Warns that a payable to a trip's aggregate comes on top of the trip's own advance and balance. */
export function AggregatePaymentNotice({ control }: { control: Control<EntryInput> }): ReactNode {
  const { t } = useTranslation();
  const [kind, tripId, partyKind, category] = useWatch({
    control,
    name: ['kind', 'tripId', 'partyKind', 'category'],
  });
  const trip = useRecord('trips', tripId).data;
  const paysAggregate = kind === 'payable' && (partyKind === 'aggregate' || category === 'aggregate');
  if (!paysAggregate || !trip?.aggregateId) return null;
  return <Notice tone="warning" message={t('finance.form.aggregateNotice')} />;
}
