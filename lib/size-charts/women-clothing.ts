import type { SizeChartId } from '@/constants/size-charts';
import women from '@/constants/size-charts/women-clothing.json';
import type { SizeCategory, SizeSystem } from '@/constants/sizes';
import type { SizeChart, SizeLookup } from '@/lib/size-charts/chart-types';
import { createChinaLookup } from '@/lib/size-charts/china-clothing';
import { JEANS_LOOKUP } from '@/lib/size-charts/jeans';
import {
  addNotations,
  createLargestSizeLookup,
  createScaleLookup,
} from '@/lib/size-charts/scale-lookup';
import { createNearestScale, createRangeScale, type Scale } from '@/lib/size-charts/scales';

type GirthKey = 'chest' | 'waist' | 'hips';
type GirthKeys = [GirthKey, ...GirthKey[]];

const NUMERIC_SYSTEMS = ['EU', 'US', 'UK'] as const;
const TOP_KEYS: GirthKeys = ['chest'];
const BOTTOM_KEYS: GirthKeys = ['waist', 'hips'];
const DRESS_KEYS: GirthKeys = ['chest', 'waist', 'hips'];

function createChart(
  id: SizeChartId,
  category: SizeCategory,
  system: SizeSystem,
  lookup: SizeLookup,
): SizeChart {
  return { id, category, system, sizingGroup: 'women', lookup };
}

function createGirthLookup(
  [firstKey, ...otherKeys]: GirthKeys,
  createScale: (key: GirthKey) => Scale,
): SizeLookup {
  return createLargestSizeLookup([
    { key: firstKey, scale: createScale(firstKey) },
    ...otherKeys.map((key) => ({ key, scale: createScale(key) })),
  ]);
}

function createLetterLookup(keys: GirthKeys, table: typeof women.letter): SizeLookup {
  return createGirthLookup(keys, (key) => createRangeScale(table[key]));
}

function createNumericCharts(category: SizeCategory, keys: GirthKeys): SizeChart[] {
  return NUMERIC_SYSTEMS.map((system) => {
    const lookup = createGirthLookup(keys, (key) =>
      createNearestScale(women.numeric.map((row) => ({ label: row[system], lengthMm: row[key] }))),
    );
    return createChart('retailClothing', category, system, lookup);
  });
}

const JP_BUST_LOOKUP = addNotations(
  createScaleLookup('chest', createNearestScale(women.numericJP)),
  [createLetterLookup(TOP_KEYS, women.letterJP)],
);

export const WOMEN_CLOTHING_CHARTS = [
  createChart('en13402', 'tops', 'letter', createLetterLookup(TOP_KEYS, women.letter)),
  ...createNumericCharts('tops', TOP_KEYS),
  createChart('jis', 'tops', 'JP', JP_BUST_LOOKUP),
  createChart('gbt1335', 'tops', 'CN', createChinaLookup('women', 'chest')),

  createChart('retailClothing', 'bottoms', 'letter', createLetterLookup(BOTTOM_KEYS, women.letter)),
  createChart('jeans', 'bottoms', 'jeans', JEANS_LOOKUP),
  ...createNumericCharts('bottoms', BOTTOM_KEYS),
  createChart('jis', 'bottoms', 'JP', createLetterLookup(BOTTOM_KEYS, women.letterJP)),
  createChart('gbt1335', 'bottoms', 'CN', createChinaLookup('women', 'waist')),

  createChart('retailClothing', 'dresses', 'letter', createLetterLookup(DRESS_KEYS, women.letter)),
  ...createNumericCharts('dresses', DRESS_KEYS),
  createChart('jis', 'dresses', 'JP', JP_BUST_LOOKUP),
  createChart('gbt1335', 'dresses', 'CN', createChinaLookup('women', 'chest')),
];
