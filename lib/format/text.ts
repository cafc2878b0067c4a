import type { FormatContext } from '@/lib/format/format-context';

/** Joins the parts of a caption that are present. */
export function joinCaption(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function joinList(items: string[], { t }: FormatContext): string {
  return items.join(t('formats.listSeparator'));
}

/** "a, b and c". Hermes has no Intl.ListFormat. */
export function joinSentenceList(items: string[], format: FormatContext): string {
  if (items.length < 2) return joinList(items, format);
  return format.t('formats.listEnd', {
    items: joinList(items.slice(0, -1), format),
    last: items.at(-1),
  });
}

export function localizeDecimal(
  value: number | string,
  { decimalSeparator }: FormatContext,
): string {
  return String(value).replace('.', decimalSeparator);
}
