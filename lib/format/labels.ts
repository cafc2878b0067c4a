import type { TFunction } from 'i18next';

import { SIZE_FIELDS, type FieldKey, type SizeKey } from '@/constants/fields';
import { isSizeKey } from '@/lib/fields';
import type { Profile } from '@/lib/schemas/profile';

/** A size field's label names its system: "Shoe size (EU)". */
export function getFieldLabel(key: FieldKey, t: TFunction): string {
  if (!isSizeKey(key)) return t(`fields.labels.${key}`);
  const { sizeCategory, system } = SIZE_FIELDS[key];
  return t('sizes.fieldLabel', {
    category: t(`sizes.categories.${sizeCategory}`),
    system: t(`sizes.systems.${system}`),
  });
}

/** The label beside a formatted value, which for a size already names its system: "Shoe size". */
export function getValueLabel(key: FieldKey, t: TFunction): string {
  return isSizeKey(key)
    ? t(`sizes.categories.${SIZE_FIELDS[key].sizeCategory}`)
    : getFieldLabel(key, t);
}

export function getSystemLabel(sizeKey: SizeKey, t: TFunction): string {
  return t(`sizes.systems.${SIZE_FIELDS[sizeKey].system}`);
}

export function getProfileName(
  { displayName }: Pick<Profile, 'displayName'>,
  t: TFunction,
): string {
  return displayName ?? t('common.profileKinds.self');
}
