import type { ReactNode } from 'react';

import { BrandRecordList } from '@/components/brand-records/brand-record-list';
import { NewBrandRecordButton } from '@/components/brand-records/new-brand-record-button';
import { EstimateSection } from '@/components/estimates/estimate-section';
import { ScrollContent } from '@/components/layout/scroll-content';
import { FieldSections } from '@/components/profile-data/field-sections';
import { ScenarioFrame, type ScenarioViewProps } from '@/components/scenarios/scenario-frame';
import { RecentStyleSection } from '@/components/style-records/recent-style-section';
import type { ProfileValues } from '@/lib/profile-values';
import { filterRecordTypes } from '@/lib/record-types';
import {
  getScenarioFieldKeys,
  getScenarioItemTypes,
  getScenarioSizeCategories,
  getScenarioStyleCategories,
} from '@/lib/scenarios';

export function CustomScenario({ scenario, profile }: ScenarioViewProps): ReactNode {
  const itemTypes = filterRecordTypes(getScenarioItemTypes(scenario), profile.kind);
  const hasBrandRecords = itemTypes.length > 0;

  return (
    <ScenarioFrame
      scenario={scenario}
      profile={profile}
      footer={
        hasBrandRecords && <NewBrandRecordButton profileId={profile.id} itemType={itemTypes[0]} />
      }
    >
      {(values) => {
        const sections = <CustomSections scenario={scenario} profile={profile} values={values} />;
        return hasBrandRecords ? (
          <BrandRecordList profileId={profile.id} itemTypes={itemTypes}>
            {sections}
          </BrandRecordList>
        ) : (
          <ScrollContent>{sections}</ScrollContent>
        );
      }}
    </ScenarioFrame>
  );
}

type CustomSectionsProps = ScenarioViewProps & { values: ProfileValues };

function CustomSections({ scenario, profile, values }: CustomSectionsProps): ReactNode {
  const fieldKeys = getScenarioFieldKeys(scenario, profile.kind);
  const sizeCategories = getScenarioSizeCategories(scenario, profile.kind);
  const styleCategories = filterRecordTypes(getScenarioStyleCategories(scenario), profile.kind);

  return (
    <>
      <FieldSections profile={profile} values={values} fieldKeys={fieldKeys} />
      {sizeCategories.length > 0 && (
        <EstimateSection
          profile={profile}
          measurements={values.measurements}
          categories={sizeCategories}
        />
      )}
      {styleCategories.length > 0 && (
        <RecentStyleSection profileId={profile.id} categories={styleCategories} />
      )}
    </>
  );
}
