import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { Section } from '@/components/ui/section';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/providers/theme-provider';

type CardSegmentProps = PropsWithChildren<{
  /** Set on the first segment of a card. */
  heading: string | null;
  isLast: boolean;
}>;

/** One row's part of a bordered card, so that a long card can be virtualised row by row. */
export function CardSegment({ heading, isLast, children }: CardSegmentProps): ReactNode {
  const { colors } = useTheme();
  const isFirst = heading !== null;
  return (
    <>
      {isFirst && <Section title={heading} />}
      <View
        style={[
          styles.segment,
          isFirst && styles.first,
          isLast && styles.last,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {!isFirst && <Divider />}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: SPACING.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
