import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { SubscriptionRow } from '@/components/premium/subscription-row';
import { CustomizationSection } from '@/components/settings/customization-section';
import { DataSection } from '@/components/settings/data-section';
import { PrivacySection } from '@/components/settings/privacy-section';
import { AppText } from '@/components/ui/app-text';
import { RowGroup } from '@/components/ui/row-group';
import { SPACING } from '@/constants/theme';
import { getAppVersion } from '@/services/device/app-version';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const version = getAppVersion();

  return (
    <Screen title={t('common.tabs.Settings')} isTab>
      <ScrollContent>
        <RowGroup>
          <SubscriptionRow />
        </RowGroup>
        <PrivacySection />
        <CustomizationSection />
        <DataSection />
        {version !== undefined && (
          <AppText variant="caption" style={styles.version}>
            {t('settings.version', { version })}
          </AppText>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: SPACING.sm, textAlign: 'center' },
});
