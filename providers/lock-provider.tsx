import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useBackgroundTimeout } from '@/hooks/use-background-timeout';
import { useAppData } from '@/providers/app-data-provider';
import { useRequiredContext } from '@/providers/required-context';
import { useServices } from '@/providers/services-provider';
import type { AuthenticationResult } from '@/services/app-services';

/**
 * 'launchLocked': not unlocked since launch. 'suspended': in the background with the lock enabled,
 * so that the content stays covered until the timeout has been checked on resume.
 */
type LockStatus = 'launchLocked' | 'locked' | 'suspended' | 'unlocked';

type Lock = {
  status: LockStatus;
  isLocked: boolean;
  /** Shows the system prompt. A result that grants access also unlocks the app. */
  authenticate: () => Promise<AuthenticationResult>;
};

const LockContext = createContext<Lock | null>(null);

export function LockProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { authenticator } = useServices();
  const { lockEnabled } = useAppData().settings;
  const [isLocked, setIsLocked] = useState(lockEnabled);
  const [wasUnlocked, setWasUnlocked] = useState(!lockEnabled);
  const [isInBackground, setIsInBackground] = useState(false);

  // Both listeners run in one AppState event, so React commits their updates together.
  const restartBackgroundTimer = useBackgroundTimeout(() => {
    if (lockEnabled) setIsLocked(true);
  });
  useAppStateChange((state) => {
    if (state !== 'inactive') setIsInBackground(state === 'background');
  });

  async function authenticate(): Promise<AuthenticationResult> {
    const result = await authenticator.authenticate(t('authentication.prompt'), t('common.cancel'));
    if (isAccessGranted(result)) {
      restartBackgroundTimer();
      setIsLocked(false);
      setWasUnlocked(true);
    }
    return result;
  }

  function getStatus(): LockStatus {
    if (isLocked) return wasUnlocked ? 'locked' : 'launchLocked';
    return lockEnabled && isInBackground ? 'suspended' : 'unlocked';
  }

  return (
    <LockContext value={{ status: getStatus(), isLocked, authenticate }}>{children}</LockContext>
  );
}

export function useLock(): Lock {
  return useRequiredContext(LockContext, 'LockProvider');
}

/** Without a passcode every attempt fails, which would lock the owner out for good. */
export function isAccessGranted(result: AuthenticationResult): boolean {
  return result === 'success' || result === 'noPasscode';
}
