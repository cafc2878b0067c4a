import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentSection } from '@/components/documents/document-section';
import { EstimateSection } from '@/components/estimates/estimate-section';
import { ScrollContent } from '@/components/layout/scroll-content';
import { MeasurementGroup } from '@/components/measurements/measurement-group';
import { DetailSection } from '@/components/profile-data/detail-section';
import { PreferenceSection } from '@/components/profile-data/preference-section';
import { ScenarioFrame, type ScenarioViewProps } from '@/components/scenarios/scenario-frame';
import { Section } from '@/components/ui/section';
import { isSizeKey } from '@/lib/fields';
import { selectDetailKeys } from '@/lib/profile-entries';
import { getScenarioFieldKeys, getScenarioSizeCategories } from '@/lib/scenarios';

export function TravelScenario({ scenario, profile }: ScenarioViewProps): ReactNode {
  const { t } = useTranslation();
  const fieldKeys = getScenarioFieldKeys(scenario, profile.kind);
  const sizeCategories = getScenarioSizeCategories(scenario, profile.kind);

  return (
    <ScenarioFrame scenario={scenario} profile={profile}>
      {({ measurements, preferences, details, documents }) => (
        <ScrollContent>
          <DocumentSection profileId={profile.id} documents={documents} />
          <DetailSection
            profileId={profile.id}
            title={t('profileData.details.emergencyTitle')}
            detailKeys={selectDetailKeys(fieldKeys)}
            details={details}
          />
          <PreferenceSection profileId={profile.id} category="allergy" preferences={preferences} />
          {sizeCategories.length > 0 && (
            <>
              <Section title={t('profileData.recordedSizes')}>
                <MeasurementGroup
                  profile={profile}
                  measurements={measurements}
                  fieldKeys={fieldKeys.filter(isSizeKey)}
                />
              </Section>
              <EstimateSection
                profile={profile}
                measurements={measurements}
                categories={sizeCategories}
              />
            </>
          )}
        </ScrollContent>
      )}
    </ScenarioFrame>
  );
}
