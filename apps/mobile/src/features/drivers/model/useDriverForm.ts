import { createDriver, type Driver, type DriverInput, driverInputSchema, updateDriver } from '@eixo/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type InlineAction, useFeedback } from '@/shared/feedback';
import { type Form, useSubmit, useTaxIdConfirmation, useZodForm } from '@/shared/form';
import { useNewId } from '@/shared/services';
import { useWorkspace } from '@/shared/session';

interface DriverFormOptions {
  /** Absent for a new driver. */
  driver?: Driver;
  initialName?: string;
  onSaved(id: string): void;
}

export function useDriverForm({ driver, initialName = '', onSaved }: DriverFormOptions): {
  form: Form<DriverInput>;
  submit: InlineAction;
} {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  const confirmTaxId = useTaxIdConfirmation();
  const newId = useNewId();
  const [openedDriver] = useState(driver);

  const form = useZodForm(driverInputSchema, driver ?? { name: initialName, taxId: '', phone: '' });
  const submit = useSubmit(form, async (input) => {
    if (input.taxId !== openedDriver?.taxId && !(await confirmTaxId(input.taxId))) return;
    await workspace.write((transaction) =>
      openedDriver ? updateDriver(transaction, openedDriver, input) : createDriver(transaction, newId, input),
    );
    showMessage(t('trips.drivers.saved'));
    onSaved(openedDriver?.id ?? newId);
  });
  return { form, submit };
}
