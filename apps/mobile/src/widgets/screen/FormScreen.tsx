import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionError, type InlineAction } from '@/shared/feedback';
import { FieldOrder, type Form, isSaveNavigation, useDiscardConfirmation } from '@/shared/form';
import { ButtonRow } from '@/shared/ui';

import { Screen, type ScreenProps } from './Screen';

interface FormScreenProps<Values extends FieldValues> extends Omit<ScreenProps, 'bottomBar'> {
  form: Form<Values>;
  /** One or two; the last is the primary one. Leave with `leaveSavedForm` once the action has saved. */
  submits: { label: string; action: InlineAction }[];
  /** Shown above the buttons, such as a live total. */
  summary?: ReactNode;
  /** Called when the user leaves and confirms that the changes may be dropped. */
  onDiscard?(): void;
}

export function FormScreen<Values extends FieldValues>({
  form,
  submits,
  summary,
  onDiscard,
  children,
  ...screen
}: FormScreenProps<Values>): ReactNode {
  const { t } = useTranslation();
  const isSubmitting = submits.some(({ action }) => action.isRunning);
  const [pressedIndex, setPressedIndex] = useState(submits.length - 1);
  const pressedSubmit = submits[pressedIndex];
  return (
    <Screen
      offlineMessage={t('common.states.offlineForm')}
      {...screen}
      bottomBar={
        <>
          {pressedSubmit && <ActionError action={pressedSubmit.action} />}
          {summary}
          <ButtonRow
            buttons={submits.map(({ label, action }, index) => ({
              label,
              variant: index === submits.length - 1 ? 'primary' : 'secondary',
              isLoading: action.isRunning,
              onPress: () => {
                if (isSubmitting) return;
                setPressedIndex(index);
                void action.run();
              },
            }))}
          />
        </>
      }
    >
      <UnsavedChangesGuard control={form.control} onDiscard={onDiscard} />
      <FieldOrder>{children}</FieldOrder>
    </Screen>
  );
}

/** A component of its own, so that a change of `isDirty` does not render the form. */
function UnsavedChangesGuard<Values extends FieldValues>({
  control,
  onDiscard,
}: {
  control: Control<Values>;
  onDiscard?(): void;
}): ReactNode {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const { isDirty } = useFormState({ control });

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isSaveNavigation(control)) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return null;
}
