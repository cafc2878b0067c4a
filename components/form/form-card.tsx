import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';

export function FormCard({ children }: PropsWithChildren): ReactNode {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});
