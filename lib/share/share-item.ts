import type { FieldKey } from '@/constants/fields';
import type { Tone } from '@/constants/theme';

/** A longer value is set as a paragraph, because a tile's type is large. */
const MAX_TILE_VALUE_LENGTH = 18;

export type TileLayout = { kind: 'tile'; caption: string; value: string };

/** A null cell has no value. */
export type TableLayout = {
  kind: 'table';
  caption: string;
  columns: string[];
  rows: { label: string; cells: (string | null)[] }[];
};

/** Where an item goes in the shared content, and how the image card draws it. */
export type ItemLayout =
  | TileLayout
  | TableLayout
  | { kind: 'paragraph'; tone?: Tone }
  | { kind: 'photo'; photoName: string }
  | { kind: 'title' | 'name' | 'estimate' | 'brand' };

/** One row of the checklist: the smallest thing that can be selected for sharing. */
export type ShareItem = {
  id: string;
  label: string;
  /** A hint for the checklist. It is not shared. */
  caption?: string;
  /** The full value, sensitive or not. */
  text: string;
  /** Set for a sensitive item only: what the checklist shows in place of text. */
  maskedText?: string;
  /** The item starts unselected although it is not sensitive. */
  isOptional?: boolean;
  layout: ItemLayout;
};

/** An item that belongs to each template that has one of its fieldKeys. */
export type FieldItem = ShareItem & { fieldKeys: FieldKey[] };

/** The user's changes to the default selection, by item id. */
export type SelectionChanges = Record<string, boolean>;

export function isItemSensitive({ maskedText }: ShareItem): boolean {
  return maskedText !== undefined;
}

export function isItemSelected(item: ShareItem, changes: SelectionChanges): boolean {
  return changes[item.id] ?? !(isItemSensitive(item) || item.isOptional);
}

export function chooseValueLayout(caption: string, value: string): ItemLayout {
  return value.length > MAX_TILE_VALUE_LENGTH
    ? { kind: 'paragraph' }
    : { kind: 'tile', caption, value };
}
