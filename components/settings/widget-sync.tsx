import { useWidgetSync } from '@/hooks/use-widget-sync';

/** A leaf component, so that a changed value re-renders nothing else. */
export function WidgetSync(): null {
  useWidgetSync();
  return null;
}
