import type { SizeChartId } from '@/constants/size-charts';
import men from '@/constants/size-charts/men-clothing.json';
import type { SizeCategory, SizeSystem } from '@/constants/sizes';
import type { SizeChart, SizeLookup } from '@/lib/size-charts/chart-types';
import { createChinaLookup } from '@/lib/size-charts/china-clothing';
import { JEANS_LOOKUP } from '@/lib/size-charts/jeans';
import { createScaleLookup } from '@/lib/size-charts/scale-lookup';
import { createFormulaScale, createRangeScale } from '@/lib/size-charts/scales';

function createChart(
  id: SizeChartId,
  category: SizeCategory,
  system: SizeSystem,
  lookup: SizeLookup,
): SizeChart {
  return { id, category, system, sizingGroup: 'men', lookup };
}

const LETTER_LOOKUP = createScaleLookup('chest', createRangeScale(men.letter.chest));
const JACKET_EU_LOOKUP = createScaleLookup('chest', createFormulaScale(men.jacketEU));
const JACKET_INCHES_LOOKUP = createScaleLookup('chest', createFormulaScale(men.jacketInches));
const JP_CHEST_LOOKUP = createScaleLookup('chest', createRangeScale(men.letterJP.chest));
const JP_WAIST_LOOKUP = createScaleLookup('waist', createRangeScale(men.letterJP.waist));

export const MEN_CLOTHING_CHARTS = [
  createChart('en13402', 'tops', 'letter', LETTER_LOOKUP),
  createChart('retailClothing', 'tops', 'EU', JACKET_EU_LOOKUP),
  createChart('retailClothing', 'tops', 'US', JACKET_INCHES_LOOKUP),
  createChart('retailClothing', 'tops', 'UK', JACKET_INCHES_LOOKUP),
  createChart('jis', 'tops', 'JP', JP_CHEST_LOOKUP),
  createChart('gbt1335', 'tops', 'CN', createChinaLookup('men', 'chest')),

  createChart('jeans', 'bottoms', 'jeans', JEANS_LOOKUP),
  createChart('jis', 'bottoms', 'JP', JP_WAIST_LOOKUP),
  createChart('gbt1335', 'bottoms', 'CN', createChinaLookup('men', 'waist')),
];
