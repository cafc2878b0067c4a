import type { TFunction } from 'i18next';

import { formatSizeScale, type Size } from '@/lib/format/sizes';

/** One line of a full-screen card. */
export type CounterItem = { label?: string; value: string; kind?: 'estimate' | 'allergy' };

const MIN_FONT_SIZE = 28;
const MAX_FONT_SIZE = 120;
/** The width of an average extra-bold Latin character and of a CJK one, in ems. */
const NARROW_WIDTH = 0.66;
const WIDE_WIDTH = 1;

/** The scale is the item's label, which leaves the whole width to the size itself. */
export function createSizeItem(
  { system, sizeLabel, sizingGroup }: Size,
  t: TFunction,
): CounterItem {
  const hasScale = system !== null && system !== 'letter' && system !== 'jeans';
  return hasScale
    ? { label: formatSizeScale({ system, sizingGroup }, t), value: sizeLabel }
    : { value: sizeLabel };
}

/** The largest size at which no word breaks and all the text fits in a square of side width. */
export function getCounterFontSize(values: string[], width: number): number {
  const words = values.flatMap((value) => value.split(/\s+|(?=[\u3000-\u9fff])/));
  const longestWord = Math.max(...words.map(measureText));
  const totalWidth = values.reduce((sum, value) => sum + measureText(value) + 2, 0);
  const size = Math.min(
    width / longestWord,
    (width * 0.72) / Math.sqrt(totalWidth),
    width / values.length / 2.2,
  );
  return Math.round(Math.min(Math.max(size, MIN_FONT_SIZE), MAX_FONT_SIZE));
}

function measureText(text: string): number {
  return [...text].reduce(
    (sum, character) => sum + (character >= '\u3000' ? WIDE_WIDTH : NARROW_WIDTH),
    0,
  );
}
