export const LENGTH_UNITS = ['mm', 'cm', 'in'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

/** The user's display preference. With 'cm', each field uses its own metric unit. */
export const PREFERRED_LENGTH_UNITS = ['cm', 'in'] as const;
export type PreferredLengthUnit = (typeof PREFERRED_LENGTH_UNITS)[number];

export const SIZING_GROUPS = ['women', 'men', 'child'] as const;
export type SizingGroup = (typeof SIZING_GROUPS)[number];

export const REGIONAL_SIZE_SYSTEMS = ['EU', 'US', 'UK', 'JP', 'CN', 'TW'] as const;
export type RegionalSizeSystem = (typeof REGIONAL_SIZE_SYSTEMS)[number];

/** Letter sizes (M) and jeans sizes (28/30) count as systems. */
export const SIZE_SYSTEMS = ['letter', 'jeans', ...REGIONAL_SIZE_SYSTEMS] as const;
export type SizeSystem = (typeof SIZE_SYSTEMS)[number];

export const SIZE_CATEGORIES = ['tops', 'bottoms', 'dresses', 'bra', 'shoes', 'ring'] as const;
export type SizeCategory = (typeof SIZE_CATEGORIES)[number];
