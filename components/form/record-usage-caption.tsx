import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FREE_RECORD_LIMIT } from '@/constants/limits';
import { useSubscription } from '@/providers/app-data-provider';
import type { LimitedTable } from '@/services/entitlements';

export function RecordUsageCaption({ table }: { table: LimitedTable }): ReactNode {
  const { t } = useTranslation();
  const { isPremium, recordCounts } = useSubscription();
  if (isPremium) return null;

  const used = Math.min(recordCounts[table], FREE_RECORD_LIMIT);
  return (
    <AppText variant="caption" style={styles.caption}>
      {t(`limits.usage.${table}`, { used, limit: FREE_RECORD_LIMIT })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { textAlign: 'center' },
});
