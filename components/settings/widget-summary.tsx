import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WidgetPreview } from '@/components/settings/widget-preview';
import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { formatWidgetSelection, type WidgetContent } from '@/lib/widget-content';
import { useTheme } from '@/providers/theme-provider';

/** The summary does not scroll, so its text must leave room for the list under it. */
const MAX_SUMMARY_FONT_SCALE = 1.2;

export function WidgetSummary({ content }: { content: WidgetContent }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.summary, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <WidgetPreview content={content} />
      <View style={styles.text}>
        <AppText
          variant="heading"
          maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}
          accessibilityLiveRegion="polite"
        >
          {formatWidgetSelection(content.rows.length, t)}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}>
          {t('settings.widget.visibility')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderBottomWidth: 1,
  },
  text: { flex: 1, gap: SPACING.xs },
});
