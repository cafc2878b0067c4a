import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SIZES, SPACING } from '@/constants/theme';
import { useLargeText } from '@/hooks/use-large-text';
import type { ForegroundColor } from '@/lib/theme-color';

type SectionProps = PropsWithChildren<{
  title: string;
  titleColor?: ForegroundColor;
  /** A pill, a caption or text buttons at the end of the heading. */
  trailing?: ReactNode;
}>;

export function Section({ title, titleColor, trailing, children }: SectionProps): ReactNode {
  const isLargeText = useLargeText();
  return (
    <View>
      <View style={[styles.header, isLargeText && styles.largeHeader]}>
        <AppText role="heading" variant="heading" color={titleColor} style={styles.title}>
          {title}
        </AppText>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  // Large text fills minHeight, which otherwise separates the heading from the content.
  largeHeader: { paddingBottom: SPACING.sm },
  title: { flexShrink: 1, paddingVertical: SPACING.xs },
  trailing: {
    minHeight: 36,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  content: { gap: SPACING.md },
});
