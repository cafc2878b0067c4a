import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollContent } from '@/components/layout/scroll-content';
import { EmptyState } from '@/components/ui/empty-state';
import { useAction } from '@/hooks/use-action';
import { useAuthorization } from '@/providers/authorization-provider';

type SensitiveGateProps = PropsWithChildren<{ isSensitive: boolean }>;

/** Keeps sensitive children out of the view tree until the biometric check. Prompts once by itself. */
export function SensitiveGate({ isSensitive, children }: SensitiveGateProps): ReactNode {
  const { t } = useTranslation();
  const { isAuthorized, authorize } = useAuthorization();
  const requestAccess = useAction(authorize, t('authentication.failed'));

  const promptOnMount = useEffectEvent(() => {
    if (isSensitive) requestAccess();
  });
  useEffect(() => promptOnMount(), []);

  if (!isSensitive || isAuthorized) return children;
  return (
    <ScrollContent>
      <EmptyState
        icon="lock-outline"
        tone="green"
        title={t('authentication.gateTitle')}
        message={t('authentication.gateMessage')}
        action={{ label: t('authentication.show'), icon: 'eye-outline', onPress: requestAccess }}
      />
    </ScrollContent>
  );
}
