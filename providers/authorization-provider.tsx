import { useNavigation } from '@react-navigation/native';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useAuthenticate } from '@/hooks/use-authenticate';
import { useBackgroundTimeout } from '@/hooks/use-background-timeout';
import { useRequiredContext } from '@/providers/required-context';

type Authorization = {
  isAuthorized: boolean;
  /** Prompts unless this screen is already authorized. Resolves to whether it now is. */
  authorize: () => Promise<boolean>;
  /** The field keys and record ids whose sensitive values are unmasked. */
  revealedIds: string[];
  revealValues: (ids: string[]) => Promise<void>;
};

const NO_IDS: string[] = [];

const AuthorizationContext = createContext<Authorization | null>(null);

/**
 * Wraps each screen. One biometric check covers the screen until it loses focus or the
 * background timeout passes. Revealed values are masked again on any move to the background.
 */
export function AuthorizationProvider({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const authenticate = useAuthenticate();
  const [isAuthorized, setIsAuthorized] = useState(false);
  const [revealedIds, setRevealedIds] = useState(NO_IDS);
  const restartBackgroundTimer = useBackgroundTimeout(() => setIsAuthorized(false));

  useAppStateChange((state) => {
    if (state === 'background') setRevealedIds(NO_IDS);
  });

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        setIsAuthorized(false);
        setRevealedIds(NO_IDS);
      }),
    [navigation],
  );

  async function authorize(): Promise<boolean> {
    if (isAuthorized) return true;
    const isAuthenticated = (await authenticate()) && navigation.isFocused();
    if (isAuthenticated) {
      restartBackgroundTimer();
      setIsAuthorized(true);
    }
    return isAuthenticated;
  }

  async function revealValues(ids: string[]): Promise<void> {
    if (await authorize()) setRevealedIds((previousIds) => [...previousIds, ...ids]);
  }

  return (
    <AuthorizationContext value={{ isAuthorized, authorize, revealedIds, revealValues }}>
      {children}
    </AuthorizationContext>
  );
}

export function useAuthorization(): Authorization {
  return useRequiredContext(AuthorizationContext, 'AuthorizationProvider');
}
