import {
  createMaintenancePlan,
  createPlanInputSchema,
  type MaintenancePlan,
  PLAN_TYPES,
  updateMaintenancePlan,
  type Vehicle,
} from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/shared/feedback';
import {
  DateField,
  FieldRow,
  FormSheet,
  NumberField,
  SelectField,
  useSubmit,
  useZodForm,
} from '@/shared/form';
import { useNewId } from '@/shared/services';
import { useToday, useWorkspace } from '@/shared/session';
import { Text } from '@/shared/ui';

interface PlanSheetProps {
  vehicle: Vehicle;
  /** Absent for a new plan. */
  plan?: MaintenancePlan;
  onDismiss(): void;
}

export function PlanSheet({ vehicle, plan, onDismiss }: PlanSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const workspace = useWorkspace();
  const today = useToday();
  const newId = useNewId();
  const [openedPlan] = useState(plan);

  const form = useZodForm(
    createPlanInputSchema(vehicle.odometerKm, today),
    plan ?? {
      type: 'oilChange',
      everyKm: null,
      everyDays: null,
      lastKm: vehicle.odometerKm,
      lastDate: today,
    },
  );
  const submit = useSubmit(form, async (input) => {
    await workspace.write((transaction) =>
      openedPlan
        ? updateMaintenancePlan(transaction, openedPlan, input)
        : createMaintenancePlan(transaction, newId, vehicle.id, input),
    );
    showMessage(t('fleet.plan.saved'));
    onDismiss();
  });
  const { control } = form;

  return (
    <FormSheet
      title={t(plan ? 'fleet.plan.edit' : 'fleet.plan.new')}
      form={form}
      submit={submit}
      submitLabel={t('fleet.plan.save')}
      onDismiss={onDismiss}
    >
      <SelectField
        control={control}
        name="type"
        label={t('fleet.fields.type')}
        choices={PLAN_TYPES.map((value) => ({ value, label: t(`fleet.serviceTypes.${value}`) }))}
      />
      <FieldRow>
        <NumberField
          control={control}
          name="everyKm"
          kind="integer"
          label={t('fleet.fields.everyKm')}
          unit="km"
        />
        <NumberField
          control={control}
          name="everyDays"
          kind="integer"
          label={t('fleet.fields.everyDays')}
          unit={t('fleet.fields.daysUnit')}
        />
      </FieldRow>
      <Text variant="caption" color="muted">
        {t('fleet.plan.intervalHint')}
      </Text>
      <FieldRow>
        <NumberField
          control={control}
          name="lastKm"
          kind="integer"
          label={t('fleet.fields.lastKm')}
          unit="km"
        />
        <DateField control={control} name="lastDate" label={t('fleet.fields.lastDate')} maximumDate={today} />
      </FieldRow>
    </FormSheet>
  );
}
