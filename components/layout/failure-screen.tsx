import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorState } from '@/components/ui/error-state';
import { SPACING } from '@/constants/theme';
import { useHideSplashScreen } from '@/hooks/use-hide-splash-screen';
import { useTheme } from '@/providers/theme-provider';

type FailureScreenProps = { title: string; message: string; onRetry: () => void };

/** A failure that leaves no other screen to show. It needs neither the database nor navigation. */
export function FailureScreen(props: FailureScreenProps): ReactNode {
  const { colors } = useTheme();
  useHideSplashScreen();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <ErrorState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 64,
  },
});
