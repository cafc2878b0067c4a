import { selectLanguage } from '@/lib/language';

test.each([
  [['en-GB'], 'en'],
  [['en-US'], 'en-US'],
  [['zh-Hant-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hans-CN'], 'en'],
  [['de-DE'], 'en'],
  [['ja-JP', 'zh-TW', 'en-GB'], 'zh-Hant'],
  [['en-GB', 'zh-TW'], 'en'],
])('%j selects %s', (languageTags, expected) => {
  const locales = languageTags.map((languageTag) => ({
    languageTag,
    regionCode: languageTag.slice(-2),
  }));
  expect(selectLanguage(locales)).toBe(expected);
});
