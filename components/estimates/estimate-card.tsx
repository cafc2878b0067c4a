import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { useTheme } from '@/providers/theme-provider';

/** The dashed violet card that only estimates sit in. */
export function EstimateCard({ children }: PropsWithChildren): ReactNode {
  const { foreground, background } = useTheme().tones.violet;
  return (
    <Card style={[styles.card, { borderColor: foreground, backgroundColor: background }]}>
      {children}
    </Card>
  );
}

export function EstimateBadge(): ReactNode {
  const { t } = useTranslation();
  return <Pill tone="violet" icon="approximately-equal" label={t('estimates.badge')} />;
}

const styles = StyleSheet.create({
  card: { borderStyle: 'dashed' },
});
