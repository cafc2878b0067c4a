import { useAction } from '@/hooks/use-action';
import { useOpenEntry } from '@/hooks/use-open-entry';
import { usePremiumGate } from '@/hooks/use-premium-gate';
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
import { useServices } from '@/providers/services-provider';
import { useSheets } from '@/providers/sheet-provider';
import { getProfileValues } from '@/services/profile-values';

/** Opens the editor for a new record. Without a kind, it asks for one first. */
export function useAddEntry(profile: Profile): (kind?: NewEntryKind) => void {
  const format = useFormat();
  const { t } = format;
  const { db } = useServices();
  const { chooseOption } = useSheets();
  const requirePremium = usePremiumGate();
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
    const values = await getProfileValues(db, profile.id);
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
    if (kind === 'brandRecord' || kind === 'styleRecord') {
      if (requirePremium(`${kind}s`)) openEntry({ kind });
    } else if (kind === 'document') {
      openEntry({ kind });
    } else if (kind !== null) {
      await addFieldValue(kind);
    }
  }, t('errors.loadFailed'));
}
