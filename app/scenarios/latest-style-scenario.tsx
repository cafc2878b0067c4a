import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListHeading } from '@/components/layout/list-heading';
import { PagedList } from '@/components/layout/paged-list';
import { ScenarioFrame, type ScenarioViewProps } from '@/components/scenarios/scenario-frame';
import { LatestStyleCard } from '@/components/style-records/latest-style-card';
import { StyleRecordRow } from '@/components/style-records/style-record-row';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { EmptyState } from '@/components/ui/empty-state';
import { RowGroup } from '@/components/ui/row-group';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useNewStyleRecord } from '@/hooks/use-new-record';
import { useStyleRecords } from '@/hooks/use-style-records';
import { getScenarioStyleCategories } from '@/lib/scenarios';

export function LatestStyleScenario({ scenario, profile }: ScenarioViewProps): ReactNode {
  const { t } = useTranslation();
  const categories = getScenarioStyleCategories(scenario);
  const recordsQuery = useStyleRecords({ profileId: profile.id, categories });
  const openNewRecord = useNewStyleRecord(profile.id);
  const isCompact = useCompactLayout();
  const latestRecord = recordsQuery.data?.[0];
  const earlierRecords = recordsQuery.data?.slice(1);

  const footer = recordsQuery.data && (
    <ButtonRow>
      {latestRecord && (
        <Button
          variant="secondary"
          label={t('styling.sameAgain')}
          onPress={() => openNewRecord({ sourceRecordId: latestRecord.id })}
        />
      )}
      <Button
        icon={isCompact ? undefined : 'plus'}
        label={t(latestRecord ? 'styling.newRecord' : 'styling.addFirstRecord')}
        onPress={() => openNewRecord({ category: categories[0] })}
      />
    </ButtonRow>
  );

  const header = latestRecord ? (
    <>
      <LatestStyleCard record={latestRecord} />
      {earlierRecords?.length !== 0 && <ListHeading title={t('styling.earlier')} />}
    </>
  ) : (
    <EmptyState
      icon={scenario.icon}
      tone={scenario.tone}
      title={t('styling.empty.title')}
      message={t('styling.empty.message')}
    />
  );

  return (
    <ScenarioFrame scenario={scenario} profile={profile} footer={footer}>
      {() => (
        <PagedList
          query={{ ...recordsQuery, data: earlierRecords }}
          header={header}
          renderItem={(record) => (
            <RowGroup>
              <StyleRecordRow record={record} />
            </RowGroup>
          )}
        />
      )}
    </ScenarioFrame>
  );
}
