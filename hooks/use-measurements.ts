import type { UseQueryResult } from '@tanstack/react-query';

import { useServiceMutation } from '@/hooks/use-service-mutation';
import { usePagedQuery, useSnapshotQuery, type PagedQuery } from '@/hooks/use-service-query';
import type { CalendarDate } from '@/lib/calendar-date';
import type { Measurement, MeasurementInput } from '@/lib/schemas/measurement';
import {
  confirmMeasurement,
  correctMeasurement,
  deleteMeasurement,
  getMeasurement,
  listMeasurementHistory,
  removeMeasurementFields,
  saveMeasurements,
  type FieldTarget,
} from '@/services/measurements';

export function useMeasurementHistory(target: FieldTarget): PagedQuery<Measurement> {
  return usePagedQuery(['measurementHistory', target], ({ db }, cursor) =>
    listMeasurementHistory(db, target, cursor),
  );
}

export function useMeasurementSnapshot(measurementId: string): UseQueryResult<Measurement> {
  return useSnapshotQuery(['measurement', measurementId], ({ db }) =>
    getMeasurement(db, measurementId),
  );
}

export function useSaveMeasurement(profileId: string): (input: MeasurementInput) => Promise<void> {
  return useServiceMutation(({ db }, input: MeasurementInput) =>
    saveMeasurements(db, profileId, [input]),
  );
}

export function useCorrectMeasurement(
  measurement: Measurement,
): (input: MeasurementInput) => Promise<void> {
  return useServiceMutation(({ db }, input: MeasurementInput) =>
    correctMeasurement(db, measurement, input),
  );
}

export function useConfirmMeasurement(
  measurement: Measurement,
): (measuredAt: CalendarDate) => Promise<void> {
  return useServiceMutation(({ db }, measuredAt: CalendarDate) =>
    confirmMeasurement(db, measurement, measuredAt),
  );
}

export function useDeleteMeasurement(measurementId: string): () => Promise<void> {
  return useServiceMutation(({ db }) => deleteMeasurement(db, measurementId));
}

export function useRemoveMeasurementField({
  profileId,
  fieldKey,
}: FieldTarget): () => Promise<void> {
  return useServiceMutation(({ db }) => removeMeasurementFields(db, profileId, [fieldKey]));
}
