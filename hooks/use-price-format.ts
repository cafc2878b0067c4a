import { useLocales } from 'expo-localization';

/** Formats an amount of an ISO 4217 currency as the phone's region writes it. */
export function usePriceFormat(): (amount: number, currency: string) => string {
  const [{ languageTag }] = useLocales();
  return (amount, currency) =>
    new Intl.NumberFormat(languageTag, { style: 'currency', currency }).format(amount);
}
