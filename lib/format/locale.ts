import { getLocales } from 'expo-localization';

/** The separators of the device's region settings, which can differ from those of its language. */
export type NumberLocale = { languageTag: string; decimalSeparator: string };

export function getNumberLocale(): NumberLocale {
  const [{ languageTag, decimalSeparator }] = getLocales();
  return { languageTag, decimalSeparator: decimalSeparator ?? '.' };
}

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Caches each formatter, because constructing one on Hermes calls into the platform. */
export function getNumberFormat(
  languageTag: string,
  options: Intl.NumberFormatOptions = {},
): Intl.NumberFormat {
  const cacheKey = JSON.stringify([languageTag, options]);
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(languageTag, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat;
}
