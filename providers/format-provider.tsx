import { useLocales } from 'expo-localization';
import { createContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/use-today';
import type { FormatContext } from '@/lib/format/format-context';
import { getRegionDefaults } from '@/lib/region-defaults';
import { useAppData } from '@/providers/app-data-provider';
import { useRequiredContext } from '@/providers/required-context';

const Context = createContext<FormatContext | null>(null);

export function FormatProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { settings } = useAppData();
  const [locale] = useLocales();
  const today = useToday();

  const defaults = getRegionDefaults(locale.regionCode);
  const lengthUnit = settings.lengthUnit ?? defaults.lengthUnit;
  const sizeSystem = settings.sizeSystem ?? defaults.sizeSystem;
  const decimalSeparator = locale.decimalSeparator === ',' ? ',' : '.';
  const { currencyCode } = locale;

  const format = useMemo(
    (): FormatContext => ({ t, today, lengthUnit, sizeSystem, decimalSeparator, currencyCode }),
    [t, today, lengthUnit, sizeSystem, decimalSeparator, currencyCode],
  );
  return <Context value={format}>{children}</Context>;
}

export function useFormat(): FormatContext {
  return useRequiredContext(Context, 'FormatProvider');
}
