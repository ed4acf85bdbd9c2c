import { getNumberFormat, getNumberLocale, type NumberLocale } from './locale';

/** An ISO 4217 code and its number of minor-unit digits. */
export type Currency = { code: string; exponent: number };

type MoneyFormatOptions = {
  /** Writes "$240" instead of "$240.00". Other amounts keep their decimals. */
  omitsZeroFraction?: boolean;
  /** Writes a plus sign before a positive amount. */
  isSigned?: boolean;
  locale?: NumberLocale;
};

export type MoneyInputResult = { isValid: true; amountMinor: number } | { isValid: false; message: string };

// Fifteen digits survive conversion to a double and back.
const MAX_DIGIT_COUNT = 15;
const MINUS_SIGN = '\u2212';
const WESTERN_GROUPING = /^[1-9]\d{0,2}(_\d{3})+$/;
const INDIAN_GROUPING = /^[1-9]\d?(_\d{2})+_\d{3}$/;
// The zero of each digit set that a phone's number pad types: Arabic, Persian, Devanagari and Bengali.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

export function formatMoney(
  amountMinor: number,
  currency: Currency,
  { omitsZeroFraction = false, isSigned = false, locale = getNumberLocale() }: MoneyFormatOptions = {},
): string {
  const minorUnitsPerMajor = 10 ** currency.exponent;
  const fractionDigits = omitsZeroFraction && amountMinor % minorUnitsPerMajor === 0 ? 0 : currency.exponent;
  // Hermes does not support signDisplay on every platform, so the sign is added here.
  const text = getNumberFormat(locale.languageTag, {
    style: 'currency',
    currency: currency.code,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(Math.abs(amountMinor) / minorUnitsPerMajor);
  if (amountMinor < 0) return `${MINUS_SIGN}${text}`;
  return isSigned && amountMinor > 0 ? `+${text}` : text;
}

/** Derived from a formatted zero, because Hermes on iOS has no formatToParts. */
export function getCurrencySymbol(currency: Currency, locale = getNumberLocale()): string {
  const zeroText = formatMoney(0, currency, { omitsZeroFraction: true, locale });
  return convertDigits(zeroText).replace(/[0\s\u200e\u200f]/g, '');
}

/** Returns the text of a money field for a non-negative `amountMinor`: "1234.50", without symbol or grouping. */
export function formatMoneyInput(
  amountMinor: number,
  { exponent }: Currency,
  locale = getNumberLocale(),
): string {
  if (exponent === 0) return String(amountMinor);
  const digits = String(amountMinor).padStart(exponent + 1, '0');
  return `${digits.slice(0, -exponent)}${locale.decimalSeparator}${digits.slice(-exponent)}`;
}

function convertDigits(text: string): string {
  return text.replace(/[\u0660-\u09ef]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** Returns the digits of `text`, or null unless every separator in it is at a digit group boundary. */
function parseWholePart(text: string): string | null {
  if (/^\d*$/.test(text)) return text;
  const groups = text.split(/[.,\s'’\u066c]/);
  const isGrouped = [WESTERN_GROUPING, INDIAN_GROUPING].some((pattern) => pattern.test(groups.join('_')));
  return isGrouped && !text.includes('_') ? groups.join('') : null;
}

/** Reads `text` with the locale's decimal separator. `message` is written for the user. */
export function parseMoneyInput(
  text: string,
  currency: Currency,
  locale = getNumberLocale(),
): MoneyInputResult {
  const { exponent } = currency;
  const amountText = convertDigits(
    text.replace(getCurrencySymbol(currency, locale), '').normalize('NFKC'),
  ).trim();
  if (amountText === '') return { isValid: false, message: 'Enter an amount.' };

  const [wholeText = '', fraction = '', ...extraParts] = amountText.split(locale.decimalSeparator);
  const whole = parseWholePart(wholeText);
  if (whole === null || extraParts.length > 0 || !/^\d*$/.test(fraction) || whole + fraction === '') {
    const example = formatMoneyInput(exponent === 0 ? 1250 : 125 * 10 ** (exponent - 1), currency, locale);
    return { isValid: false, message: `Enter the amount like ${example}.` };
  }
  if (fraction.length > exponent) {
    const message =
      exponent === 0
        ? 'Enter a whole amount.'
        : `Use at most ${exponent} digits after “${locale.decimalSeparator}”.`;
    return { isValid: false, message };
  }

  const digits = (whole + fraction.padEnd(exponent, '0')).replace(/^0+/, '');
  if (digits.length > MAX_DIGIT_COUNT) return { isValid: false, message: 'That amount is too large.' };
  return { isValid: true, amountMinor: Number(digits) };
}
