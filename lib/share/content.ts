import type { Tone } from '@/constants/theme';
import { formatDate } from '@/lib/format/dates';
import type { FormatContext } from '@/lib/format/format-context';
import { joinCaption } from '@/lib/format/text';
import {
  isItemSensitive,
  type ItemLayout,
  type ShareItem,
  type TableLayout,
  type TileLayout,
} from '@/lib/share/share-item';
import { getTemplateTitle, type ShareTemplate } from '@/lib/share/templates';

export type LabelledText = { id: string; label: string; text: string };
export type Paragraph = { label: string; texts: string[]; tone?: Tone };

/** Exactly what is shared. The text and the image card are both rendered from it alone. */
export type ShareContent = {
  title: string;
  subtitle: string;
  photoName: string | null;
  tables: (LabelledText & TableLayout)[];
  tiles: (LabelledText & TileLayout)[];
  paragraphs: Paragraph[];
  estimates: LabelledText[];
  brandSizes: LabelledText[];
  /** The number of selected items, not counting the title. */
  fieldCount: number;
  isSensitive: boolean;
  imageFileName: string;
};

export function buildShareContent(
  template: ShareTemplate,
  selectedItems: ShareItem[],
  format: FormatContext,
): ShareContent {
  const { t, today } = format;
  const entries = selectedItems.map(({ id, label, text, layout }) => ({
    id,
    label,
    text,
    ...layout,
  }));
  const listEntries = (kind: ItemLayout['kind']): LabelledText[] =>
    entries.filter((entry) => entry.kind === kind);
  const names = new Set(listEntries('name').map(({ text }) => text));
  const defaultTitle = template.builtIn
    ? getTemplateTitle(template, t)
    : t('share.content.defaultTitle');

  return {
    title: listEntries('title')[0]?.text ?? defaultTitle,
    subtitle: joinCaption([...names, formatDate(today, format, 'longMonth')]),
    photoName: entries.find((entry) => entry.kind === 'photo')?.photoName ?? null,
    tables: entries.filter((entry) => entry.kind === 'table'),
    tiles: entries.filter((entry) => entry.kind === 'tile'),
    paragraphs: mergeParagraphs(entries.filter((entry) => entry.kind === 'paragraph')),
    estimates: listEntries('estimate'),
    brandSizes: listEntries('brand'),
    fieldCount: entries.length - listEntries('title').length,
    isSensitive: selectedItems.some(isItemSensitive),
    imageFileName: `fitfolio-card-${today}.png`,
  };
}

/** Entries with the same label, such as several allergies, become one paragraph. */
function mergeParagraphs(entries: (LabelledText & { tone?: Tone })[]): Paragraph[] {
  const paragraphsByLabel = new Map<string, Paragraph>();
  for (const { label, text, tone } of entries) {
    const paragraph = paragraphsByLabel.get(label) ?? { label, texts: [], tone };
    paragraphsByLabel.set(label, { ...paragraph, texts: [...paragraph.texts, text] });
  }
  return [...paragraphsByLabel.values()];
}
