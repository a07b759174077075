import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isRetryable } from '../firebase';
import { useErrorMessage } from '../i18n';
import { Notice } from '../ui';
import type { InlineAction } from './useAction';

export function ActionError({ action: { error, run } }: { action: InlineAction }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(error)}
      action={isRetryable(error) && { label: t('common.actions.retry'), onPress: run }}
    />
  );
}
