import { createDriver, type Driver, type DriverInput, driverInputSchema, updateDriver } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { type PersonForm, usePersonForm } from '@/shared/form';

interface DriverFormOptions {
  /** Absent for a new driver. */
  driver?: Driver;
  initialName?: string;
  onSaved(id: string): void;
}

export function useDriverForm({
  driver,
  initialName = '',
  onSaved,
}: DriverFormOptions): PersonForm<DriverInput> {
  const { t } = useTranslation();
  return usePersonForm({
    schema: driverInputSchema,
    person: driver,
    initialValues: driver ?? { name: initialName, taxId: '', phone: '' },
    create: createDriver,
    update: updateDriver,
    savedMessage: t('trips.drivers.saved'),
    onSaved,
  });
}
