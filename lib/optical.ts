import { OPTICAL_FIELDS, type OpticalField, type OpticalKey } from '@/constants/fields';
import type { LensType } from '@/constants/records';
import { normalizeNumberText, parseDecimal, roundDecimal } from '@/lib/decimal';

const ZERO_POWER_PATTERN = /^(plano|plan|pl|ds|sph|平光)$/;
const UNIT_SUFFIX_PATTERN = /\s*(ds|dc|d|dpt|mm|°|度)$/;

export function parseOpticalValue(text: string, field: OpticalField): number | null {
  const normalizedText = normalizeNumberText(text);
  if (field.unit === 'dioptre' && ZERO_POWER_PATTERN.test(normalizedText)) return 0;

  const value = parseDecimal(
    normalizedText.replace(UNIT_SUFFIX_PATTERN, '').replace(/^([+-])\s+/, '$1'),
  );
  // "-0.00" parses to negative zero, which would be displayed with a sign.
  return value === 0 ? 0 : value;
}

export function isOpticalValueValid(value: number, field: OpticalField): boolean {
  const isOnStep = Number.isInteger(roundDecimal(value / field.step, 6));
  return isOnStep && value >= field.min && value <= field.max;
}

/** A lens power as opticians write it: always signed, with two decimals. */
export function formatLensPower(power: number): string {
  const digits = Math.abs(power).toFixed(2);
  if (power === 0) return digits;
  return `${power < 0 ? '−' : '+'}${digits}`;
}

export const POWER_SIGNS = ['−', '+'] as const;
export type PowerSign = (typeof POWER_SIGNS)[number];

const SIGN_PATTERN = /^\s*[-−–－+＋]\s*/;

export function isSignedField({ min }: OpticalField): boolean {
  return min < 0;
}

export function getPowerSign(text: string): PowerSign | null {
  if (!SIGN_PATTERN.test(text)) return null;
  return normalizeNumberText(text).startsWith('-') ? '−' : '+';
}

export function removePowerSign(text: string): string {
  return text.replace(SIGN_PATTERN, '').trim();
}

export function getLensType(key: OpticalKey): LensType {
  return OPTICAL_FIELDS[key].lensType;
}
