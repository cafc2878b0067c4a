import { THEMES } from '@/constants/theme';
import { assertWidgetContent } from '@/lib/widget-content';
import type { WidgetContent, WidgetStore } from '@/services/app-services';
import { sizesWidget } from '@/widgets/sizes-widget';

export const widgetStore: WidgetStore = { writeContent };

async function writeContent(content: WidgetContent): Promise<void> {
  assertWidgetContent(content);
  sizesWidget.updateSnapshot({
    rows: content.rows.map(({ label, value }) => ({ label, value })),
    emptyHint: content.emptyHint,
    backgroundColors: { light: THEMES.light.colors.hero, dark: THEMES.dark.colors.hero },
  });
}
