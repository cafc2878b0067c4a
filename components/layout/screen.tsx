import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from '@/components/layout/screen-footer';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/layout/screen-header';
import { BottomInsetContext } from '@/components/layout/scroll-content';
import { useTheme } from '@/providers/theme-provider';

type ScreenProps = PropsWithChildren<
  ScreenHeaderProps & {
    footer?: ReactNode;
    /** children is a FormContent, which draws its own footer down to the bottom edge. */
    isForm?: boolean;
  }
>;

/** The frame of a screen. children is a ScrollContent, a PagedList or a QueryContent around one. */
export function Screen({ footer, isForm, children, ...headerProps }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const contentInset = footer || isForm || headerProps.isTab ? 0 : insets.bottom;

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <ScreenHeader {...headerProps} />
      <View style={styles.fill}>
        <BottomInsetContext value={contentInset}>{children}</BottomInsetContext>
      </View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
