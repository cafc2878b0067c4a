import type { FormatContext } from '@/lib/format/format-context';

/** Joins the parts of a caption that are present. */
export function joinCaption(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function joinList(items: string[], { t }: FormatContext): string {
  return items.join(t('formats.listSeparator'));
}

export function localizeDecimal(
  value: number | string,
  { decimalSeparator }: FormatContext,
): string {
  return String(value).replace('.', decimalSeparator);
}
