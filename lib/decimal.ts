const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,234" is a grouped integer in English and a decimal in German. */
const AMBIGUOUS_PATTERN = /^[+-]?[1-9],\d{3}$/;

/** Maps full-width characters, typographic minus signs and CJK or Arabic separators to ASCII. */
export function normalizeNumberText(text: string): string {
  return text.normalize('NFKC').replace(/[−–]/g, '-').replace(/[。٫]/g, '.').trim().toLowerCase();
}

/** Accepts a comma or a point as the decimal separator, and no grouping separator. */
export function parseDecimal(text: string): number | null {
  const normalizedText = normalizeNumberText(text);
  if (!DECIMAL_PATTERN.test(normalizedText) || AMBIGUOUS_PATTERN.test(normalizedText)) return null;
  return Number(normalizedText.replace(',', '.'));
}

export function roundDecimal(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
