import type { ErrorCode } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionError, type InlineAction } from '@/shared/feedback';
import { useErrorMessage } from '@/shared/i18n';
import { Notice } from '@/shared/ui';

/** After these, only the institution's portal can give the code. */
const MANUAL_ENTRY_ERROR_CODES: ErrorCode[] = ['trips.ciotNotConfigured', 'trips.ciotCredentialsRejected'];

export function CiotRequestError({
  request,
  onEnterCode,
}: {
  request: InlineAction;
  onEnterCode(): void;
}): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { error, run } = request;

  if (error?.code === 'trips.ciotUnavailable') {
    const action = { label: t('common.actions.retry'), onPress: run };
    return <Notice tone="warning" message={getErrorMessage(error)} action={action} />;
  }
  if (error && MANUAL_ENTRY_ERROR_CODES.includes(error.code)) {
    const action = { label: t('trips.ciot.enterShort'), onPress: onEnterCode };
    return <Notice tone="warning" message={getErrorMessage(error)} action={action} />;
  }
  return <ActionError action={request} />;
}
