import type { TFunction } from 'i18next';

import { addBullet, formatLabelledValue } from '@/lib/format/text';
import type { LabelledText, ShareContent } from '@/lib/share/content';

/** Plain text for any messaging app: blocks with a blank line between them. */
export function formatShareText(content: ShareContent, t: TFunction): string {
  const { title, subtitle, tables, tiles, paragraphs, estimates, brandSizes } = content;
  const formatEntry = ({ label, text }: LabelledText): string =>
    formatLabelledValue(label, text, t);

  return [
    [title, subtitle],
    ...tables.map(({ label, text }) => [t('share.content.listHeading', { label }), text]),
    tiles.map(formatEntry),
    estimates.map(formatEntry),
    formatList(t('share.content.brandSizes'), brandSizes.map(formatEntry), t),
    ...paragraphs.map(({ label, texts }) => formatValues(label, texts, t)),
  ]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

function formatValues(label: string, values: string[], t: TFunction): string[] {
  return values.length > 1
    ? formatList(label, values, t)
    : values.map((value) => formatLabelledValue(label, value, t));
}

function formatList(label: string, values: string[], t: TFunction): string[] {
  if (values.length === 0) return [];
  return [t('share.content.listHeading', { label }), ...values.map(addBullet)];
}
