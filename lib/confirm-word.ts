/** Ignores case and surrounding spaces, which keyboards change and add by themselves. */
export function matchesConfirmWord(text: string, confirmWord: string): boolean {
  return text.normalize('NFKC').trim().toLowerCase() === confirmWord.toLowerCase();
}
