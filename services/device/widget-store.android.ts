import { assertWidgetContent } from '@/lib/widget-content';
import { sizesWidgetModule } from '@/modules/sizes-widget';
import type { WidgetContent, WidgetStore } from '@/services/app-services';

export const widgetStore: WidgetStore = { writeContent };

async function writeContent(content: WidgetContent): Promise<void> {
  assertWidgetContent(content);
  const rows = content.rows.map(({ label, value }) => ({ label, value }));
  await sizesWidgetModule.writeContentAsync(JSON.stringify({ rows, emptyHint: content.emptyHint }));
}
