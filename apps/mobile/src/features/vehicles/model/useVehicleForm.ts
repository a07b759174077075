import {
  createVehicle,
  updateVehicle,
  type Vehicle,
  type VehicleInput,
  vehicleInputSchema,
} from '@eixo/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type InlineAction, useFeedback } from '@/shared/feedback';
import { type Draft, type Form, useSubmit, useZodForm } from '@/shared/form';
import { useNewId } from '@/shared/services';
import { useToday, useWorkspace } from '@/shared/session';

const EMPTY_VEHICLE: Draft<VehicleInput> = {
  plate: '',
  model: '',
  odometerKm: null,
  owned: true,
  kind: 'truck',
  bodyType: 'closed',
  capacityKg: null,
  tareKg: null,
  axleCount: null,
  licenseState: '',
};

interface VehicleFormOptions {
  /** Absent for a new vehicle. */
  vehicle?: Vehicle;
  initialValues?: Partial<VehicleInput>;
  onSaved(id: string): void;
}

export function useVehicleForm({ vehicle, initialValues, onSaved }: VehicleFormOptions): {
  form: Form<VehicleInput>;
  submit: InlineAction;
} {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const today = useToday();
  const { showMessage } = useFeedback();
  const newId = useNewId();
  const [openedVehicle] = useState(vehicle);

  const form = useZodForm(vehicleInputSchema, vehicle ?? { ...EMPTY_VEHICLE, ...initialValues });
  const submit = useSubmit(form, async (input) => {
    await workspace.write((transaction) =>
      openedVehicle
        ? updateVehicle(transaction, openedVehicle, input)
        : createVehicle(transaction, newId, input, today),
    );
    showMessage(t('fleet.vehicle.saved'));
    onSaved(openedVehicle?.id ?? newId);
  });
  return { form, submit };
}
