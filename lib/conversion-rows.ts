import { SIZE_FIELDS, type SizeKey } from '@/constants/fields';
import type { SizeCategory, SizeSystem, SizingGroup } from '@/constants/sizes';
import { getSizeKeys } from '@/lib/fields';
import type { CurrentMeasurements, Measurement } from '@/lib/schemas/measurement';
import { convertSize, listSizeLabels, type RecordedSize } from '@/lib/size-conversion';
import type { SizeEstimate } from '@/lib/size-estimates';
import { getStoredSizingGroup } from '@/lib/size-scale';

/** One system: what the label is there (no estimate in the label's own system), and the user's size. */
export type ConversionRow = {
  system: SizeSystem;
  sizingGroup: SizingGroup | null;
  estimate: SizeEstimate | undefined;
  ownSize: Measurement | undefined;
};

/** The systems whose labels convert to at least one other system. */
export function listConvertibleKeys(
  category: SizeCategory,
  sizingGroup: SizingGroup | null,
): SizeKey[] {
  return getSizeKeys(category).filter(
    (key) => listSizeLabels(category, SIZE_FIELDS[key].system, sizingGroup).length > 0,
  );
}

export function hasSizingGroups(category: SizeCategory): boolean {
  return category !== 'ring' && category !== 'bra';
}

/** Empty when the label is not on the chart. */
export function listConversionRows(
  size: RecordedSize,
  measurements: CurrentMeasurements,
): ConversionRow[] {
  const estimates = convertSize(size);
  if (estimates.length === 0) return [];

  return getSizeKeys(size.category).flatMap((key) => {
    const { system, scale } = SIZE_FIELDS[key];
    const estimate = estimates.find((candidate) => candidate.system === system);
    const ownSize = measurements[key];
    if (!estimate && !ownSize && system !== size.system) return [];
    const sizingGroup = estimate
      ? estimate.sizingGroup
      : getStoredSizingGroup(scale, size.sizingGroup);
    return { system, sizingGroup, estimate, ownSize };
  });
}

/**
 * ownSize if it is in labels and not sensitive; otherwise the label a third of the way up, since
 * charts extend far into large sizes.
 */
export function getInitialLabel(labels: string[], ownSize: Measurement | undefined): string {
  const ownLabel = ownSize?.sensitive
    ? undefined
    : labels.find((label) => label === ownSize?.value);
  return ownLabel ?? labels[Math.floor(labels.length / 3)] ?? '';
}

/** The neighbouring label, stopping at the ends. Text that is not a label steps to the first. */
export function stepLabel(labels: string[], text: string, step: 1 | -1): string {
  const index = labels.indexOf(text.trim().replace(',', '.').toUpperCase());
  return labels[index === -1 ? 0 : index + step] ?? text;
}
