import type { PreferredLengthUnit, RegionalSizeSystem } from '@/constants/sizes';

export type UnitPreferences = { lengthUnit: PreferredLengthUnit; sizeSystem: RegionalSizeSystem };

const SIZE_SYSTEMS_BY_REGION: Record<string, RegionalSizeSystem> = {
  US: 'US',
  CA: 'US',
  GB: 'UK',
  IE: 'UK',
  AU: 'UK',
  NZ: 'UK',
  IN: 'UK',
  ZA: 'UK',
  JP: 'JP',
  CN: 'CN',
  TW: 'TW',
};

/** regionCode is an ISO 3166-1 alpha-2 code. */
export function getRegionDefaults(regionCode: string | null): UnitPreferences {
  return {
    lengthUnit: regionCode === 'US' ? 'in' : 'cm',
    sizeSystem: SIZE_SYSTEMS_BY_REGION[regionCode ?? ''] ?? 'EU',
  };
}
