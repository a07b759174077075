import { LIMITS } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Input, type InputProps } from '@/shared/form';

/** Uncontrolled, since a sheet's portal delivers a new `value` one render late and moves the cursor. */
export function NoteInput(
  props: Pick<InputProps, 'defaultValue' | 'onChangeText' | 'errorCode' | 'autoFocus'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      label={t('conferences.check.note')}
      hint={t('conferences.check.noteHint')}
      multiline
      maxLength={LIMITS.noteLength}
      {...props}
    />
  );
}
