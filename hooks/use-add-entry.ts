import { useAction } from '@/hooks/use-action';
import { useNewBrandRecord, useNewStyleRecord } from '@/hooks/use-new-record';
import { useOpenEntry } from '@/hooks/use-open-entry';
import { useFetchProfileValues } from '@/hooks/use-profile-entries';
import { getFieldTarget, listProfileFieldChoices } from '@/lib/field-targets';
import { getFieldAppearance } from '@/lib/format/entry-summaries';
import { getKeys } from '@/lib/object-keys';
import type { Profile } from '@/lib/schemas/profile';
import {
  filterFieldChoices,
  NEW_ENTRY_APPEARANCES,
  type FieldEntryKind,
  type NewEntryKind,
} from '@/lib/timeline/new-entries';
import { useFormat } from '@/providers/format-provider';
import { useSheets } from '@/providers/sheet-provider';

/** Opens the editor for a new record. Without a kind, it asks for one first. */
export function useAddEntry(profile: Profile): (kind?: NewEntryKind) => void {
  const format = useFormat();
  const { t } = format;
  const fetchValues = useFetchProfileValues(profile.id);
  const { chooseOption } = useSheets();
  const openNewBrandRecord = useNewBrandRecord(profile.id);
  const openNewStyleRecord = useNewStyleRecord(profile.id);
  const openEntry = useOpenEntry(profile.id);

  function chooseKind(): Promise<NewEntryKind | null> {
    return chooseOption({
      title: t('timeline.add.title'),
      options: getKeys(NEW_ENTRY_APPEARANCES).map((kind) => ({
        value: kind,
        label: t(`timeline.add.kinds.${kind}.label`),
        caption: t(`timeline.add.kinds.${kind}.caption`),
        appearance: NEW_ENTRY_APPEARANCES[kind],
      })),
    });
  }

  async function addFieldValue(kind: FieldEntryKind): Promise<void> {
    const values = await fetchValues();
    const choices = listProfileFieldChoices(profile.kind, values, format);
    const fieldKey = await chooseOption({
      title: t(`timeline.add.questions.${kind}`),
      options: filterFieldChoices(choices, kind).map(({ defaultKey, label }) => ({
        value: defaultKey,
        label,
        appearance: getFieldAppearance(defaultKey),
      })),
    });
    if (fieldKey !== null) openEntry(getFieldTarget(fieldKey, values));
  }

  return useAction(async (presetKind?: NewEntryKind) => {
    const kind = presetKind ?? (await chooseKind());
    switch (kind) {
      case null:
        return;
      case 'brandRecord':
        return openNewBrandRecord();
      case 'styleRecord':
        return openNewStyleRecord();
      case 'document':
        return openEntry({ kind });
      default:
        return addFieldValue(kind);
    }
  }, t('errors.loadFailed'));
}
