import type { SizeCategory, SizingGroup } from '@/constants/sizes';
import { BRA_CHARTS } from '@/lib/size-charts/bras';
import type { SizeChart } from '@/lib/size-charts/chart-types';
import { CHILD_CLOTHING_CHARTS } from '@/lib/size-charts/child-clothing';
import { MEN_CLOTHING_CHARTS } from '@/lib/size-charts/men-clothing';
import { RING_CHARTS } from '@/lib/size-charts/rings';
import { listShoeCharts } from '@/lib/size-charts/shoes';
import { WOMEN_CLOTHING_CHARTS } from '@/lib/size-charts/women-clothing';

/**
 * Where a system has several charts, an earlier one takes precedence. Each module builds its
 * charts on first use, so a branch refers only to the modules that it needs.
 */
export function listCharts(category: SizeCategory, sizingGroup: SizingGroup | null): SizeChart[] {
  if (category === 'shoes') return listShoeCharts(sizingGroup);
  if (category === 'ring') return RING_CHARTS;
  return listClothingCharts(sizingGroup).filter((chart) => chart.category === category);
}

function listClothingCharts(sizingGroup: SizingGroup | null): SizeChart[] {
  switch (sizingGroup) {
    case 'women':
      return [...WOMEN_CLOTHING_CHARTS, ...BRA_CHARTS];
    case 'men':
      return MEN_CLOTHING_CHARTS;
    case 'child':
      return CHILD_CLOTHING_CHARTS;
    case null:
      return [];
  }
}
