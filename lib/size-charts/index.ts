import type { SizeCategory, SizingGroup } from '@/constants/sizes';
import { BRA_CHARTS } from '@/lib/size-charts/bras';
import type { SizeChart } from '@/lib/size-charts/chart-types';
import { CHILD_CLOTHING_CHARTS } from '@/lib/size-charts/child-clothing';
import { MEN_CLOTHING_CHARTS } from '@/lib/size-charts/men-clothing';
import { RING_CHARTS } from '@/lib/size-charts/rings';
import { listShoeCharts } from '@/lib/size-charts/shoes';
import { WOMEN_CLOTHING_CHARTS } from '@/lib/size-charts/women-clothing';

const CHARTS_WITHOUT_GROUP = [...listShoeCharts(null), ...RING_CHARTS];

const CHARTS_BY_GROUP: Record<SizingGroup, SizeChart[]> = {
  women: [...WOMEN_CLOTHING_CHARTS, ...BRA_CHARTS, ...listShoeCharts('women'), ...RING_CHARTS],
  men: [...MEN_CLOTHING_CHARTS, ...listShoeCharts('men'), ...RING_CHARTS],
  child: [...CHILD_CLOTHING_CHARTS, ...listShoeCharts('child'), ...RING_CHARTS],
};

/** Where a system has several charts, an earlier one takes precedence. */
export function listCharts(category: SizeCategory, sizingGroup: SizingGroup | null): SizeChart[] {
  const charts = sizingGroup === null ? CHARTS_WITHOUT_GROUP : CHARTS_BY_GROUP[sizingGroup];
  return charts.filter((chart) => chart.category === category);
}
