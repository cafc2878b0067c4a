export const MASK = '••••';

const VISIBLE_CHARACTER_COUNT = 4;
const MIN_LENGTH_FOR_VISIBLE_CHARACTERS = 8;

/** Bullets and the last four characters; bullets alone for a value under eight characters. */
export function maskText(text: string): string {
  const characters = [...text];
  if (characters.length < MIN_LENGTH_FOR_VISIBLE_CHARACTERS) return MASK;
  return `${MASK} ${characters.slice(-VISIBLE_CHARACTER_COUNT).join('').replace(/\s/g, ' ')}`;
}
