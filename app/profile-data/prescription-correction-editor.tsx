import type { ReactNode } from 'react';

import { EditorScreen } from '@/components/layout/editor-screen';
import { ScreenLoader } from '@/components/layout/screen-loader';
import { PrescriptionInputs } from '@/components/prescriptions/prescription-inputs';
import { Notice } from '@/components/ui/notice';
import {
  useCorrectPrescription,
  useDeletePrescription,
  usePrescriptionForm,
  usePrescriptionSnapshot,
} from '@/hooks/use-prescriptions';
import { formatDate } from '@/lib/format/dates';
import type { Prescription } from '@/lib/prescription';
import { useFormat } from '@/providers/format-provider';
import type { PrescriptionTarget } from '@/services/prescriptions';

type CorrectionProps = { title: string; target: PrescriptionTarget };

/** Corrects or deletes the prescription of one day. */
export function PrescriptionCorrectionEditor({ title, target }: CorrectionProps): ReactNode {
  const prescriptionQuery = usePrescriptionSnapshot(target);
  return (
    <ScreenLoader title={title} query={prescriptionQuery}>
      {(stored) => <CorrectionForm title={title} target={target} stored={stored ?? undefined} />}
    </ScreenLoader>
  );
}

type CorrectionFormProps = CorrectionProps & { stored: Prescription | undefined };

function CorrectionForm({ title, target, stored }: CorrectionFormProps): ReactNode {
  const { profileId, lensType, measuredAt } = target;
  const format = useFormat();
  const { t } = format;
  const form = usePrescriptionForm(lensType, stored, measuredAt);
  const correctPrescription = useCorrectPrescription(target);
  const deletePrescription = useDeletePrescription(target);
  const date = formatDate(measuredAt, format);

  return (
    <EditorScreen
      title={title}
      profileId={profileId}
      form={form}
      isSensitive={stored?.sensitive}
      onSave={correctPrescription}
      deletion={{
        label: t('profileData.prescription.deleteEntry'),
        title: t('profileData.prescription.deleteEntryTitle'),
        message: t('profileData.prescription.deleteEntryMessage', { date }),
        onDelete: deletePrescription,
      }}
    >
      <Notice
        icon="history"
        tone="blue"
        message={t('profileData.prescription.correctionNotice', { date })}
      />
      <PrescriptionInputs control={form.control} lensType={lensType} />
    </EditorScreen>
  );
}
