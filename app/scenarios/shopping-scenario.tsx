import type { ReactNode } from 'react';

import { BrandRecordList } from '@/components/brand-records/brand-record-list';
import { NewBrandRecordButton } from '@/components/brand-records/new-brand-record-button';
import { EstimateSection } from '@/components/estimates/estimate-section';
import { MeasurementGroup } from '@/components/measurements/measurement-group';
import { ScenarioFrame, type ScenarioViewProps } from '@/components/scenarios/scenario-frame';
import { RecentStyleSection } from '@/components/style-records/recent-style-section';
import { Section } from '@/components/ui/section';
import { isMeasurementKey } from '@/lib/fields';
import {
  getScenarioFieldKeys,
  getScenarioItemTypes,
  getScenarioSizeCategories,
  getScenarioStyleCategories,
} from '@/lib/scenarios';
import { useFormat } from '@/providers/format-provider';

export function ShoppingScenario({ scenario, profile }: ScenarioViewProps): ReactNode {
  const { t } = useFormat();
  const fieldKeys = getScenarioFieldKeys(scenario, profile.kind).filter(isMeasurementKey);
  const sizeCategories = getScenarioSizeCategories(scenario, profile.kind);
  const styleCategories = getScenarioStyleCategories(scenario);
  const itemTypes = getScenarioItemTypes(scenario);

  return (
    <ScenarioFrame
      scenario={scenario}
      profile={profile}
      footer={
        <NewBrandRecordButton
          profileId={profile.id}
          itemType={profile.kind === 'pet' ? 'other' : itemTypes[0]}
        />
      }
    >
      {({ measurements }) => (
        <BrandRecordList profileId={profile.id} itemTypes={itemTypes}>
          <Section title={t('measurements.recorded')}>
            <MeasurementGroup profile={profile} measurements={measurements} fieldKeys={fieldKeys} />
          </Section>
          {sizeCategories.length > 0 && (
            <EstimateSection
              profile={profile}
              measurements={measurements}
              categories={sizeCategories}
            />
          )}
          {styleCategories.length > 0 && (
            <RecentStyleSection profileId={profile.id} categories={styleCategories} />
          )}
        </BrandRecordList>
      )}
    </ScenarioFrame>
  );
}
