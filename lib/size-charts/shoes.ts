import shoes from '@/constants/size-charts/shoes.json';
import type { SizeSystem, SizingGroup } from '@/constants/sizes';
import type { SizeChart, SizeLookup } from '@/lib/size-charts/chart-types';
import { addNotations, createScaleLookup } from '@/lib/size-charts/scale-lookup';
import {
  clampScale,
  createFormulaScale,
  createNearestScale,
  type LengthRange,
  type SizeFormula,
} from '@/lib/size-charts/scales';

const { adult, child } = shoes;

function createChart(
  system: SizeSystem,
  sizingGroup: SizingGroup | null,
  lookup: SizeLookup,
): SizeChart {
  return { id: 'iso19407', category: 'shoes', system, sizingGroup, lookup };
}

function createFormulaLookup(formula: SizeFormula, range: LengthRange = adult.range): SizeLookup {
  return createScaleLookup('footLength', clampScale(createFormulaScale(formula), range));
}

function createChildTableLookup(system: 'EU' | 'UK' | 'US', range: LengthRange): SizeLookup {
  const rows = child.rows.flatMap(({ lengthMm, [system]: label }) =>
    label === null ? [] : [{ label, lengthMm }],
  );
  return createScaleLookup('footLength', clampScale(createNearestScale(rows), range));
}

const JP_LOOKUP = createFormulaLookup(adult.JP);
const CN_LOOKUP = createFormulaLookup(adult.CN);

const ADULT_CHARTS = [
  createChart('EU', null, createFormulaLookup(adult.EU)),
  createChart('UK', null, createFormulaLookup(adult.UK)),
  createChart('JP', null, addNotations(JP_LOOKUP, [CN_LOOKUP])),
  // 33 to 35 are valid in both notations, and far more common as legacy sizes than as cm.
  createChart(
    'CN',
    null,
    addNotations(CN_LOOKUP, [createFormulaLookup(adult.legacyCN), JP_LOOKUP]),
  ),
];

const ADULT_US_CHARTS = {
  women: createChart('US', 'women', createFormulaLookup(adult.US.women)),
  men: createChart('US', 'men', createFormulaLookup(adult.US.men)),
};

const UNMARKED_CHILD_CHARTS = [
  createChart('EU', 'child', createChildTableLookup('EU', child.range)),
  createChart('JP', 'child', createFormulaLookup(child.JP, child.range)),
  createChart('CN', 'child', createFormulaLookup(child.CN, child.range)),
];

const CHILD_CHARTS = [
  ...UNMARKED_CHILD_CHARTS,
  createChart('UK', 'child', createChildTableLookup('UK', child.range)),
  createChart('US', 'child', createChildTableLookup('US', child.rangeUS)),
];

/** The other age's charts come last: they cover a foot outside the range of the group's own. */
export function listShoeCharts(sizingGroup: SizingGroup | null): SizeChart[] {
  if (sizingGroup === null) return [...ADULT_CHARTS, ...UNMARKED_CHILD_CHARTS];
  if (sizingGroup === 'child') return [...CHILD_CHARTS, ...ADULT_CHARTS];
  return [...ADULT_CHARTS, ADULT_US_CHARTS[sizingGroup], ...CHILD_CHARTS];
}
