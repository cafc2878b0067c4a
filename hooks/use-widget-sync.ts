import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useWidgetMeasurements } from '@/hooks/use-widget';
import { buildWidgetContent } from '@/lib/widget-content';
import { useAppData } from '@/providers/app-data-provider';
import { useFormat } from '@/providers/format-provider';
import { useServices } from '@/providers/services-provider';
import { useToast } from '@/providers/toast-provider';
import { logError } from '@/services/logging';

/**
 * Writes the widget at launch and whenever its text changes. A failed write is repeated on the
 * next return to the foreground.
 */
export function useWidgetSync(): void {
  const format = useFormat();
  const { widgetStore } = useServices();
  const { widgetFieldKeys } = useAppData().settings;
  const showToast = useToast();
  const query = useWidgetMeasurements();
  const hasWriteFailedRef = useRef(false);

  // After a failed read, an earlier value may since have been removed or marked sensitive.
  const measurements = query.isError ? {} : query.data;
  const content = measurements && buildWidgetContent(widgetFieldKeys, measurements, format);

  function writeContent(): void {
    if (!content) return;
    hasWriteFailedRef.current = false;
    widgetStore.writeContent(content).catch((error: unknown) => {
      logError('widgetStore.writeContent', error);
      hasWriteFailedRef.current = true;
      showToast({ kind: 'error', text: format.t('settings.widget.writeFailed') });
    });
  }

  const contentJson = JSON.stringify(content);
  const handleContentChange = useEffectEvent(writeContent);
  useEffect(() => handleContentChange(), [contentJson]);

  useAppStateChange((state) => {
    if (state === 'active' && hasWriteFailedRef.current) writeContent();
  });
}
