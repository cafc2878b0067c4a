import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { RowGroup } from '@/components/ui/row-group';
import { RowLayout } from '@/components/ui/row-layout';
import type { IconName } from '@/constants/appearance';
import { useTheme } from '@/providers/theme-provider';
import { BillingError } from '@/services/errors';

const ERROR_ICONS = {
  network: 'wifi-off',
  unavailable: 'store-off-outline',
  failed: 'alert-circle-outline',
} satisfies Record<string, IconName>;

export function PlansLoadingCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card style={styles.loading}>
      <ActivityIndicator color={colors.accent} />
      <AppText color="secondaryText">{t('premium.loadingPlans')}</AppText>
    </Card>
  );
}

export function PlansErrorCard({ error }: { error: Error }): ReactNode {
  const { t } = useTranslation();
  const reason =
    error instanceof BillingError && error.failure !== 'refused' ? error.failure : 'failed';
  return (
    <RowGroup>
      <RowLayout
        appearance={{ icon: ERROR_ICONS[reason], tone: 'amber' }}
        title={t(`premium.planErrors.${reason}.title`)}
        caption={t(`premium.planErrors.${reason}.message`)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  loading: { minHeight: 112, alignItems: 'center', justifyContent: 'center' },
});
