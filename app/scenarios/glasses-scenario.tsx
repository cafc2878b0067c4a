import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandRecordList } from '@/components/brand-records/brand-record-list';
import { NewBrandRecordButton } from '@/components/brand-records/new-brand-record-button';
import { MeasurementGroup } from '@/components/measurements/measurement-group';
import { PrescriptionSection } from '@/components/prescriptions/prescription-section';
import { ScenarioFrame, type ScenarioViewProps } from '@/components/scenarios/scenario-frame';
import { Section } from '@/components/ui/section';
import { getScenarioItemTypes } from '@/lib/scenarios';

export function GlassesScenario({ scenario, profile }: ScenarioViewProps): ReactNode {
  const { t } = useTranslation();
  const profileId = profile.id;

  return (
    <ScenarioFrame
      scenario={scenario}
      profile={profile}
      footer={<NewBrandRecordButton profileId={profileId} itemType="glasses" />}
    >
      {({ measurements }) => (
        <BrandRecordList profileId={profileId} itemTypes={getScenarioItemTypes(scenario)}>
          <PrescriptionSection
            profileId={profileId}
            lensType="glasses"
            measurements={measurements}
          />
          <Section title={t('profileData.frame')}>
            <MeasurementGroup
              profile={profile}
              measurements={measurements}
              fieldKeys={['frameSize']}
            />
          </Section>
          <PrescriptionSection
            profileId={profileId}
            lensType="contacts"
            measurements={measurements}
          />
        </BrandRecordList>
      )}
    </ScenarioFrame>
  );
}
