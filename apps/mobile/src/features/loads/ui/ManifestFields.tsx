import type { Load } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/shared/form';
import { Section } from '@/shared/ui';

import type { LoadFormValues } from '../model/loadFormValues';

/** What a manifest needs and the load's live transport document does not state: the NCM and any empty postcode. */
export function ManifestFields({
  control,
  load,
}: {
  control: Control<LoadFormValues>;
  load: Load;
}): ReactNode {
  const { t } = useTranslation();
  const [partyRoles] = useState(() =>
    (['sender', 'recipient'] as const).filter((role) => load[role]?.address.postalCode === ''),
  );
  return (
    <Section title={t('loads.parties.manifestTitle')}>
      <TextField control={control} name="productCode" kind="digits" label={t('loads.fields.productCode')} />
      {partyRoles.map((role) => (
        <TextField
          key={role}
          control={control}
          name={`${role}.address.postalCode`}
          kind="digits"
          label={t(`sefaz.missingFields.${role}PostalCode`)}
        />
      ))}
    </Section>
  );
}
