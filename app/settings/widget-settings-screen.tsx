import type { ReactNode } from 'react';

import { QueryContent } from '@/components/layout/query-content';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { WidgetFieldList } from '@/components/settings/widget-field-list';
import { WidgetSummary } from '@/components/settings/widget-summary';
import { Notice } from '@/components/ui/notice';
import { SELF_PROFILE_ID } from '@/constants/records';
import { useWidgetMeasurements } from '@/hooks/use-widget';
import { buildWidgetContent } from '@/lib/widget-content';
import { useAppData } from '@/providers/app-data-provider';
import { useFormat } from '@/providers/format-provider';

export function WidgetSettingsScreen(): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { widgetFieldKeys } = useAppData().settings;
  const query = useWidgetMeasurements();

  return (
    <Screen title={t('settings.widget.title')} profileId={SELF_PROFILE_ID}>
      <QueryContent query={query}>
        {(measurements) => (
          <>
            <WidgetSummary content={buildWidgetContent(widgetFieldKeys, measurements, format)} />
            <ScrollContent>
              <Notice icon="gesture-tap-hold" tone="blue" message={t('settings.widget.addHint')} />
              <WidgetFieldList measurements={measurements} />
            </ScrollContent>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
