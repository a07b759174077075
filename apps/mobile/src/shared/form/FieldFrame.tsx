import { radii, spacing } from '@eixo/design-tokens';
import { Children, createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../i18n';
import { defineStyles } from '../theme';
import { Column, Icon, type IconName, Inline, Text, Touchable, useHasLargeText } from '../ui';

/** A label that wrapped in a row would put its field out of line. */
const IsInFieldRowContext = createContext(false);

export interface FieldFrameProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
  /** A schema's error code. */
  errorCode?: string;
}

/** The label above a field and the error or hint under it. */
export function FieldFrame({
  label,
  hint,
  isOptional,
  errorCode,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <Column gap="xs">
      <Text variant="caption" color="muted" numberOfLines={use(IsInFieldRowContext) ? 1 : undefined}>
        {isOptional ? `${label} · ${t('common.optional')}` : label}
      </Text>
      {children}
      {errorCode ? (
        <Text role="alert" variant="caption" color="danger">
          {getErrorMessage(errorCode)}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** Fields side by side, in equal widths. Large text stacks them. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  if (useHasLargeText()) return <Column>{children}</Column>;
  return (
    <IsInFieldRowContext value>
      <Inline align="flex-start">
        {Children.map(children, (child) => child && <Column fill>{child}</Column>)}
      </Inline>
    </IsInFieldRowContext>
  );
}

interface ButtonFieldProps extends FieldFrameProps {
  /** `null` shows the "Select" placeholder. */
  valueText: string | null;
  icon?: IconName;
  onPress(): void;
}

/** A field that opens a picker. */
export function ButtonField({
  valueText,
  icon = 'chevron-down',
  onPress,
  ...frame
}: ButtonFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={valueText ? `${frame.label}: ${valueText}` : frame.label}
        onPress={onPress}
        style={[styles.box, styles.padded, frame.errorCode !== undefined && styles.invalid]}
      >
        <Text color={valueText ? 'text' : 'muted'} numberOfLines={use(IsInFieldRowContext) ? 1 : 2} fill>
          {valueText ?? t('common.select')}
        </Text>
        <Icon name={icon} size={18} color="muted" />
      </Touchable>
    </FieldFrame>
  );
}

export const useFieldStyles = defineStyles((palette) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: palette.surface,
  },
  padded: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, gap: spacing.sm },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.tones.danger.text },
}));
