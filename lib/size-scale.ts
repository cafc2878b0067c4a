import { SIZE_FIELDS, type SizeScale } from '@/constants/fields';
import type { ItemType } from '@/constants/records';
import { SIZE_SYSTEMS, type SizeSystem, type SizingGroup } from '@/constants/sizes';
import { findSizeKey } from '@/lib/fields';

export function getItemSizeScale(itemType: ItemType, system: SizeSystem | null): SizeScale {
  if (system === null || itemType === 'glasses' || itemType === 'other') return 'shared';
  const sizeKey = findSizeKey(itemType, system);
  return sizeKey ? SIZE_FIELDS[sizeKey].scale : 'shared';
}

/** The group to store with a size: null wherever it does not change the label's meaning. */
export function getStoredSizingGroup(
  scale: SizeScale,
  sizingGroup: SizingGroup | null,
): SizingGroup | null {
  if (scale === 'byGroup') return sizingGroup;
  return scale === 'byAge' && sizingGroup === 'child' ? sizingGroup : null;
}

export function isRegionalSystem(
  system: SizeSystem | null,
): system is Exclude<SizeSystem, 'letter' | 'jeans'> {
  return system !== null && system !== 'letter' && system !== 'jeans';
}

/** The systems that labels of itemType use. selectedSystem stays, so that it can be cleared. */
export function listItemSizeSystems(
  itemType: ItemType | undefined,
  selectedSystem: SizeSystem | null,
): SizeSystem[] {
  if (itemType === undefined || itemType === 'glasses' || itemType === 'other')
    return [...SIZE_SYSTEMS];
  return SIZE_SYSTEMS.filter(
    (system) => system === selectedSystem || findSizeKey(itemType, system),
  );
}
