import type { PropsWithChildren, ReactNode } from 'react';

import { LockScreen } from '@/components/privacy/lock-screen';
import { PrivacyOverlay } from '@/components/privacy/privacy-overlay';
import { CoveredContent } from '@/components/ui/covered-content';
import { useBackgroundMask } from '@/hooks/use-background-mask';
import { useLock } from '@/providers/lock-provider';

/** Mounts children at the first unlock. A later lock only covers them, so that drafts survive. */
export function PrivacyGate({ children }: PropsWithChildren): ReactNode {
  const { status, isLocked } = useLock();
  const isMasked = useBackgroundMask();

  return (
    <>
      {status !== 'launchLocked' && (
        <CoveredContent isCovered={isLocked}>{children}</CoveredContent>
      )}
      {isLocked ? <LockScreen /> : (isMasked || status === 'suspended') && <PrivacyOverlay />}
    </>
  );
}
