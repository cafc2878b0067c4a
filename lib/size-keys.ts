import { SIZE_FIELDS, type SizeKey } from '@/constants/fields';
import type { RegionalSizeSystem, SizeCategory, SizeSystem, SizingGroup } from '@/constants/sizes';
import { getSizeKeys } from '@/lib/fields';
import type { CurrentMeasurements } from '@/lib/schemas/measurement';
import { listSizeLabels } from '@/lib/size-conversion';

export function getEmptySizeKeys(
  measurements: CurrentMeasurements,
  category: SizeCategory,
): SizeKey[] {
  return getSizeKeys(category).filter((key) => !measurements[key]);
}

/**
 * The field that "Add" starts on: letters for clothes, which is what most labels show, and the
 * preferred system otherwise. Taiwan labels shoes in centimetres, as Japan does.
 */
export function selectDefaultSizeKey(
  sizeKeys: SizeKey[],
  preferredSystem: RegionalSizeSystem,
): SizeKey | undefined {
  const systems: SizeSystem[] = ['letter', preferredSystem, preferredSystem === 'TW' ? 'JP' : 'EU'];
  const rankedKeys = systems.flatMap((system) =>
    sizeKeys.filter((key) => SIZE_FIELDS[key].system === system),
  );
  return rankedKeys[0] ?? sizeKeys[0];
}

const LETTER_SIZES = ['XS', 'S', 'M', 'L', 'XL', 'XXL'];

/** Labels to offer while a size is typed. Letters need no chart, so they need no sizing group. */
export function listCommonSizeLabels(sizeKey: SizeKey, sizingGroup: SizingGroup | null): string[] {
  const { sizeCategory, system } = SIZE_FIELDS[sizeKey];
  return system === 'letter' ? LETTER_SIZES : listSizeLabels(sizeCategory, system, sizingGroup);
}

/** The neighbours of a complete label, which are the likely next size, or else its completions. */
export function suggestSizeLabels(labels: string[], text: string): string[] {
  const prefix = text.trim().toUpperCase();
  const index = labels.findIndex((label) => [prefix, `${prefix}C`, `${prefix}Y`].includes(label));
  if (index === -1) return labels.filter((label) => label.startsWith(prefix));
  return labels.slice(Math.max(index - 2, 0), index + 4).filter((label) => label !== prefix);
}
