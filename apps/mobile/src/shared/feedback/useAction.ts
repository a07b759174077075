import type { DomainError } from '@eixo/domain';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isRetryable, toDomainError } from '../firebase';
import { useErrorMessage } from '../i18n';
import { useFeedback } from './FeedbackProvider';

export interface Action<Args extends unknown[] = []> {
  /** Never rejects, and does nothing while a run is in progress. */
  run(...args: Args): Promise<void>;
  isRunning: boolean;
}

export interface InlineAction<Args extends unknown[] = []> extends Action<Args> {
  /** The failure of the last run. */
  error: DomainError | null;
}

function useExclusiveRun<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onError: (error: DomainError, retry: () => void) => void,
): Action<Args> {
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await work(...args);
    } catch (error) {
      onError(toDomainError(error), () => void run(...args));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }
  return { run, isRunning };
}

/** Runs `work` for a button or menu entry. A failure appears in a snackbar, with Retry when that can help. */
export function useAction<Args extends unknown[] = []>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const getErrorMessage = useErrorMessage();
  return useExclusiveRun(work, (error, retry) =>
    showMessage(
      getErrorMessage(error),
      isRetryable(error) ? { label: t('common.actions.retry'), onPress: retry } : undefined,
    ),
  );
}

/** Like `useAction`, for a screen that shows the failure itself, with `ActionError`. */
export function useInlineAction<Args extends unknown[] = []>(
  work: (...args: Args) => Promise<unknown>,
): InlineAction<Args> & { clearError(): void } {
  const [error, setError] = useState<DomainError | null>(null);
  const action = useExclusiveRun(
    (...args: Args) => {
      setError(null);
      return work(...args);
    },
    (runError) => setError(runError),
  );
  const clearError = useCallback(() => setError(null), []);
  return { ...action, error, clearError };
}
