import { useFormat } from '@/providers/format-provider';
import { isAccessGranted, useLock } from '@/providers/lock-provider';
import { useToast } from '@/providers/toast-provider';
import type { AuthenticationResult } from '@/services/app-services';

/** Prompts, tells the user about any problem, and resolves to whether access is granted. */
export function useAuthenticate(): () => Promise<boolean> {
  const { authenticate } = useLock();
  const showResult = useShowAuthenticationResult();

  return async () => {
    const result = await authenticate();
    showResult(result);
    return isAccessGranted(result);
  };
}

/** A success and a cancelled prompt need no message. */
export function useShowAuthenticationResult(): (result: AuthenticationResult) => void {
  const { t } = useFormat();
  const showToast = useToast();

  return (result) => {
    if (result === 'success' || result === 'cancelled') return;
    const kind = result === 'noPasscode' ? 'info' : 'error';
    showToast({ kind, text: t(`authentication.${result}`) });
  };
}
