import { fontFamilies, spacing } from '@eixo/design-tokens';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';

import { defineStyles, usePalette } from '../theme';
import { MAX_FONT_SCALE, Text, useGlovedTargetStyle } from '../ui';
import { FieldFrame, type FieldFrameProps, useFieldStyles } from './FieldFrame';
import { useFocusNextField } from './FieldOrder';
import type { FieldProps } from './useZodForm';

/** A longer number needs a smaller font to fit half of a narrow screen. */
const MAX_FULL_SIZE_NUMBER_LENGTH = 12;

export interface InputProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  /** Shown inside the field, such as `km`. */
  unit?: string;
  /** A control inside the field, such as an `IconButton`. */
  accessory?: ReactNode;
  ref?: Ref<{ focus(): void }>;
}

/** A labelled text input that is not bound to a form. */
export function Input({
  label,
  hint,
  isOptional,
  errorCode,
  unit,
  accessory,
  ref,
  onBlur,
  onFocus,
  ...props
}: InputProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const glovedStyle = useGlovedTargetStyle();
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const focusNextField = useFocusNextField(inputRef);
  const [isFocused, setIsFocused] = useState(false);
  const isLongNumber =
    props.inputMode === 'decimal' && (props.value?.length ?? 0) > MAX_FULL_SIZE_NUMBER_LENGTH;
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  return (
    <FieldFrame label={label} hint={hint} isOptional={isOptional} errorCode={errorCode}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          errorCode !== undefined && fieldStyles.invalid,
          props.readOnly && styles.readOnly,
        ]}
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={palette.mutedText}
          cursorColor={palette.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...(!props.multiline && {
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: focusNextField,
          })}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            glovedStyle,
            props.multiline && styles.multiline,
            unit !== undefined && styles.beforeUnit,
            isLongNumber && styles.longNumber,
          ]}
        />
        {unit && (
          <Text variant="detail" color="muted" style={styles.unit}>
            {unit}
          </Text>
        )}
        {accessory}
      </View>
    </FieldFrame>
  );
}

/** The keyboard and autofill settings for each kind of text. */
const TEXT_KINDS = {
  text: {},
  name: { autoCapitalize: 'words' },
  note: { multiline: true },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  digits: { inputMode: 'numeric' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  password: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  InputProps & { kind?: keyof typeof TEXT_KINDS };

export function TextField<Values extends FieldValues>({
  control,
  name,
  kind = 'text',
  ...props
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      errorCode={fieldState.error?.message}
      {...TEXT_KINDS[kind]}
      {...props}
    />
  );
}

const useStyles = defineStyles((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: spacing.md,
    fontSize: 16,
    fontFamily: fontFamilies.regular,
    color: palette.text,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  beforeUnit: { paddingRight: spacing.xs },
  longNumber: { fontSize: 14 },
  readOnly: { backgroundColor: palette.surfaceVariant },
  unit: { paddingRight: spacing.md },
}));
