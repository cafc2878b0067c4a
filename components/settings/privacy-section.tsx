import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { LockRow } from '@/components/settings/lock-row';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAction } from '@/hooks/use-action';
import { useUpdateSettings } from '@/hooks/use-settings';
import { useAppData } from '@/providers/app-data-provider';

export function PrivacySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { maskEnabled } = useAppData().settings;
  const updateSettings = useAction(useUpdateSettings());

  return (
    <Section title={t('settings.sections.privacy')}>
      <RowGroup>
        <LockRow />
        <SwitchRow
          appearance={{ icon: 'eye-off-outline', tone: 'green' }}
          title={t('settings.mask.title')}
          caption={t(
            Platform.OS === 'android' ? 'settings.mask.androidCaption' : 'settings.mask.caption',
          )}
          isOn={maskEnabled}
          onChange={(isOn) => updateSettings({ maskEnabled: isOn })}
        />
        <ListRow
          appearance={{ icon: 'shield-check-outline', tone: 'green' }}
          title={t('privacy.title')}
          caption={t('settings.privacyCaption')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
    </Section>
  );
}
