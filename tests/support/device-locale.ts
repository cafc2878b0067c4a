import { useLocales, type Locale } from 'expo-localization';

const DEVICE_LOCALES = {
  'en-GB': { regionCode: 'GB', currencyCode: 'GBP', decimalSeparator: '.' },
  'en-US': { regionCode: 'US', currencyCode: 'USD', decimalSeparator: '.' },
  'de-DE': { regionCode: 'DE', currencyCode: 'EUR', decimalSeparator: ',' },
  'zh-Hant-TW': { regionCode: 'TW', currencyCode: 'TWD', decimalSeparator: '.' },
};

/** Call it before renderApp. Every test starts in en-GB. */
export function setDeviceLocale(languageTag: keyof typeof DEVICE_LOCALES) {
  jest
    .mocked(useLocales)
    .mockReturnValue([{ languageTag, ...DEVICE_LOCALES[languageTag] } as Locale]);
}
