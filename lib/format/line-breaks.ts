const NO_BREAK_SPACE = '\u00A0';

const NON_BREAKING_SPACE_PATTERNS = [
  // After a number other than a year: "69 brands", "231 mm".
  /(?<=\d)(?<!\b(?:19|20)\d\d) /g,
  // Before a year, or a number that ends its phrase: "Mar 2026", "women 8".
  /(?<![·,]) (?=\d{4}\b|[\d./]+(?:$|[,、（]|\s[·(]))/g,
  // After a code or the estimate sign: "UK women", "SPH −2.25".
  /(?<=\b[A-Z]{2,4}|≈) /g,
  // Before a separator, so that no line starts with one.
  / (?=·)/g,
];

/**
 * Keeps each number on one line with its unit or noun. Apply it only when rendering: text that is
 * copied, shared, exported or searched keeps ordinary spaces.
 */
export function insertNoBreakSpaces(text: string): string {
  return NON_BREAKING_SPACE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, NO_BREAK_SPACE),
    text,
  );
}
