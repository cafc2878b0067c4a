import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useAction } from '@/hooks/use-action';
import { useServices } from '@/providers/services-provider';
import { useSheets } from '@/providers/sheet-provider';
import { logError } from '@/services/logging';

/**
 * On iOS a share never settles if the user chooses a target and then cancels it. Without this
 * timeout, useAction would ignore every later press of Share.
 */
export const SHARE_TIMEOUT_MS = 3000;

type ShareActions = {
  shareText: (text: string) => void;
  shareImage: (view: View, fileName: string) => void;
};

/** onUseText runs when the image could not be captured and the user accepts text instead. */
export function useShareActions(onUseText: () => void): ShareActions {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const { confirm } = useSheets();

  async function offerText(error: unknown): Promise<void> {
    logError('Image card', error);
    const isAccepted = await confirm({
      title: t('share.preview.captureFailedTitle'),
      message: t('share.preview.captureFailed'),
      confirmLabel: t('share.preview.useText'),
      appearance: { icon: 'image-off-outline', tone: 'amber' },
    });
    if (isAccepted) onUseText();
  }

  return {
    shareText: useAction(
      (text: string) => waitWithTimeout(shareSheet.shareText(text)),
      t('share.preview.textFailed'),
    ),
    shareImage: useAction((view: View, fileName: string) =>
      waitWithTimeout(shareSheet.shareViewImage(view, fileName).catch(offerText)),
    ),
  };
}

function waitWithTimeout(share: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, SHARE_TIMEOUT_MS);
    void share.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
