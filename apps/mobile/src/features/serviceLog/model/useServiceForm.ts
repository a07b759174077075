import {
  buildServiceFields,
  createServiceInputSchema,
  type ServiceInput,
  type ServiceType,
  type Vehicle,
} from '@eixo/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useReadingConfirmation } from '@/entities/vehicle';
import { type InlineAction, useFeedback } from '@/shared/feedback';
import { type Form, leaveSavedForm, useSubmit, useZodForm } from '@/shared/form';
import { useNewId } from '@/shared/services';
import { useToday, useWorkspace } from '@/shared/session';

interface ServiceFormState {
  form: Form<ServiceInput>;
  submit: InlineAction;
  discardDraft(): void;
}

/** Every change is kept as a draft, which the form restores after an app kill. Saving needs no connection. */
export function useServiceForm(vehicle: Vehicle, initialType: ServiceType | null): ServiceFormState {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const { actor, outbox, services } = useWorkspace();
  const confirmReading = useReadingConfirmation(vehicle);
  const id = useNewId();
  const today = useToday();
  const draftKey = `${initialType === 'refuelling' ? 'refuelling' : 'service'}/${vehicle.id}`;

  const form = useZodForm(createServiceInputSchema(today), {
    type: initialType,
    date: today,
    // A prefilled reading that is left unchanged would distort km per litre.
    odometerKm: initialType === 'refuelling' ? null : vehicle.odometerKm,
    litres: null,
    costCents: null,
    supplierName: '',
    isPaid: false,
    dueDate: null,
    note: '',
    photoPaths: [],
  });

  useEffect(() => {
    const draft = outbox.getDraft<ServiceInput>(draftKey);
    if (draft) form.reset(draft, { keepDefaultValues: true });
    const { unsubscribe } = form.watch(({ type }, { name }) => {
      // Other types hide the field, where an invalid value would block the form unseen.
      if (name === 'type' && type !== 'refuelling') form.setValue('litres', null);
      if (name) void outbox.saveDraft(draftKey, form.getValues());
    });
    return unsubscribe;
  }, [form, outbox, draftKey]);

  const submit = useSubmit(form, async (input) => {
    if (!(await confirmReading(input.odometerKm, input.date))) return;
    const request = { ...input, id, vehicleId: vehicle.id };
    const metadata = {
      id,
      companyId: actor.companyId,
      createdAt: services.clock.now().toISOString(),
      updatedBy: actor.userId,
    };
    await outbox.enqueue({
      collection: 'serviceRecords',
      record: { ...metadata, ...buildServiceFields(request, actor.userId) },
      functionName: 'logService',
      request,
      orderingKey: vehicle.id,
      title: vehicle.plate,
      draftKey,
    });
    showMessage(t(services.connectivity.isOnline() ? 'fleet.service.saved' : 'fleet.service.savedOffline'));
    leaveSavedForm(form);
  });

  return { form, submit, discardDraft: () => void outbox.deleteDraft(draftKey) };
}
