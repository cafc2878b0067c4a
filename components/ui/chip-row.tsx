import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

type ChipRowProps = Pick<ViewProps, 'children' | 'role' | 'accessibilityLabel'> & {
  /** One line that scrolls to the edges of the page or card, instead of wrapping. */
  isScrollable?: boolean;
};

export function ChipRow({ isScrollable, ...viewProps }: ChipRowProps): ReactNode {
  if (!isScrollable) return <View {...viewProps} style={styles.wrapped} />;
  return (
    <ScrollView
      {...viewProps}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.line}
    />
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  line: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
