import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { TextButton } from '@/components/ui/text-button';
import { useAction } from '@/hooks/use-action';
import { openAppSettings } from '@/services/device/app-settings';

export function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const openSettings = useAction(openAppSettings, t('photos.openSettingsFailed'));
  return (
    <Notice icon="camera-off-outline" tone="amber" message={t('photos.cameraDenied')}>
      <TextButton
        color="amber"
        icon="cog-outline"
        label={t('photos.openSettings')}
        onPress={openSettings}
      />
    </Notice>
  );
}
