import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAppState } from '@/hooks/use-app-state';
import { useShowAuthenticationResult } from '@/hooks/use-authenticate';
import { useLock } from '@/providers/lock-provider';

type UnlockFailure = 'lockout' | 'failed';

type Unlock = { failure: UnlockFailure | null; unlock: () => void };

/**
 * Prompts once for each mount, as soon as the app is active. The prompt itself changes the
 * app state, so prompting on every activation would loop.
 */
export function useUnlock(): Unlock {
  const { authenticate } = useLock();
  const showResult = useShowAuthenticationResult();
  const isActive = useAppState() === 'active';
  const [failure, setFailure] = useState<UnlockFailure | null>(null);
  const hasPromptedRef = useRef(false);

  function unlock(): void {
    hasPromptedRef.current = true;
    void authenticate().then((result) => {
      setFailure(result === 'lockout' || result === 'failed' ? result : null);
      if (result === 'noPasscode') showResult(result);
    });
  }

  const promptOnce = useEffectEvent(() => {
    if (!hasPromptedRef.current) unlock();
  });
  useEffect(() => {
    if (isActive) promptOnce();
  }, [isActive]);

  return { failure, unlock };
}
