import { useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { selectLanguage } from '@/lib/language';
import { createI18n } from '@/services/i18n';

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const language = selectLanguage(useLocales());
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
