import type { SizeField } from './field-types';

const SIZE = { valueType: 'size', isWidgetAllowed: true } as const;
const TOPS = { ...SIZE, category: 'body', sizeCategory: 'tops' } as const;
const BOTTOMS = { ...SIZE, category: 'body', sizeCategory: 'bottoms' } as const;
const DRESSES = { ...SIZE, category: 'body', sizeCategory: 'dresses' } as const;
const BRA = { ...SIZE, category: 'body', sizeCategory: 'bra' } as const;
const SHOES = { ...SIZE, category: 'feet', sizeCategory: 'shoes' } as const;
const RING = { ...SIZE, category: 'hands', sizeCategory: 'ring' } as const;

export const sizeFields = {
  topSizeLetter: { ...TOPS, system: 'letter', scale: 'shared' },
  topSizeEu: { ...TOPS, system: 'EU', scale: 'byGroup' },
  topSizeUs: { ...TOPS, system: 'US', scale: 'byGroup' },
  topSizeUk: { ...TOPS, system: 'UK', scale: 'byGroup' },
  topSizeJp: { ...TOPS, system: 'JP', scale: 'byGroup' },
  topSizeCn: { ...TOPS, system: 'CN', scale: 'shared' },
  bottomSizeLetter: { ...BOTTOMS, system: 'letter', scale: 'shared' },
  bottomSizeJeans: { ...BOTTOMS, system: 'jeans', scale: 'shared' },
  bottomSizeEu: { ...BOTTOMS, system: 'EU', scale: 'byGroup' },
  bottomSizeUs: { ...BOTTOMS, system: 'US', scale: 'byGroup' },
  bottomSizeUk: { ...BOTTOMS, system: 'UK', scale: 'byGroup' },
  bottomSizeJp: { ...BOTTOMS, system: 'JP', scale: 'byGroup' },
  bottomSizeCn: { ...BOTTOMS, system: 'CN', scale: 'shared' },
  dressSizeLetter: { ...DRESSES, system: 'letter', scale: 'shared' },
  dressSizeEu: { ...DRESSES, system: 'EU', scale: 'byAge' },
  dressSizeUs: { ...DRESSES, system: 'US', scale: 'byAge' },
  dressSizeUk: { ...DRESSES, system: 'UK', scale: 'byAge' },
  dressSizeJp: { ...DRESSES, system: 'JP', scale: 'byAge' },
  dressSizeCn: { ...DRESSES, system: 'CN', scale: 'shared' },
  braSizeEu: { ...BRA, system: 'EU', scale: 'shared' },
  braSizeUs: { ...BRA, system: 'US', scale: 'shared' },
  braSizeUk: { ...BRA, system: 'UK', scale: 'shared' },
  braSizeJp: { ...BRA, system: 'JP', scale: 'shared' },
  braSizeCn: { ...BRA, system: 'CN', scale: 'shared' },
  shoeSizeEu: { ...SHOES, system: 'EU', scale: 'shared' },
  shoeSizeUs: { ...SHOES, system: 'US', scale: 'byGroup' },
  shoeSizeUk: { ...SHOES, system: 'UK', scale: 'byAge' },
  shoeSizeJp: { ...SHOES, system: 'JP', scale: 'shared' },
  shoeSizeCn: { ...SHOES, system: 'CN', scale: 'shared' },
  ringSizeEu: { ...RING, system: 'EU', scale: 'shared' },
  ringSizeUs: { ...RING, system: 'US', scale: 'shared' },
  ringSizeUk: { ...RING, system: 'UK', scale: 'shared' },
  ringSizeJp: { ...RING, system: 'JP', scale: 'shared' },
  ringSizeCn: { ...RING, system: 'CN', scale: 'shared' },
  ringSizeTw: { ...RING, system: 'TW', scale: 'shared' },
} satisfies Record<string, SizeField>;
