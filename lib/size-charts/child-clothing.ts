import child from '@/constants/size-charts/child-clothing.json';
import type { SizeCategory, SizeSystem } from '@/constants/sizes';
import type { SizeChart } from '@/lib/size-charts/chart-types';
import { createScaleLookup } from '@/lib/size-charts/scale-lookup';
import { createFormulaScale, createRangeScale, type Scale } from '@/lib/size-charts/scales';

const CATEGORIES: SizeCategory[] = ['tops', 'bottoms', 'dresses'];

function createCharts(system: SizeSystem, heightScale: Scale): SizeChart[] {
  const lookup = createScaleLookup('height', heightScale);
  return CATEGORIES.map((category) => ({
    id: 'childHeight',
    category,
    system,
    sizingGroup: 'child',
    lookup,
  }));
}

export const CHILD_CLOTHING_CHARTS = [
  ...createCharts('EU', createRangeScale(child.EU)),
  ...createCharts('US', createRangeScale(child.US)),
  ...createCharts('UK', createRangeScale(child.UK)),
  ...createCharts('JP', createFormulaScale(child.JP)),
  ...createCharts('CN', createFormulaScale(child.CN)),
];
