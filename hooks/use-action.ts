import { useRef } from 'react';

import { useLimitSheet } from '@/hooks/use-limit-sheet';
import { useFormat } from '@/providers/format-provider';
import { useToast } from '@/providers/toast-provider';
import { DuplicateDateError, PremiumRequiredError } from '@/services/errors';
import { logError } from '@/services/logging';

/**
 * Turns an async action into an event handler. A call is ignored while the previous one runs,
 * and a failure is shown to the user: failureMessage, or the general "couldn't save" message.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage?: string,
): (...args: Args) => void {
  const { t } = useFormat();
  const showToast = useToast();
  const showLimitSheet = useLimitSheet();
  const isRunningRef = useRef(false);

  async function showFailure(error: unknown): Promise<void> {
    if (error instanceof PremiumRequiredError) {
      await showLimitSheet(error.feature, 'refused');
    } else if (error instanceof DuplicateDateError) {
      showToast({ kind: 'error', text: t('errors.duplicateDate') });
    } else {
      logError('Action', error);
      showToast({ kind: 'error', text: failureMessage ?? t('errors.saveFailed') });
    }
  }

  return (...args) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void action(...args)
      .catch(showFailure)
      .finally(() => {
        isRunningRef.current = false;
      });
  };
}
