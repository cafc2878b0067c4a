import { normalizeNumberText } from '@/lib/decimal';

/** Each captures the integer part, with any grouping separators, and up to two decimals. */
const PRICE_PATTERNS = [
  /^(\d{0,12})(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{2,3}){0,2},\d{3})(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3}){1,3})(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3}){1,3})(?:[.,](\d{0,2}))?$/,
];
/** "1,299" and "1.299" are each a grouped integer in one locale and a decimal in another. */
const AMBIGUOUS_PATTERN = /^\d{1,3}[.,]\d{3}$/;
const CURRENCY_MARK_PATTERN = /^[a-z]{0,2}\p{Sc}\s*|\s*[\p{Sc}元円]$/gu;

/** Returns a decimal string with a point and no grouping, or null when text is not a price. */
export function parsePrice(text: string): string | null {
  const amountText = normalizeNumberText(text).replace(CURRENCY_MARK_PATTERN, '');
  if (!/\d/.test(amountText) || AMBIGUOUS_PATTERN.test(amountText)) return null;

  const match = PRICE_PATTERNS.map((pattern) => pattern.exec(amountText)).find(Boolean);
  if (!match) return null;

  const [, integerText = '', decimals] = match;
  const integer = Number(integerText.replace(/\D/g, ''));
  return decimals ? `${integer}.${decimals.padEnd(2, '0')}` : String(integer);
}
