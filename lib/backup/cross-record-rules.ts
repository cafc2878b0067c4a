import type * as z from 'zod';

import { DETAIL_FIELDS, OPTICAL_FIELDS, type FieldKey } from '@/constants/fields';
import type { ProfileKind } from '@/constants/records';
import { reportRule } from '@/lib/backup/mapping-schema';
import { getPreferenceFieldKey, isFieldApplicable, isOpticalKey } from '@/lib/fields';
import { PAIRED_KEYS } from '@/lib/prescription';
import type { DetailFields } from '@/lib/schemas/detail';
import type { MeasurementFields } from '@/lib/schemas/measurement';
import type { PreferenceFields } from '@/lib/schemas/preference';

// In the app, the editors and the database constraints uphold these rules.

type ProfileRecords = {
  kind: ProfileKind;
  measurements: MeasurementFields[];
  preferences: PreferenceFields[];
  details: DetailFields[];
};

export function checkProfileRecords(profile: ProfileRecords, context: z.RefinementCtx): void {
  const { measurements, details } = profile;
  const fieldDays = measurements.map(({ fieldKey, measuredAt }) => `${fieldKey} ${measuredAt}`);
  for (const index of findDuplicateIndexes(fieldDays)) {
    reportRule(context, 'duplicateDay', ['measurements', index, 'measuredAt']);
  }

  const singleKeys = details.map(({ key }) => (DETAIL_FIELDS[key].isRepeatable ? null : key));
  for (const index of findDuplicateIndexes(singleKeys)) {
    reportRule(context, 'duplicateDetail', ['details', index, 'key']);
  }
  checkFieldsApply(profile, context);
  checkCylinderAxes(measurements, new Set(fieldDays), context);
}

export function checkSelfProfile(
  profiles: { kind: ProfileKind }[],
  context: z.RefinementCtx,
): void {
  if (profiles.filter(({ kind }) => kind === 'self').length !== 1) {
    reportRule(context, 'oneSelfProfile');
  }
}

export function checkScenarios(
  scenarios: { builtIn: string | null; custom: object | null }[],
  context: z.RefinementCtx,
): void {
  scenarios.forEach(({ builtIn, custom }, index) => {
    if ((builtIn === null) === (custom === null)) reportRule(context, 'scenarioKind', [index]);
  });
  for (const index of findDuplicateIndexes(scenarios.map(({ builtIn }) => builtIn))) {
    reportRule(context, 'duplicateScenario', [index, 'builtIn']);
  }
}

/** A mark on any row covers its field's whole history. */
export function propagateSensitiveMarks<Row extends MeasurementFields>(rows: Row[]): Row[] {
  const sensitiveKeys = new Set(rows.filter((row) => row.sensitive).map((row) => row.fieldKey));
  return rows.map((row) => (sensitiveKeys.has(row.fieldKey) ? { ...row, sensitive: true } : row));
}

/** A prescription is saved and deleted as a whole day, so its pairs share measuredAt. */
function checkCylinderAxes(
  measurements: MeasurementFields[],
  fieldDays: Set<string>,
  context: z.RefinementCtx,
): void {
  measurements.forEach(({ fieldKey, value, measuredAt }, index) => {
    if (!isOpticalKey(fieldKey)) return;
    const pairedKey = PAIRED_KEYS[fieldKey];
    if (!pairedKey || fieldDays.has(`${pairedKey} ${measuredAt}`)) return;
    const path = ['measurements', index, 'value'];
    if (OPTICAL_FIELDS[fieldKey].unit === 'degree')
      reportRule(context, 'axisWithoutCylinder', path);
    else if (value !== 0) reportRule(context, 'cylinderWithoutAxis', path);
  });
}

function checkFieldsApply(profile: ProfileRecords, context: z.RefinementCtx): void {
  function checkField(fieldKey: FieldKey, path: (string | number)[]): void {
    if (isFieldApplicable(fieldKey, profile.kind)) return;
    reportRule(context, profile.kind === 'pet' ? 'peopleOnly' : 'petsOnly', path);
  }

  profile.measurements.forEach(({ fieldKey }, index) => {
    checkField(fieldKey, ['measurements', index, 'fieldKey']);
  });
  profile.preferences.forEach(({ category }, index) => {
    checkField(getPreferenceFieldKey(category), ['preferences', index, 'category']);
  });
  profile.details.forEach(({ key }, index) => checkField(key, ['details', index, 'key']));
}

/** The index of each value that repeats an earlier one. Null never counts as a duplicate. */
function findDuplicateIndexes(values: (string | null)[]): number[] {
  const seenValues = new Set<string>();
  const indexes: number[] = [];
  values.forEach((value, index) => {
    if (value === null) return;
    if (seenValues.has(value)) indexes.push(index);
    seenValues.add(value);
  });
  return indexes;
}
