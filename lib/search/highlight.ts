import { normalizeSearchText } from '@/lib/search-text';

/** A match that starts later than this could fall outside the two lines of a row. */
const MAX_VISIBLE_OFFSET = 36;
const CONTEXT_LENGTH = 16;
const MAX_EXCERPT_LENGTH = 160;
const ELLIPSIS = '…';

export type TextSegment = { text: string; isMatch: boolean };

/** Splits text where a match of any term starts or ends. terms are normalized. */
export function splitByMatches(text: string, terms: string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  for (const character of markCharacters(text, terms)) {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === character.isMatch) lastSegment.text += character.text;
    else segments.push(character);
  }
  return segments;
}

/** text as one bounded line, cut so that its first match is near the start. */
export function getExcerpt(text: string, terms: string[]): string {
  const line = text.replace(/\s+/g, ' ');
  if (line.length <= MAX_VISIBLE_OFFSET) return line;

  const characters = [...line];
  const matchIndex = markCharacters(line, terms).findIndex(({ isMatch }) => isMatch);
  const start = matchIndex > MAX_VISIBLE_OFFSET ? findExcerptStart(characters, matchIndex) : 0;
  const end = start + MAX_EXCERPT_LENGTH;
  return [
    start > 0 ? ELLIPSIS : '',
    ...characters.slice(start, end),
    end < characters.length ? ELLIPSIS : '',
  ].join('');
}

/** The first word boundary within the context, if the script has word boundaries. */
function findExcerptStart(characters: string[], matchIndex: number): number {
  const contextStart = matchIndex - CONTEXT_LENGTH;
  return contextStart + characters.slice(contextStart, matchIndex).indexOf(' ') + 1;
}

/** One segment for each code point. Normalizing changes lengths, so offsets are mapped back. */
function markCharacters(text: string, terms: string[]): TextSegment[] {
  const characters = [...text];
  const normalizedCharacters = characters.map(normalizeCharacter);
  const matchedOffsets = findMatchedOffsets(normalizedCharacters.join(''), terms);

  let offset = 0;
  return characters.map((character, index) => {
    const length = normalizedCharacters[index]?.length ?? 0;
    // A combining accent normalizes to nothing, and stays with the letter before it.
    const start = length === 0 ? offset - 1 : offset;
    offset += length;
    return { text: character, isMatch: matchedOffsets.slice(start, offset).includes(true) };
  });
}

function findMatchedOffsets(normalizedText: string, terms: string[]): boolean[] {
  const matchedOffsets = new Array<boolean>(normalizedText.length).fill(false);
  for (const term of terms) {
    let start = normalizedText.indexOf(term);
    while (start >= 0) {
      matchedOffsets.fill(true, start, start + term.length);
      start = normalizedText.indexOf(term, start + term.length);
    }
  }
  return matchedOffsets;
}

/** A note has thousands of characters, and ASCII needs no Unicode normalization. */
function normalizeCharacter(character: string): string {
  return character <= '~' ? character.toLowerCase() : normalizeSearchText(character);
}
