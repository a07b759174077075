import { type Aggregate, type Driver, formatTaxId } from '@eixo/domain';

import { Avatar, type RowProps } from '@/shared/ui';

/** Someone who hauls for the company. */
export type Person = Aggregate | Driver;

export type PersonCollection = 'aggregates' | 'drivers';

export function describePerson({ name, taxId, phone }: Person): RowProps {
  return {
    title: name,
    subtitle: [formatTaxId(taxId), phone].filter(Boolean).join('\n'),
    leading: <Avatar name={name} />,
  };
}
