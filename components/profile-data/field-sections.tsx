import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentSection } from '@/components/documents/document-section';
import { MeasurementGroup } from '@/components/measurements/measurement-group';
import { PrescriptionSection } from '@/components/prescriptions/prescription-section';
import { DetailSection } from '@/components/profile-data/detail-section';
import { PreferenceSection } from '@/components/profile-data/preference-section';
import { Section } from '@/components/ui/section';
import type { FieldKey } from '@/constants/fields';
import { PREFERENCE_CATEGORIES } from '@/constants/records';
import {
  getPreferenceFieldKey,
  isFieldApplicable,
  isMeasurementKey,
  isOpticalKey,
} from '@/lib/fields';
import { listLensTypes } from '@/lib/prescription';
import { selectDetailKeys } from '@/lib/profile-entries';
import type { ProfileValues } from '@/lib/profile-values';
import type { Profile } from '@/lib/schemas/profile';

type FieldSectionsProps = {
  profile: Profile;
  values: ProfileValues;
  /** Keys that do not apply to the profile are skipped. One optical key shows its whole grid. */
  fieldKeys: FieldKey[];
  /** Lists every empty measurement, instead of the first few. */
  isInitiallyExpanded?: boolean;
};

/** The sections for any list of catalogue fields, allergies first. */
export function FieldSections({
  profile,
  values: { measurements, preferences, details, documents },
  fieldKeys,
  isInitiallyExpanded,
}: FieldSectionsProps): ReactNode {
  const { t } = useTranslation();
  const profileId = profile.id;
  const keys = fieldKeys.filter((key) => isFieldApplicable(key, profile.kind));
  const measurementKeys = keys.filter(isMeasurementKey).filter((key) => !isOpticalKey(key));
  const detailKeys = selectDetailKeys(keys);
  const preferenceCategories = PREFERENCE_CATEGORIES.filter(
    (category) => category !== 'allergy' && keys.includes(getPreferenceFieldKey(category)),
  );

  return (
    <>
      {keys.includes('allergyPreference') && (
        <PreferenceSection profileId={profileId} category="allergy" preferences={preferences} />
      )}
      {listLensTypes(keys).map((lensType) => (
        <PrescriptionSection
          key={lensType}
          profileId={profileId}
          lensType={lensType}
          measurements={measurements}
        />
      ))}
      {measurementKeys.length > 0 && (
        <Section title={t('measurements.recorded')}>
          <MeasurementGroup
            profile={profile}
            measurements={measurements}
            fieldKeys={measurementKeys}
            isInitiallyExpanded={isInitiallyExpanded}
          />
        </Section>
      )}
      {detailKeys.length > 0 && (
        <DetailSection
          profileId={profileId}
          title={t('profileData.details.title')}
          detailKeys={detailKeys}
          details={details}
        />
      )}
      {preferenceCategories.map((category) => (
        <PreferenceSection
          key={category}
          profileId={profileId}
          category={category}
          preferences={preferences}
        />
      ))}
      {keys.includes('docExpiry') && (
        <DocumentSection profileId={profileId} documents={documents} />
      )}
    </>
  );
}
