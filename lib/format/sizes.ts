import type { TFunction } from 'i18next';

import type { SizeSystem, SizingGroup } from '@/constants/sizes';
import type { BrandRecordFields } from '@/lib/schemas/brand-record';
import { isRegionalSystem } from '@/lib/size-scale';

export type Size = {
  system: SizeSystem | null;
  sizeLabel: string;
  sizingGroup: SizingGroup | null;
};

/** "US women" and "US W" respectively. */
type SizeStyle = 'long' | 'short';

export function formatSizeScale(
  { system, sizingGroup }: { system: SizeSystem; sizingGroup: SizingGroup | null },
  t: TFunction,
  style: SizeStyle = 'long',
): string {
  const systemName = t(`sizes.systems.${system}`);
  return sizingGroup
    ? `${systemName} ${t(`sizes.scaleGroups.${style}.${sizingGroup}`)}`
    : systemName;
}

/** "US women 8". A letter or jeans size stands alone, as it does on a label. */
export function formatSize(
  { system, sizeLabel, sizingGroup }: Size,
  t: TFunction,
  style: SizeStyle = 'long',
): string {
  if (!isRegionalSystem(system)) return sizeLabel;
  const labelWithoutSystem = sizeLabel.replace(new RegExp(`^${system}\\s*(?=\\d)`, 'i'), '');
  return `${formatSizeScale({ system, sizingGroup }, t, style)} ${labelWithoutSystem}`;
}

export function formatBrandSize(
  { size, sizeSystem, sizingGroup }: Pick<BrandRecordFields, 'size' | 'sizeSystem' | 'sizingGroup'>,
  t: TFunction,
  style: SizeStyle = 'long',
): string {
  return formatSize({ system: sizeSystem, sizeLabel: size, sizingGroup }, t, style);
}

/** An estimate stays marked as one wherever its text goes. */
export function formatEstimate(estimate: Size, t: TFunction): string {
  return t('estimates.markedSize', { size: formatSize(estimate, t) });
}
