import { createInstance, type i18n, type ResourceKey } from 'i18next';

import { en } from '@/constants/locales/en';
import { enUs } from '@/constants/locales/en-us';
import { zhHant } from '@/constants/locales/zh-hant';
import type { Language } from '@/lib/language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With bundled resources and initAsync off, init completes before it returns.
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: en }, [language]: { translation: getTranslation(language) } },
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** A module is evaluated on first use, so launch loads no language but this one and English. */
function getTranslation(language: Language): ResourceKey {
  switch (language) {
    case 'en':
      return en;
    case 'en-US':
      return enUs;
    case 'zh-Hant':
      return zhHant;
  }
}
