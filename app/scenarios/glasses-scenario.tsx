import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandRecordList } from '@/components/brand-records/brand-record-list';
import { NewBrandRecordButton } from '@/components/brand-records/new-brand-record-button';
import { MeasurementGroup } from '@/components/measurements/measurement-group';
import { PrescriptionSection } from '@/components/prescriptions/prescription-section';
import { ScenarioFrame, type ScenarioViewProps } from '@/components/scenarios/scenario-frame';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { useOpenEntry } from '@/hooks/use-open-entry';
import { useProfileValues } from '@/hooks/use-profile-entries';
import { findCurrentPrescription } from '@/lib/prescription';
import { getScenarioItemTypes } from '@/lib/scenarios';

export function GlassesScenario({ scenario, profile }: ScenarioViewProps): ReactNode {
  const { t } = useTranslation();
  const profileId = profile.id;

  return (
    <ScenarioFrame
      scenario={scenario}
      profile={profile}
      footer={<GlassesFooter profileId={profileId} />}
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

/** Until there is a prescription, adding one is the main action. */
function GlassesFooter({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation();
  const openEntry = useOpenEntry(profileId);
  const { data: values } = useProfileValues(profileId);

  if (!values || findCurrentPrescription(values.measurements, 'glasses')) {
    return <NewBrandRecordButton profileId={profileId} itemType="glasses" />;
  }
  return (
    <Button
      icon="plus"
      label={t('scenarios.prompts.glasses')}
      onPress={() => openEntry({ kind: 'prescription', lensType: 'glasses' })}
    />
  );
}
