import type { UseQueryResult } from '@tanstack/react-query';
import type { UseFormReturn } from 'react-hook-form';

import type { LensType } from '@/constants/records';
import { useEditorForm } from '@/hooks/use-editor-form';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { usePagedQuery, useSnapshotQuery, type PagedQuery } from '@/hooks/use-service-query';
import type { CalendarDate } from '@/lib/calendar-date';
import type { Prescription } from '@/lib/prescription';
import {
  createPrescriptionFormSchema,
  getPrescriptionForm,
  type PrescriptionFormValues,
} from '@/lib/prescription-form';
import { useFormat } from '@/providers/format-provider';
import {
  correctPrescription,
  deletePrescription,
  findPrescription,
  listPrescriptions,
  removePrescriptions,
  savePrescription,
  type LensTarget,
  type PrescriptionTarget,
} from '@/services/prescriptions';

export type PrescriptionForm = UseFormReturn<PrescriptionFormValues, unknown, Prescription>;

type WritePrescription = (prescription: Prescription) => Promise<void>;

/** The form follows stored, which changes when the current prescription is corrected. */
export function usePrescriptionForm(
  lensType: LensType,
  stored: Prescription | undefined,
  measuredAt: CalendarDate,
): PrescriptionForm {
  const format = useFormat();
  return useEditorForm(createPrescriptionFormSchema(lensType), {
    values: getPrescriptionForm(lensType, stored, measuredAt, format),
  });
}

export function usePrescriptionHistory(target: LensTarget): PagedQuery<Prescription> {
  return usePagedQuery(['prescriptionHistory', target], ({ db }, cursor) =>
    listPrescriptions(db, target, cursor),
  );
}

export function usePrescriptionSnapshot(
  target: PrescriptionTarget,
): UseQueryResult<Prescription | null> {
  return useSnapshotQuery(['prescription', target], ({ db }) => findPrescription(db, target));
}

export function useSavePrescription(profileId: string): WritePrescription {
  return useServiceMutation(({ db }, prescription: Prescription) =>
    savePrescription(db, profileId, prescription),
  );
}

export function useCorrectPrescription(target: PrescriptionTarget): WritePrescription {
  return useServiceMutation(({ db }, prescription: Prescription) =>
    correctPrescription(db, target, prescription),
  );
}

export function useDeletePrescription(target: PrescriptionTarget): () => Promise<void> {
  return useServiceMutation(({ db }) => deletePrescription(db, target));
}

export function useRemovePrescriptions(target: LensTarget): () => Promise<void> {
  return useServiceMutation(({ db }) => removePrescriptions(db, target));
}
