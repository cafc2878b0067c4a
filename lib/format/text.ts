import type { TFunction } from 'i18next';

import type { FormatContext } from '@/lib/format/format-context';

/** Shown where a table or the widget has no value. */
export const EMPTY_VALUE = '—';

const MAX_TRUNCATED_LENGTH = 60;

/** Joins the parts of a caption that are present. */
export function joinCaption(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function joinList(items: string[], t: TFunction): string {
  return items.join(t('formats.listSeparator'));
}

/** "a, b and c". Hermes has no Intl.ListFormat. */
export function joinSentenceList(items: string[], format: FormatContext): string {
  if (items.length < 2) return joinList(items, format.t);
  return format.t('formats.listEnd', {
    items: joinList(items.slice(0, -1), format.t),
    last: items.at(-1),
  });
}

export function localizeDecimal(
  value: number | string,
  { decimalSeparator }: FormatContext,
): string {
  return String(value).replace('.', decimalSeparator);
}

export function formatLabelledValue(label: string, value: string | number, t: TFunction): string {
  return t('formats.labelledValue', { label, value });
}

export function addBullet(text: string): string {
  return `• ${text}`;
}

/** Names an entry in a question, where a text of 4,000 characters would not fit. */
export function truncateText(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_TRUNCATED_LENGTH) return text;
  return `${characters.slice(0, MAX_TRUNCATED_LENGTH).join('').trimEnd()}…`;
}
