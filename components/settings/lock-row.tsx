import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { SheetHeading } from '@/components/ui/sheet-heading';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAction } from '@/hooks/use-action';
import { useShowAuthenticationResult } from '@/hooks/use-authenticate';
import { useUpdateSettings } from '@/hooks/use-settings';
import { BACKGROUND_TIMEOUT_MS } from '@/lib/background-timeout';
import { useAppData } from '@/providers/app-data-provider';
import { useAuthorization } from '@/providers/authorization-provider';
import { useLock } from '@/providers/lock-provider';
import { useSheets } from '@/providers/sheet-provider';

export function LockRow(): ReactNode {
  const { t } = useTranslation();
  const { lockEnabled } = useAppData().settings;
  const { authenticate } = useLock();
  const { authorize } = useAuthorization();
  const { showSheet } = useSheets();
  const showResult = useShowAuthenticationResult();
  const updateSettings = useUpdateSettings();

  async function enableLock(): Promise<void> {
    const result = await authenticate();
    if (result === 'success') await updateSettings({ lockEnabled: true });
    else if (result === 'noPasscode')
      await showSheet((close) => <NoPasscodeSheet onClose={() => close(null)} />);
    else showResult(result);
  }

  async function disableLock(): Promise<void> {
    if (await authorize()) await updateSettings({ lockEnabled: false });
  }

  const setLockEnabled = useAction((isOn: boolean) => (isOn ? enableLock() : disableLock()));

  return (
    <SwitchRow
      appearance={{ icon: 'lock-outline', tone: 'green' }}
      title={t('settings.lock.title')}
      caption={t('settings.lock.caption', { seconds: BACKGROUND_TIMEOUT_MS / 1000 })}
      isOn={lockEnabled}
      onChange={setLockEnabled}
    />
  );
}

function NoPasscodeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconTile icon="cellphone-lock" tone="green" isLarge />
      <SheetHeading
        title={t('settings.lock.noPasscodeTitle')}
        message={t('settings.lock.noPasscodeMessage')}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
}
