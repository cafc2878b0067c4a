import type { TFunction } from 'i18next';

import type { FieldKey } from '@/constants/fields';
import { DETAIL_KEYS, type DetailKey, type PreferenceCategory } from '@/constants/records';
import { joinList } from '@/lib/format/text';
import type { FullScreenItem } from '@/lib/full-screen-item';
import type { Detail } from '@/lib/schemas/detail';
import type { Preference } from '@/lib/schemas/preference';

export function selectPreferences(
  preferences: Preference[],
  category: PreferenceCategory,
): Preference[] {
  return preferences.filter((preference) => preference.category === category);
}

/** The detail keys among fieldKeys, in the order of fieldKeys. */
export function selectDetailKeys(fieldKeys: FieldKey[]): DetailKey[] {
  return fieldKeys.flatMap((fieldKey) => DETAIL_KEYS.filter((key) => key === fieldKey));
}

/** In the order of detailKeys. */
export function selectDetails(details: Detail[], detailKeys: DetailKey[]): Detail[] {
  return detailKeys.flatMap((key) => details.filter((detail) => detail.key === key));
}

/** Whoever prepares a drink or a meal sees the allergies with it. */
export function getPreferenceFullScreenItems(
  { category, text }: Preference,
  preferences: Preference[],
  t: TFunction,
): FullScreenItem[] {
  const allergies = selectPreferences(preferences, 'allergy');
  const isConsumed = category === 'drink' || category === 'food';
  if (!isConsumed || allergies.length === 0) return [{ value: text }];

  const allergyItem: FullScreenItem = {
    kind: 'allergy',
    label: t('profileData.preferences.allergicTo'),
    value: joinList(
      allergies.map((allergy) => allergy.text),
      t,
    ),
  };
  return [{ value: text }, allergyItem];
}
