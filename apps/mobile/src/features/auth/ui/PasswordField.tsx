import { type ReactNode, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/shared/form';
import { IconButton } from '@/shared/ui';

interface PasswordFieldProps {
  control: Control<{ email: string; password: string }>;
  isNew?: boolean;
  onSubmit(): void;
}

export function PasswordField({ control, isNew, onSubmit }: PasswordFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      control={control}
      name="password"
      kind="password"
      label={t('auth.password')}
      hint={isNew ? t('auth.passwordHint') : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isVisible}
      enterKeyHint="done"
      onSubmitEditing={() => onSubmit()}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
