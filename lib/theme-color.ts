import type { ColorName, Theme, Tone } from '@/constants/theme';
import { hasKey } from '@/lib/object-keys';

/** A semantic colour, or a tone's foreground. */
export type ForegroundColor = ColorName | Tone;

export function getForegroundColor({ colors, tones }: Theme, color: ForegroundColor): string {
  return hasKey(colors, color) ? colors[color] : tones[color].foreground;
}
