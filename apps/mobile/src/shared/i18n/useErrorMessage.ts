import { DomainError, isErrorCode } from '@eixo/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { toDomainError } from '../firebase';

/** Returns the function that translates an error, or a schema's error code, for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      const { code, params } =
        typeof error === 'string'
          ? new DomainError(isErrorCode(error) ? error : 'common.invalidValue')
          : toDomainError(error);
      return t(code.replace('.', '.errors.'), {
        replace: params,
        defaultValue: t('common.errors.unexpected'),
      });
    },
    [t],
  );
}
