import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useLargeText } from '@/hooks/use-large-text';

/** Buttons of equal width, stacked when the text is large. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const isStacked = useLargeText();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {Children.map(
        children,
        (button) => button && <View style={!isStacked && styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stack: { gap: SPACING.sm },
  cell: { flex: 1 },
});
