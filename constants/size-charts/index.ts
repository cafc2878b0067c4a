export const SIZE_CHART_IDS = [
  'iso19407',
  'iso8653',
  'regionalRings',
  'en13402',
  'jis',
  'gbt1335',
  'retailClothing',
  'jeans',
  'childHeight',
  'bra',
] as const;
export type SizeChartId = (typeof SIZE_CHART_IDS)[number];
