import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PrescriptionCorrectionEditor } from '@/app/profile-data/prescription-correction-editor';
import type { RouteProps } from '@/app/routes';
import { FormSensitiveSwitch } from '@/components/form/form-sensitive-switch';
import { EditorScreen } from '@/components/layout/editor-screen';
import { ScreenLoader } from '@/components/layout/screen-loader';
import { PrescriptionHistory } from '@/components/prescriptions/prescription-history';
import { PrescriptionInputs } from '@/components/prescriptions/prescription-inputs';
import { Notice } from '@/components/ui/notice';
import {
  useCorrectPrescription,
  usePrescriptionForm,
  useRemovePrescriptions,
  useSavePrescription,
} from '@/hooks/use-prescriptions';
import { useProfileValues } from '@/hooks/use-profile-entries';
import { getNewEntryDate, getToday, type CalendarDate } from '@/lib/calendar-date';
import { findCurrentPrescription, hasSameValues, type Prescription } from '@/lib/prescription';
import type { LensTarget } from '@/services/prescriptions';

export function PrescriptionEditorScreen({
  route,
  navigation,
}: RouteProps<'PrescriptionEditor'>): ReactNode {
  const { measuredAt, ...target } = route.params;
  const { t } = useTranslation();
  const valuesQuery = useProfileValues(target.profileId);
  const title = t(`fields.lensTypes.${target.lensType}`);

  // navigate would reuse this screen, and push has no guard of its own against a double tap.
  function openCorrection(date: CalendarDate): void {
    if (navigation.isFocused()) {
      navigation.push('PrescriptionEditor', { ...target, measuredAt: date });
    }
  }

  if (measuredAt !== undefined) {
    return <PrescriptionCorrectionEditor title={title} target={{ ...target, measuredAt }} />;
  }
  return (
    <ScreenLoader title={title} query={valuesQuery}>
      {({ measurements }) => (
        <PrescriptionEditor
          title={title}
          target={target}
          current={findCurrentPrescription(measurements, target.lensType)}
          onCorrect={openCorrection}
        />
      )}
    </ScreenLoader>
  );
}

type PrescriptionEditorProps = {
  title: string;
  target: LensTarget;
  current: Prescription | undefined;
  onCorrect: (measuredAt: CalendarDate) => void;
};

function PrescriptionEditor({
  title,
  target,
  current,
  onCorrect,
}: PrescriptionEditorProps): ReactNode {
  const { profileId, lensType } = target;
  const { t } = useTranslation();
  // Fixed at mount, so that midnight does not reset the open form.
  const [today] = useState(getToday);
  const measuredAt = getNewEntryDate(current?.measuredAt, today);
  const form = usePrescriptionForm(lensType, current, measuredAt);
  const savePrescription = useSavePrescription(profileId);
  const correctPrescription = useCorrectPrescription({ ...target, measuredAt });
  const removePrescriptions = useRemovePrescriptions(target);
  const hasEarlierDate = current !== undefined && current.measuredAt < today;

  /** When the form opened on the current prescription's own date, a new date alone moves it. */
  function saveOrMove(prescription: Prescription): Promise<void> {
    const isMove = current?.measuredAt === measuredAt && hasSameValues(current, prescription);
    return isMove ? correctPrescription(prescription) : savePrescription(prescription);
  }

  return (
    <EditorScreen
      title={title}
      profileId={profileId}
      form={form}
      isSensitive={current?.sensitive}
      onSave={saveOrMove}
      deletion={
        current && {
          label: t('measurements.remove'),
          title: t('profileData.prescription.removeTitle'),
          message: t('measurements.removeMessage', { name: title }),
          onDelete: removePrescriptions,
        }
      }
    >
      <Notice
        icon="information-outline"
        tone="teal"
        message={t(`profileData.prescription.${hasEarlierDate ? 'updateHint' : 'entryHint'}`)}
      />
      <PrescriptionInputs control={form.control} lensType={lensType} />
      <FormSensitiveSwitch control={form.control} name="sensitive" />
      {current && <PrescriptionHistory {...target} onSelect={onCorrect} />}
    </EditorScreen>
  );
}
