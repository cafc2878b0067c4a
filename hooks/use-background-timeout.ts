import { useRef } from 'react';

import { useAppStateChange } from '@/hooks/use-app-state-change';
import { hasBackgroundTimedOut } from '@/lib/background-timeout';

/**
 * Calls onTimeout on return from a long stay in the background. 'inactive' is not timed, because
 * the Face ID prompt causes it. The returned function restarts a running timer. Call it after a
 * successful authentication: before Android 11, the passcode screen moves the app to the background.
 */
export function useBackgroundTimeout(onTimeout: () => void): () => void {
  const backgroundTimeRef = useRef<number>(null);

  useAppStateChange((state) => {
    if (state === 'background') backgroundTimeRef.current ??= Date.now();
    if (state !== 'active' || backgroundTimeRef.current === null) return;

    if (hasBackgroundTimedOut(backgroundTimeRef.current, Date.now())) onTimeout();
    backgroundTimeRef.current = null;
  });

  return () => {
    if (backgroundTimeRef.current !== null) backgroundTimeRef.current = Date.now();
  };
}
