import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormCard } from '@/components/form/form-card';
import { FormDateField } from '@/components/form/form-date-field';
import { OpticalInput } from '@/components/prescriptions/optical-input';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { OPTICAL_FIELDS } from '@/constants/fields';
import type { LensType } from '@/constants/records';
import type { PrescriptionForm } from '@/hooks/use-prescriptions';
import { joinCaption } from '@/lib/format/text';
import { DISTANCE_PARAMETER, EYES, LENS_PARAMETERS, type Eye } from '@/lib/prescription';

type ControlProps = { control: PrescriptionForm['control'] };
type PrescriptionInputsProps = ControlProps & { lensType: LensType };

export function PrescriptionInputs({ control, lensType }: PrescriptionInputsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormCard>
        <FormDateField
          control={control}
          name="measuredAt"
          label={t('profileData.prescription.date')}
          isPastOnly
        />
      </FormCard>
      {EYES.map((eye) => (
        <EyeInputs key={eye} control={control} lensType={lensType} eye={eye} />
      ))}
      {lensType === 'glasses' && <DistanceInputs control={control} />}
    </>
  );
}

function EyeInputs({ control, lensType, eye }: PrescriptionInputsProps & { eye: Eye }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t(`profileData.prescription.eyeTitles.${eye}`)}>
      <Card>
        {LENS_PARAMETERS[lensType].map(({ name, [eye]: fieldKey }) => (
          <OpticalInput
            key={name}
            control={control}
            fieldKey={fieldKey}
            title={t(`profileData.prescription.parameters.${name}`)}
            caption={joinCaption([
              t(`profileData.prescription.codes.${name}`),
              OPTICAL_FIELDS[fieldKey].unit === 'mm' && t('fields.units.mm'),
            ])}
          />
        ))}
      </Card>
    </Section>
  );
}

function DistanceInputs({ control }: ControlProps): ReactNode {
  const { t } = useTranslation();
  const caption = joinCaption([t('profileData.prescription.codes.distance'), t('fields.units.mm')]);
  return (
    <Section title={t('profileData.prescription.parameters.distance')}>
      <Card>
        <AppText variant="caption">{t('profileData.prescription.distanceHint')}</AppText>
        <OpticalInput
          control={control}
          fieldKey="pupillaryDistance"
          title={t('profileData.prescription.bothEyes')}
          caption={caption}
        />
        {EYES.map((eye) => (
          <OpticalInput
            key={eye}
            control={control}
            fieldKey={DISTANCE_PARAMETER[eye]}
            title={t(`profileData.prescription.eyeTitles.${eye}`)}
            caption={caption}
          />
        ))}
      </Card>
    </Section>
  );
}
