import { MAX_SUGGESTION_COUNT } from '@/constants/limits';
import { getNameKey } from '@/lib/search-text';

/**
 * The names that contain text, those that start with it first. Of names that differ only in
 * case, accents, width or spacing, the first in names is kept.
 */
export function suggestNames(names: string[], text: string): string[] {
  const textKey = getNameKey(text);
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    const key = getNameKey(name);
    if (key.includes(textKey) && !namesByKey.has(key)) namesByKey.set(key, name);
  }

  const matches = [...namesByKey].filter(([, name]) => name !== text);
  return [
    ...matches.filter(([key]) => key.startsWith(textKey)),
    ...matches.filter(([key]) => !key.startsWith(textKey)),
  ]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([, name]) => name);
}
