import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState } from '@/hooks/use-app-state';
import { useAppData } from '@/providers/app-data-provider';
import { useServices } from '@/providers/services-provider';
import { useToast } from '@/providers/toast-provider';
import { logError } from '@/services/logging';

/**
 * Holds the native protection for as long as the mask is on, since Android takes its snapshot
 * before JavaScript can react. Returns whether the overlay must cover the content now.
 */
export function useBackgroundMask(): boolean {
  const { t } = useTranslation();
  const { screenProtection } = useServices();
  const { maskEnabled } = useAppData().settings;
  const showToast = useToast();
  const appState = useAppState();

  const reportFailure = useEffectEvent((error: unknown) => {
    logError('screenProtection.setEnabled(true)', error);
    showToast({ kind: 'error', text: t('privacy.maskFailed') });
  });

  useEffect(() => {
    if (!maskEnabled) return;
    screenProtection.setEnabled(true).catch((error: unknown) => reportFailure(error));
    return () => {
      screenProtection.setEnabled(false).catch((error: unknown) => {
        logError('screenProtection.setEnabled(false)', error);
      });
    };
  }, [maskEnabled, screenProtection]);

  return maskEnabled && (appState === 'inactive' || appState === 'background');
}
