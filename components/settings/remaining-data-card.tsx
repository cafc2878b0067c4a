import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { SPACING } from '@/constants/theme';
import type { DeletionStep } from '@/services/delete-all';

export function RemainingDataCard({ steps }: { steps: DeletionStep[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <IconTile icon="alert-outline" tone="amber" isLarge />
      <AppText role="heading" variant="heading">
        {t('settings.deleteAll.incompleteTitle')}
      </AppText>
      <AppText color="secondaryText">{t('settings.deleteAll.incomplete')}</AppText>
      {steps.map((step) => (
        <View key={step} style={styles.item}>
          <Icon name="alert-circle-outline" color="amber" size={20} />
          <AppText variant="label" style={styles.label}>
            {t(`settings.deleteAll.remaining.${step}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xxl },
  item: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
});
