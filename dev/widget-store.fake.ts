import { assertWidgetContent } from '@/lib/widget-content';
import type { WidgetContent, WidgetStore } from '@/services/app-services';

export type FakeWidgetStore = WidgetStore & {
  /** Oldest first. The widget shows the last one. */
  writes: WidgetContent[];
};

export function createFakeWidgetStore(): FakeWidgetStore {
  const writes: WidgetContent[] = [];
  return {
    writes,
    async writeContent(content) {
      assertWidgetContent(content);
      writes.push(content);
    },
  };
}
