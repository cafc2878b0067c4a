export type SizeChartId =
  | 'iso19407'
  | 'iso8653'
  | 'regionalRings'
  | 'en13402'
  | 'jis'
  | 'gbt1335'
  | 'retailClothing'
  | 'jeans'
  | 'childHeight'
  | 'bra';
