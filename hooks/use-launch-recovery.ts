import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/services-provider';
import { useToast } from '@/providers/toast-provider';
import { runLaunchRecovery, type RecoveredDraft } from '@/services/launch-recovery';
import { logError } from '@/services/logging';

/** Reopens an editor that Android killed behind the camera, and deletes leftover files. */
export function useLaunchRecovery(): void {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const showToast = useToast();

  const reopenEditor = useEffectEvent(({ draft, hasPickFailed }: RecoveredDraft) => {
    navigation.navigate(draft.routeName, { ...draft.params, shouldRestoreDraft: true });
    showToast(
      hasPickFailed
        ? { kind: 'error', text: t('photos.pickFailed') }
        : { kind: 'info', text: t('photos.draftRestored') },
    );
  });

  useEffect(() => {
    runLaunchRecovery(services, (recovered) => reopenEditor(recovered)).catch((error: unknown) =>
      logError('runLaunchRecovery', error),
    );
  }, [services]);
}
