import { insertNoBreakSpaces } from '@/lib/format/line-breaks';

// An underscore stands for a no-break space.
test.each([
  ['Foot length 231 mm · 69 brands', 'Foot length 231_mm_· 69_brands'],
  ['US women 8 · 3 brands', 'US_women_8_· 3_brands'],
  ['Measured 3 Nov 2026', 'Measured 3_Nov_2026'],
  ['Renews 10 Feb 2027 unless cancelled', 'Renews 10_Feb_2027 unless cancelled'],
  ['Pegasus · 1460', 'Pegasus_· 1460'],
  ['≈ EU 38.5, UK women 12, CN 170/92Y', '≈_EU_38.5, UK_women_12, CN_170/92Y'],
  ['腳長 231 公釐 · 69 個品牌', '腳長 231_公釐_· 69_個品牌'],
  ['UK 女款 12、JP 女款 15（估算）', 'UK_女款_12、JP_女款_15（估算）'],
  ['Oat latte, extra hot', 'Oat latte, extra hot'],
])('%s becomes %s', (text, expected) => {
  expect(insertNoBreakSpaces(text)).toBe(expected.replaceAll('_', '\u00A0'));
});
