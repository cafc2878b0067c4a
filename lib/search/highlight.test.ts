import fc from 'fast-check';

import { getExcerpt, splitByMatches } from '@/lib/search/highlight';
import { parseSearchTerms } from '@/lib/search/query';

function markMatches(text: string, query: string) {
  return splitByMatches(text, parseSearchTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('splitByMatches', () => {
  test.each([
    ['Décathlon', 'deca', '[Déca]thlon'],
    ['De\u0301cathlon', 'de', '[De\u0301]cathlon'],
    ['De\u0301cathlon', 'cat', 'De\u0301[cat]hlon'],
    ['ＵＮＩＱＬＯ', 'niq', 'Ｕ[ＮＩＱ]ＬＯ'],
    ['Uniqlo', 'ＵＮＩ', '[Uni]qlo'],
    ['羊毛外套', '外套', '羊毛[外套]'],
    ['ｶﾞｳﾝ', 'ガ', '[ｶﾞ]ｳﾝ'],
    ['👟 32½ waist', 'waist', '👟 32½ [waist]'],
    ['Größe 40', 'grosse', '[Größe] 40'],
    ['Nørrøna', 'norrona', '[Nørrøna]'],
    ['ΟΔΟΣ', 'οδος', '[ΟΔΟΣ]'],
    ['Nike Pegasus 40', '40 nike', '[Nike] Pegasus [40]'],
    ['Banana', 'ban ana', '[Bana]na'],
    ['tea, then tea', 'tea', '[tea], then [tea]'],
    ['100% (wool)', '% (w', '100[%] [(w]ool)'],
    ['Nike', 'adidas', 'Nike'],
  ])('%s with "%s" gives %s', (text, query, expected) => {
    expect(markMatches(text, query)).toBe(expected);
  });

  test('the segments always join to the original text', () => {
    const anyText = fc.string({ unit: 'binary' });
    const property = fc.property(anyText, anyText, (prefix, query) => {
      const segments = splitByMatches(prefix + query, parseSearchTerms(query));

      expect(segments.map(({ text }) => text).join('')).toBe(prefix + query);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('getExcerpt', () => {
  test.each([
    ['keeps a short text', 'Made of linen', 'linen', 'Made of linen'],
    ['joins lines', 'Made of\n\nlinen', 'linen', 'Made of linen'],
    [
      'starts at a word shortly before a late match',
      'Bought in the January sale, and it is softer than the linen one',
      'linen',
      '…than the linen one',
    ],
    ['cuts text without spaces', `${'毛'.repeat(50)}外套`, '外套', `…${'毛'.repeat(16)}外套`],
    ['never splits an emoji', '👟'.repeat(200), 'nike', `${'👟'.repeat(160)}…`],
  ])('%s', (_name, text, term, expected) => {
    expect(getExcerpt(text, [term])).toBe(expected);
  });
});
