import { SIZE_FIELDS, type FieldKey, type LengthKey, type SizeField } from '@/constants/fields';
import type { SizeChartId } from '@/constants/size-charts';
import {
  SIZE_CATEGORIES,
  type SizeCategory,
  type SizeSystem,
  type SizingGroup,
} from '@/constants/sizes';
import { getSizeKeys } from '@/lib/fields';
import { listCharts } from '@/lib/size-charts';
import type { LengthsMm } from '@/lib/size-charts/chart-types';
import { getStoredSizingGroup } from '@/lib/size-scale';

export type SizeEstimate = {
  category: SizeCategory;
  system: SizeSystem;
  sizeLabel: string;
  /** The scale that sizeLabel is on: 'child' also for an adult's foot below the adult chart. */
  sizingGroup: SizingGroup | null;
  chart: SizeChartId;
  inputKeys: FieldKey[];
};

/** Returns at most one estimate per size field, in catalogue order. */
export function estimateSizes(
  lengthsMm: Partial<Record<FieldKey, number>>,
  sizingGroup: SizingGroup | null,
): SizeEstimate[] {
  return SIZE_CATEGORIES.flatMap((category) =>
    estimateCategorySizes(category, lengthsMm, sizingGroup),
  );
}

export function estimateCategorySizes(
  category: SizeCategory,
  lengthsMm: LengthsMm,
  sizingGroup: SizingGroup | null,
): SizeEstimate[] {
  return getSizeKeys(category).flatMap(
    (key) => estimateSize(SIZE_FIELDS[key], lengthsMm, sizingGroup) ?? [],
  );
}

/** Returns the lengths that lead to an estimate, most useful first. */
export function getEstimateInputKeys(
  category: SizeCategory,
  sizingGroup: SizingGroup | null,
): LengthKey[] {
  const inputKeys = listCharts(category, sizingGroup).flatMap((chart) => chart.lookup.inputKeys);
  return [...new Set(inputKeys)];
}

function estimateSize(
  { sizeCategory: category, system, scale }: SizeField,
  lengthsMm: LengthsMm,
  sizingGroup: SizingGroup | null,
): SizeEstimate | null {
  for (const chart of listCharts(category, sizingGroup)) {
    const match = chart.system === system ? chart.lookup.findSize(lengthsMm) : null;
    if (match) {
      const labelGroup = getStoredSizingGroup(scale, chart.sizingGroup);
      return { category, system, ...match, sizingGroup: labelGroup, chart: chart.id };
    }
  }
  return null;
}
