/** 'en-US' differs from 'en' only in its date formats. */
export type Language = 'en' | 'en-US' | 'zh-Hant';

type DeviceLocale = { languageTag: string; regionCode: string | null };

const TRADITIONAL_CHINESE_PATTERN = /^zh-(Hant|TW|HK|MO)\b/i;

/** The first supported language in the user's order of preference, or English. */
export function selectLanguage(locales: readonly DeviceLocale[]): Language {
  const locale = locales.find(
    ({ languageTag }) => /^en\b/.test(languageTag) || TRADITIONAL_CHINESE_PATTERN.test(languageTag),
  );
  if (locale && TRADITIONAL_CHINESE_PATTERN.test(locale.languageTag)) return 'zh-Hant';
  return locale?.regionCode === 'US' ? 'en-US' : 'en';
}
