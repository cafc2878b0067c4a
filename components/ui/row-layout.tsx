import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import type { Appearance } from '@/constants/appearance';
import { SIZES, SPACING } from '@/constants/theme';
import { insertNoBreakSpaces } from '@/lib/format/line-breaks';
import type { ForegroundColor } from '@/lib/theme-color';

export type RowLayoutProps = {
  title: ReactNode;
  caption?: ReactNode;
  appearance?: Appearance;
  titleColor?: ForegroundColor;
  /** Truncates the title and the caption, for text that the user wrote. */
  numberOfLines?: number;
  trailing?: ReactNode;
  /** Puts trailing under the caption, where a wide element leaves room for the title. */
  isStacked?: boolean;
};

/** The content of every list row: icon tile, title, caption and a trailing element. */
export function RowLayout({
  title,
  caption,
  appearance,
  titleColor,
  numberOfLines,
  trailing,
  isStacked,
}: RowLayoutProps): ReactNode {
  return (
    <View style={styles.row}>
      {appearance && <IconTile icon={appearance.icon} tone={appearance.tone} />}
      <View style={styles.text}>
        <AppText
          variant={appearance ? 'label' : 'body'}
          color={titleColor}
          numberOfLines={numberOfLines}
        >
          {title}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="caption" numberOfLines={numberOfLines}>
            {typeof caption === 'string' ? insertNoBreakSpaces(caption) : caption}
          </AppText>
        )}
        {trailing && isStacked && <View style={styles.stacked}>{trailing}</View>}
      </View>
      {trailing && !isStacked && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  stacked: { alignItems: 'flex-start', marginTop: SPACING.xs },
  trailing: { maxWidth: '55%', alignItems: 'flex-end' },
});
