import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';

export function FinePrint({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText variant="caption" maxFontSizeMultiplier={1.6} style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center', paddingHorizontal: SPACING.xs },
});
