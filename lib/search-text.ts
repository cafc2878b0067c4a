/** Characters that NFKD keeps, although users type them as the plain form. */
const PLAIN_FORMS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '−': '-',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const PLAIN_FORM_PATTERN = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Folds case, accents and character width. SQLite's own LIKE and lower() fold ASCII only. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(PLAIN_FORM_PATTERN, (character) => PLAIN_FORMS[character] ?? character);
}

/** The value of a row's searchText column. */
export function buildSearchText(values: (string | null)[]): string {
  return normalizeSearchText(values.filter(Boolean).join('\n'));
}

/** Equal for names that differ only in case, accents, width or spacing. */
export function getNameKey(name: string): string {
  return normalizeSearchText(name).replace(/\s+/g, ' ').trim();
}
