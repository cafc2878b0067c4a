import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TapeTicks } from '@/components/ui/tape-ticks';
import { FONTS, RADII, SPACING } from '@/constants/theme';
import { EMPTY_VALUE } from '@/lib/format/text';
import type { WidgetContent } from '@/lib/widget-content';
import { useTheme } from '@/providers/theme-provider';

const WIDGET_SIZE = 158;
const MAX_STACKED_ROW_COUNT = 2;

/** Mirrors the small layout of widgets/sizes-widget.tsx. */
export function WidgetPreview({ content }: { content: WidgetContent }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="group"
      aria-label={t('settings.widget.preview')}
      style={[styles.widget, { backgroundColor: colors.hero }]}
    >
      <View style={styles.header}>
        <WidgetText text={t('common.appName')} style={styles.appName} />
        <View style={styles.ticks}>
          <TapeTicks tickCount={11} />
        </View>
      </View>
      <WidgetRows {...content} />
    </View>
  );
}

function WidgetRows({ rows, emptyHint }: WidgetContent): ReactNode {
  if (rows.length === 0) {
    return (
      <View style={styles.stackedRow}>
        <WidgetText text={EMPTY_VALUE} style={styles.largeValue} />
        <WidgetText text={emptyHint} lineCount={3} />
      </View>
    );
  }

  const isInline = rows.length > MAX_STACKED_ROW_COUNT;
  const stackedValueStyle = rows.length === 1 ? styles.largeValue : styles.mediumValue;
  return rows.map(({ fieldKey, label, value }) => (
    <View key={fieldKey} accessible style={isInline ? styles.inlineRow : styles.stackedRow}>
      <WidgetText text={label} style={styles.label} />
      <WidgetText text={value} style={isInline ? styles.smallValue : stackedValueStyle} />
    </View>
  ));
}

type WidgetTextProps = { text: string; lineCount?: number; style?: StyleProp<TextStyle> };

/** The widget has a fixed size, so its text shrinks to fit and ignores the font scale. */
function WidgetText({ text, lineCount = 1, style }: WidgetTextProps): ReactNode {
  return (
    <AppText
      variant="caption"
      color="onHero"
      maxFontSizeMultiplier={1}
      numberOfLines={lineCount}
      adjustsFontSizeToFit
      style={style}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  widget: {
    width: WIDGET_SIZE,
    height: WIDGET_SIZE,
    gap: SPACING.xs,
    padding: 14,
    borderRadius: RADII.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  appName: { fontFamily: FONTS.extraBold },
  ticks: { width: 56 },
  stackedRow: { flex: 1, justifyContent: 'center' },
  inlineRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1, fontSize: 12 },
  smallValue: { maxWidth: '70%', fontFamily: FONTS.extraBold, fontSize: 14 },
  mediumValue: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28 },
  largeValue: { fontFamily: FONTS.extraBold, fontSize: 32, lineHeight: 40 },
});
