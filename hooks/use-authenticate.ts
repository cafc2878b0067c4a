import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/services-provider';
import { useToast } from '@/providers/toast-provider';

/** Prompts, tells the user about any problem, and resolves to whether access is granted. */
export function useAuthenticate(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { authenticator } = useServices();
  const showToast = useToast();

  return async () => {
    const result = await authenticator.authenticate(t('authentication.prompt'));
    if (result === 'lockout' || result === 'failed') {
      showToast({ kind: 'error', text: t(`authentication.${result}`) });
    }
    // Without a passcode every attempt fails, which would lock the owner out for good.
    if (result === 'noPasscode') showToast({ kind: 'info', text: t('authentication.noPasscode') });
    return result === 'success' || result === 'noPasscode';
  };
}
