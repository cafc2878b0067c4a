import type { TFunction } from 'i18next';

import { FIELDS, type FieldCategory, type FieldKey } from '@/constants/fields';
import { FIELD_KEYS, isOpticalKey } from '@/lib/fields';
import { getValueLabel } from '@/lib/format/labels';
import { getLensType } from '@/lib/optical';

export type FieldChoice = { label: string; fieldKeys: FieldKey[] };

/** A size is chosen with all of its systems, and a prescription with all of its numbers. */
export function listFieldChoices(category: FieldCategory, t: TFunction): FieldChoice[] {
  const keysByLabel = new Map<string, FieldKey[]>();
  for (const key of FIELD_KEYS.filter((fieldKey) => FIELDS[fieldKey].category === category)) {
    const label = isOpticalKey(key)
      ? t(`fields.lensTypes.${getLensType(key)}`)
      : getValueLabel(key, t);
    keysByLabel.set(label, [...(keysByLabel.get(label) ?? []), key]);
  }
  return [...keysByLabel].map(([label, fieldKeys]) => ({ label, fieldKeys }));
}
