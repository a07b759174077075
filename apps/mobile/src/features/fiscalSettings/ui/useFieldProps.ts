import type { FiscalSettingsInput } from '@eixo/domain';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/shared/form';

export interface SettingsFieldsProps {
  control: Control<FiscalSettingsInput>;
}

type LabelledField = Exclude<keyof FiscalSettingsInput, 'address' | 'icmsOtherStateRates'>;

/** Returns the function that binds a setting to `control` and to its label. */
export function useFieldProps(
  control: Control<FiscalSettingsInput>,
): (name: LabelledField) => FieldProps<FiscalSettingsInput> {
  const { t } = useTranslation();
  return (name) => ({ control, name, label: t(`sefaz.fields.${name}`) });
}
