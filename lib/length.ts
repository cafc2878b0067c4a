import type { LengthUnit } from '@/constants/sizes';
import { normalizeNumberText, parseDecimal, roundDecimal } from '@/lib/decimal';

export type Length = { value: number; unit: LengthUnit };

export const INCHES_PER_FOOT = 12;

const MILLIMETRES_PER_UNIT: Record<LengthUnit, number> = { mm: 1, cm: 10, in: 25.4 };

const UNIT_SUFFIXES: { pattern: RegExp; unit: LengthUnit; factor: number }[] = [
  { pattern: /(mm|millimet(er|re)s?|毫米|公釐)$/, unit: 'mm', factor: 1 },
  { pattern: /(cms?|centimet(er|re)s?|公分|厘米)$/, unit: 'cm', factor: 1 },
  { pattern: /("|in\.?|inch(es)?|英?吋|英寸)$/, unit: 'in', factor: 1 },
  { pattern: /(m|met(er|re)s?|公尺)$/, unit: 'cm', factor: 100 },
];

const FEET_PATTERN = /^(\d)\s*(?:'|ft\.?|feet|foot|呎)\s*(.*?)\s*(?:"|in\.?|inch(?:es)?|吋)?$/;
const FRACTION_PATTERN = /^(?:(\d+)[\s-]+)?(\d{1,2})\/(\d{1,2})$/;

/** Returns null when text is not a positive length. A unit typed in text overrides defaultUnit. */
export function parseLength(text: string, defaultUnit: LengthUnit): Length | null {
  const normalizedText = normalizeLengthText(text);
  const length = FEET_PATTERN.test(normalizedText)
    ? parseFeetAndInches(normalizedText)
    : parseSingleUnit(normalizedText, defaultUnit);
  return length && length.value > 0 ? length : null;
}

export function convertLength({ value, unit }: Length, targetUnit: LengthUnit): number {
  // Rounding removes binary floating-point error, so 24.3 cm is exactly 243 mm.
  return roundDecimal((value * MILLIMETRES_PER_UNIT[unit]) / MILLIMETRES_PER_UNIT[targetUnit], 6);
}

function normalizeLengthText(text: string): string {
  // NFKC expands ½ to 1⁄2, which would join the digits before it without this space.
  return normalizeNumberText(text.replace(/[¼-¾⅐-⅞]/g, ' $&'))
    .replace(/⁄/g, '/')
    .replace(/[‘’′]/g, "'")
    .replace(/[“”]|''/g, '"');
}

function parseFeetAndInches(text: string): Length | null {
  const [, feet, inchText] = FEET_PATTERN.exec(text) ?? [];
  const inches = inchText ? parseMixedNumber(inchText) : 0;
  if (inches === null || inches < 0 || inches >= INCHES_PER_FOOT) return null;
  return { value: Number(feet) * INCHES_PER_FOOT + inches, unit: 'in' };
}

function parseSingleUnit(text: string, defaultUnit: LengthUnit): Length | null {
  const suffix = UNIT_SUFFIXES.find(({ pattern }) => pattern.test(text));
  const value = parseMixedNumber(suffix ? text.replace(suffix.pattern, '').trim() : text);
  if (value === null) return null;
  return {
    value: roundDecimal(value * (suffix?.factor ?? 1), 6),
    unit: suffix?.unit ?? defaultUnit,
  };
}

function parseMixedNumber(text: string): number | null {
  const match = FRACTION_PATTERN.exec(text);
  if (!match) return parseDecimal(text);

  const [, whole = '0', numerator, denominator] = match;
  const fraction = Number(numerator) / Number(denominator);
  // "28/30" is a jeans size, and no tape measure is divided in thirtieths.
  const isTapeFraction = [2, 3, 4, 8, 16].includes(Number(denominator)) && fraction < 1;
  return isTapeFraction ? Number(whole) + fraction : null;
}
