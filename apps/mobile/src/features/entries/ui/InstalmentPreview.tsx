import { type EntryInput, MAX_INSTALMENT_COUNT, splitIntoInstalments } from '@eixo/domain';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { useFormatter } from '@/shared/i18n';
import { Card, ValueRow } from '@/shared/ui';

/** The entries that saving will create, once the amount is split in two or more. */
export function InstalmentPreview({ control }: { control: Control<EntryInput> }): ReactNode {
  const { formatMoney, formatDate } = useFormatter();
  const [amountCents, dueDate, instalmentCount] = useWatch({
    control,
    name: ['amountCents', 'dueDate', 'instalmentCount'],
  });
  const isSplit = instalmentCount > 1 && instalmentCount <= Math.min(amountCents, MAX_INSTALMENT_COUNT);
  if (!isSplit || !Number.isInteger(amountCents) || !Number.isInteger(instalmentCount)) return null;

  return (
    <Card>
      {splitIntoInstalments({ amountCents, dueDate, instalmentCount }).map((instalment, index) => (
        <ValueRow
          key={instalment.dueDate}
          label={`${index + 1}/${instalmentCount} · ${formatDate(instalment.dueDate)}`}
          value={formatMoney(instalment.amountCents)}
        />
      ))}
    </Card>
  );
}
