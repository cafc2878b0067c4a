import { SIZE_FIELDS } from '@/constants/fields';
import type { SizeCategory, SizeSystem, SizingGroup } from '@/constants/sizes';
import { findSizeKey } from '@/lib/fields';
import { listCharts } from '@/lib/size-charts';
import type { SizeChart } from '@/lib/size-charts/chart-types';
import { normalizeTypedLabel } from '@/lib/size-charts/labels';
import { estimateCategorySizes, type SizeEstimate } from '@/lib/size-estimates';
import { getStoredSizingGroup } from '@/lib/size-scale';

export type RecordedSize = {
  category: SizeCategory;
  system: SizeSystem;
  sizeLabel: string;
  /** The group to convert for: the one stored with the size, or else the profile's. */
  sizingGroup: SizingGroup | null;
};

/** Estimates the other systems from the unrounded body lengths that the label stands for. */
export function convertSize(size: RecordedSize): SizeEstimate[] {
  const { category, system } = size;
  const sizeKey = findSizeKey(category, system);
  const normalizedLabel = normalizeTypedLabel(size.sizeLabel, system);
  const lengthsMm = listSourceCharts(category, system, size.sizingGroup)
    .map((chart) => chart.lookup.findLengths(normalizedLabel))
    .find((chartLengthsMm) => chartLengthsMm !== null);
  if (!sizeKey || !lengthsMm) return [];

  return estimateCategorySizes(category, lengthsMm, getChartGroup(category, size.sizingGroup))
    .filter((estimate) => estimate.system !== system)
    .map((estimate) => ({ ...estimate, inputKeys: [sizeKey] }));
}

/** Returns the labels that convert to at least one other system, in ascending order. */
export function listSizeLabels(
  category: SizeCategory,
  system: SizeSystem,
  sizingGroup: SizingGroup | null,
): string[] {
  const [chart] = listSourceCharts(category, system, sizingGroup);
  return (chart?.lookup.labels ?? []).filter(
    (sizeLabel) => convertSize({ category, system, sizeLabel, sizingGroup }).length > 0,
  );
}

/** Bra sizes are estimated for women only, but their labels mean the same for every group. */
function getChartGroup(category: SizeCategory, group: SizingGroup | null): SizingGroup | null {
  return category === 'bra' ? 'women' : group;
}

/** Excludes charts on another group's scale, so a child's UK 4 is never read as an adult's. */
function listSourceCharts(
  category: SizeCategory,
  system: SizeSystem,
  sizingGroup: SizingGroup | null,
): SizeChart[] {
  const sizeKey = findSizeKey(category, system);
  if (!sizeKey) return [];
  const { scale } = SIZE_FIELDS[sizeKey];
  return listCharts(category, getChartGroup(category, sizingGroup)).filter(
    (chart) =>
      chart.system === system &&
      getStoredSizingGroup(scale, chart.sizingGroup) === getStoredSizingGroup(scale, sizingGroup),
  );
}
