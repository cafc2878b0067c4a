import type { TFunction } from 'i18next';

import { formatSizeScale, type Size } from '@/lib/format/sizes';
import { isRegionalSystem } from '@/lib/size-scale';

/** One line of a full-screen card. */
export type FullScreenItem = { label?: string; value: string; kind?: 'estimate' | 'allergy' };

const MIN_FONT_SIZE = 28;
const MAX_FONT_SIZE = 120;
/** The width of an average extra-bold Latin character and of a CJK one, in ems. */
const NARROW_WIDTH = 0.66;
const WIDE_WIDTH = 1;
/** The allowance for the unfilled end of an item's last line, in ems. */
const ITEM_PADDING_WIDTH = 2;
/** The height of a one-line item with its label and gap, in ems. */
const ITEM_HEIGHT = 2.2;
/** The fraction of the square's side that is left for glyphs after line spacing and wrapping. */
const TEXT_SIDE_RATIO = 0.72;

/** The scale is the item's label, which leaves the whole width to the size itself. */
export function createSizeItem(
  { system, sizeLabel, sizingGroup }: Size,
  t: TFunction,
): FullScreenItem {
  return isRegionalSystem(system)
    ? { label: formatSizeScale({ system, sizingGroup }, t), value: sizeLabel }
    : { value: sizeLabel };
}

/** The largest size at which no word breaks and all the text fits in a square of side width. */
export function getFullScreenFontSize(values: string[], width: number): number {
  const words = values.flatMap((value) => value.split(/\s+|(?=[\u3000-\u9fff])/));
  const longestWord = Math.max(...words.map(measureText));
  const totalWidth = values.reduce(
    (sum, value) => sum + measureText(value) + ITEM_PADDING_WIDTH,
    0,
  );
  const size = Math.min(
    width / longestWord,
    (width * TEXT_SIDE_RATIO) / Math.sqrt(totalWidth),
    width / values.length / ITEM_HEIGHT,
  );
  return Math.round(Math.min(Math.max(size, MIN_FONT_SIZE), MAX_FONT_SIZE));
}

function measureText(text: string): number {
  return [...text].reduce(
    (sum, character) => sum + (character >= '\u3000' ? WIDE_WIDTH : NARROW_WIDTH),
    0,
  );
}
