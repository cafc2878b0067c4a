import type { WidgetStore } from '@/services/app-services';

export const widgetStore: WidgetStore;
