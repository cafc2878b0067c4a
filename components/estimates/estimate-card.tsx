import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { useFormat } from '@/providers/format-provider';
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
  const { t } = useFormat();
  return <Pill tone="violet" icon="approximately-equal" label={t('estimates.badge')} />;
}

const styles = StyleSheet.create({
  card: { borderStyle: 'dashed' },
});
