import type { ReactNode } from 'react';

import { ScrollContent } from '@/components/layout/scroll-content';
import { CopyDetailsButton } from '@/components/profile-data/copy-details-button';
import { FieldSections } from '@/components/profile-data/field-sections';
import { ScenarioFrame, type ScenarioViewProps } from '@/components/scenarios/scenario-frame';
import { useProfileValues } from '@/hooks/use-profile-entries';
import { selectDetailKeys, selectDetails } from '@/lib/profile-entries';
import { getScenarioFieldKeys } from '@/lib/scenarios';

export function BasicsScenario({ scenario, profile }: ScenarioViewProps): ReactNode {
  const fieldKeys = getScenarioFieldKeys(scenario, profile.kind);
  const allDetails = useProfileValues(profile.id).data?.details ?? [];
  const details = selectDetails(allDetails, selectDetailKeys(fieldKeys));

  return (
    <ScenarioFrame
      scenario={scenario}
      profile={profile}
      footer={details.length > 1 && <CopyDetailsButton details={details} />}
    >
      {(values) => (
        <ScrollContent>
          <FieldSections profile={profile} values={values} fieldKeys={fieldKeys} />
        </ScrollContent>
      )}
    </ScenarioFrame>
  );
}
