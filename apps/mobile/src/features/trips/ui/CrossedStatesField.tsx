import { getStates } from '@brazilian-utils/brazilian-utils/get-states';
import { radii, touchTargets } from '@eixo/design-tokens';
import type { TripFormValues } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ButtonField } from '@/shared/form';
import { defineStyles } from '@/shared/theme';
import { Button, Inline, Sheet, Text, Touchable } from '@/shared/ui';

/** An ordered selection of states: each tap appends a state, or removes a selected one. */
export function CrossedStatesField({ control }: { control: Control<TripFormValues> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'crossedStates' });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('trips.fields.crossedStates');
  const valueText = field.value.join(' → ') || null;

  return (
    <>
      <ButtonField
        label={label}
        hint={t('trips.form.crossedStatesHint')}
        isOptional
        valueText={valueText}
        errorCode={fieldState.error?.message}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <Sheet
          title={label}
          onDismiss={() => setIsOpen(false)}
          footer={<Button label={t('common.actions.done')} onPress={() => setIsOpen(false)} />}
        >
          <Text variant="detail" color={valueText ? 'text' : 'muted'} aria-live="polite">
            {valueText ?? t('trips.form.statesSheetHint')}
          </Text>
          <Inline wrap>
            {getStates().map(({ code, name }) => {
              const isSelected = field.value.includes(code);
              return (
                <Touchable
                  key={code}
                  role="checkbox"
                  aria-label={name}
                  aria-checked={isSelected}
                  onPress={() =>
                    field.onChange(
                      isSelected ? field.value.filter((state) => state !== code) : [...field.value, code],
                    )
                  }
                  style={[styles.state, isSelected && styles.selectedState]}
                >
                  <Text variant="detail" weight="semibold" color={isSelected ? 'onPrimary' : 'text'}>
                    {code}
                  </Text>
                </Touchable>
              );
            })}
          </Inline>
        </Sheet>
      )}
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  state: {
    width: touchTargets.standard + 2,
    height: touchTargets.standard,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: palette.surfaceVariant,
  },
  selectedState: { backgroundColor: palette.primary },
}));
