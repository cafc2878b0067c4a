import {
  FIELD_CATEGORY_APPEARANCES,
  RECORD_TYPE_APPEARANCES,
  type Appearance,
} from '@/constants/appearance';
import { FIELDS } from '@/constants/fields';
import type { ProfileFieldChoice } from '@/lib/field-targets';
import { isMeasurementKey, isSizeKey } from '@/lib/fields';
import { MEASUREMENT_APPEARANCE } from '@/lib/format/entry-summaries';

/** What the timeline can add, in display order. */
export const NEW_ENTRY_APPEARANCES = {
  brandRecord: RECORD_TYPE_APPEARANCES.tops,
  styleRecord: RECORD_TYPE_APPEARANCES.haircut,
  measurement: MEASUREMENT_APPEARANCE,
  document: FIELD_CATEGORY_APPEARANCES.documents,
  preference: FIELD_CATEGORY_APPEARANCES.drinks,
  detail: FIELD_CATEGORY_APPEARANCES.basics,
} satisfies Record<string, Appearance>;
export type NewEntryKind = keyof typeof NEW_ENTRY_APPEARANCES;

/** The kinds whose editor needs a field to be chosen first. */
export type FieldEntryKind = 'measurement' | 'preference' | 'detail';

/** Sizes come first, because they are added most often and the list is long. */
export function filterFieldChoices(
  choices: ProfileFieldChoice[],
  kind: FieldEntryKind,
): ProfileFieldChoice[] {
  const matchingChoices = choices.filter(({ defaultKey }) =>
    kind === 'measurement' ? isMeasurementKey(defaultKey) : FIELDS[defaultKey].valueType === kind,
  );
  return [
    ...matchingChoices.filter(({ defaultKey }) => isSizeKey(defaultKey)),
    ...matchingChoices.filter(({ defaultKey }) => !isSizeKey(defaultKey)),
  ];
}
