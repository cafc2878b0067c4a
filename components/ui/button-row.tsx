import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';

const MAX_ROW_FONT_SCALE = 1.4;

/** Buttons of equal width, stacked when the text is large. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const isStacked = useStackedButtons();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {Children.map(
        children,
        (button) => button && <View style={!isStacked && styles.cell}>{button}</View>,
      )}
    </View>
  );
}

export function useStackedButtons(): boolean {
  return useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stack: { gap: SPACING.sm },
  cell: { flex: 1 },
});
