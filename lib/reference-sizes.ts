import { SIZE_FIELDS, type FieldKey } from '@/constants/fields';
import type { SizeCategory, SizingGroup } from '@/constants/sizes';
import { findSizeKey, getSizeKeys } from '@/lib/fields';
import { convertLength } from '@/lib/length';
import { getLength, getRecordedSize } from '@/lib/measurements';
import type { CurrentMeasurements } from '@/lib/schemas/measurement';
import { convertSize, type RecordedSize } from '@/lib/size-conversion';
import { estimateCategorySizes, type SizeEstimate } from '@/lib/size-estimates';

/** An estimate is as sensitive as its inputs; sensitiveKeys lists those that are marked. */
export type ReferenceSize = SizeEstimate & { sensitiveKeys: FieldKey[] };

/**
 * The estimates to show for a category: from body lengths, or without them from a recorded size.
 * A system that has a recorded size gets no estimate.
 */
export function getReferenceSizes(
  measurements: CurrentMeasurements,
  category: SizeCategory,
  sizingGroup: SizingGroup | null,
): ReferenceSize[] {
  const recordedSizes = getSizeKeys(category)
    .flatMap((key) => measurements[key] ?? [])
    .flatMap((measurement) => getRecordedSize(measurement) ?? []);
  const sensitiveKeys = Object.values(measurements)
    .filter(({ sensitive }) => sensitive)
    .map(({ fieldKey }) => fieldKey);

  const fromLengths = estimateCategorySizes(category, getLengthsMm(measurements), sizingGroup);
  const fromSizes = recordedSizes.map((size) =>
    convertSize({ ...size, sizingGroup: getConversionGroup(size, sizingGroup) }),
  );
  const estimates = [fromLengths, ...fromSizes].find((candidates) => candidates.length > 0) ?? [];

  return estimates
    .filter(({ system }) => !recordedSizes.some((size) => size.system === system))
    .map((estimate) => ({
      ...estimate,
      sensitiveKeys: sensitiveKeys.filter((key) => estimate.inputKeys.includes(key)),
    }));
}

/** On a 'byAge' scale, a size without a group is an adult's, also in a child's profile. */
function getConversionGroup(
  { category, system, sizingGroup }: RecordedSize,
  profileGroup: SizingGroup | null,
): SizingGroup | null {
  const sizeKey = findSizeKey(category, system);
  const isByAge = sizeKey !== undefined && SIZE_FIELDS[sizeKey].scale === 'byAge';
  return sizingGroup ?? (isByAge && profileGroup === 'child' ? null : profileGroup);
}

function getLengthsMm(measurements: CurrentMeasurements): Partial<Record<FieldKey, number>> {
  return Object.fromEntries(
    Object.values(measurements).flatMap((measurement) => {
      const length = getLength(measurement);
      return length ? [[measurement.fieldKey, convertLength(length, 'mm')]] : [];
    }),
  );
}
