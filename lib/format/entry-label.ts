import { getExpiry } from '@/lib/document-expiry';
import type { EntryAccessory, EntrySummary } from '@/lib/entry-summary';
import { formatExpiry } from '@/lib/format/documents';
import type { FormatContext } from '@/lib/format/format-context';
import { joinList } from '@/lib/format/text';

/** The accessible name of a row: everything that it displays. */
export function formatEntryLabel(
  { title, accessory, caption, notes = [] }: EntrySummary,
  format: FormatContext,
): string {
  const name = accessory?.kind === 'add' ? format.t('common.addNamed', { name: title }) : title;
  const parts = [
    name,
    accessory ? formatAccessory(accessory, format) : '',
    caption ?? '',
    ...notes,
  ];
  return joinList(parts.filter(Boolean), format.t);
}

function formatAccessory(accessory: EntryAccessory, { t, today }: FormatContext): string {
  switch (accessory.kind) {
    case 'value':
      return accessory.unit === null ? accessory.value : `${accessory.value} ${accessory.unit}`;
    case 'mask':
      return t('common.hidden');
    case 'rating':
      return t('styling.rating', { satisfaction: accessory.satisfaction });
    case 'expiry':
      return formatExpiry(getExpiry(accessory.document, today), t);
    case 'add':
      return '';
  }
}
