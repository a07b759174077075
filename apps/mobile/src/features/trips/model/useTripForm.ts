import {
  buildInitialStops,
  createTrip,
  EMPTY_TRIP,
  getChangedFields,
  includesCiotTerm,
  type Load,
  MAX_TRAILER_COUNT,
  toTripInput,
  type Trip,
  tripFormSchema,
  type TripFormValues,
  updateTrip,
} from '@eixo/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sendTripCommand } from '@/entities/trip';
import { type InlineAction, useAction, useFeedback } from '@/shared/feedback';
import { type Form, useSubmit, useZodForm } from '@/shared/form';
import { useNewId } from '@/shared/services';
import { useToday, useWorkspace } from '@/shared/session';

interface TripFormOptions {
  /** Absent for a new trip. */
  trip?: Trip;
  /** The first load of a new trip, which also suggests its route. */
  load?: Load;
  onSaved(id: string): void;
}

export function useTripForm({ trip, load, onSaved }: TripFormOptions): {
  form: Form<TripFormValues>;
  submit: InlineAction;
} {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { confirm, showMessage } = useFeedback();
  const today = useToday();
  const newId = useNewId();
  const [openedTrip] = useState(trip);

  const initialFields = openedTrip ?? { ...EMPTY_TRIP, plannedDate: today };
  const form = useZodForm(tripFormSchema, {
    ...initialFields,
    trailerIds: Array.from(
      { length: MAX_TRAILER_COUNT },
      (_, index) => initialFields.trailerIds[index] ?? null,
    ),
    origin: { place: load?.origin ?? '', latitude: null, longitude: null },
    destination: load?.destination ?? '',
    distanceKm: null,
  });

  // The trip exists by now, so a failure is reported in a snackbar and the form still closes.
  const addFirstLoad = useAction((loadId: string) =>
    sendTripCommand(workspace, { action: 'addLoads', tripId: newId, loadIds: [loadId] }),
  );

  async function saveNewTrip(values: TripFormValues): Promise<void> {
    await workspace.write((transaction) =>
      createTrip(transaction, newId, toTripInput(values), buildInitialStops(values)),
    );
    showMessage(t('trips.saved'));
    if (load) await addFirstLoad.run(load.id);
    onSaved(newId);
  }

  async function confirmCiotVoiding(): Promise<boolean> {
    if (!trip?.ciotCode) return true;
    return confirm({
      title: t('trips.ciot.voidTitle'),
      message: t('trips.ciot.voidMessage', { ciotCode: trip.ciotCode }),
      confirmLabel: t('trips.ciot.voidConfirm'),
      isDestructive: true,
    });
  }

  async function saveChanges(editedTrip: Trip, values: TripFormValues): Promise<void> {
    const changes = getChangedFields(editedTrip, toTripInput(values));
    if (includesCiotTerm(changes)) {
      if (!(await confirmCiotVoiding())) return;
      await sendTripCommand(workspace, { action: 'edit', tripId: editedTrip.id, changes });
    } else {
      await workspace.write((transaction) => updateTrip(transaction, editedTrip.id, changes));
    }
    showMessage(t('trips.saved'));
    onSaved(editedTrip.id);
  }

  const submit = useSubmit(form, (values) =>
    openedTrip ? saveChanges(openedTrip, values) : saveNewTrip(values),
  );
  return { form, submit };
}
