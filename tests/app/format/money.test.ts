import { formatMoney, formatMoneyInput, getCurrencySymbol, parseMoneyInput } from '@/lib/format/money';

const USD = { code: 'USD', exponent: 2 };
const JPY = { code: 'JPY', exponent: 0 };
const LOCALES = {
  'en-US': { languageTag: 'en-US', decimalSeparator: '.' },
  'de-DE': { languageTag: 'de-DE', decimalSeparator: ',' },
  'fr-FR': { languageTag: 'fr-FR', decimalSeparator: ',' },
  'en-IN': { languageTag: 'en-IN', decimalSeparator: '.' },
  'ar-EG': { languageTag: 'ar-EG', decimalSeparator: '٫' },
};

test.each([
  ['86,40', 'de-DE', 8640],
  ['1.234,56', 'de-DE', 123456],
  ['19.99', 'en-US', 1999],
  [' $1,284.5 ', 'en-US', 128450],
  ['.5', 'en-US', 50],
  ['20.', 'en-US', 2000],
  ['0', 'en-US', 0],
  ['１９．９９', 'en-US', 1999],
  ['1\u202f234,56', 'fr-FR', 123456],
  ['1,23,456', 'en-IN', 12345600],
  ['٨٦٫٤٠', 'ar-EG', 8640],
])('parses %p in %s as %i minor units', (text, languageTag, amountMinor) => {
  expect(parseMoneyInput(text, USD, LOCALES[languageTag])).toEqual({ isValid: true, amountMinor });
});

test.each([
  ['', 'en-US', 'Enter an amount.'],
  ['86,40', 'en-US', 'Enter the amount like 12.50.'],
  ['19.99', 'de-DE', 'Enter the amount like 12,50.'],
  ['1,234.56', 'de-DE', 'Enter the amount like 12,50.'],
  ['-5', 'en-US', 'Enter the amount like 12.50.'],
  ['1e3', 'en-US', 'Enter the amount like 12.50.'],
  ['.', 'en-US', 'Enter the amount like 12.50.'],
  ['1.234', 'en-US', 'Use at most 2 digits after “.”.'],
  ['99999999999999', 'en-US', 'That amount is too large.'],
])('rejects %p in %s', (text, languageTag, message) => {
  expect(parseMoneyInput(text, USD, LOCALES[languageTag])).toEqual({ isValid: false, message });
});

test('rejects a fraction of a currency without minor units', () => {
  expect(parseMoneyInput('5.5', JPY, LOCALES['en-US'])).toEqual({
    isValid: false,
    message: 'Enter a whole amount.',
  });
});

test.each([
  [128450, {}, '$1,284.50'],
  [24000, { omitsZeroFraction: true }, '$240'],
  [24050, { omitsZeroFraction: true }, '$240.50'],
  [72000, { isSigned: true }, '+$720.00'],
  [-6300, {}, '−$63.00'],
])('formats %i with %j as %s', (amountMinor, options, expected) => {
  expect(formatMoney(amountMinor, USD, { ...options, locale: LOCALES['en-US'] })).toBe(expected);
});

test('formats an amount for editing with the decimal separator of the locale', () => {
  expect(formatMoneyInput(5, USD, LOCALES['de-DE'])).toBe('0,05');
});

test('extracts a currency symbol that follows the amount', () => {
  expect(getCurrencySymbol({ code: 'EUR', exponent: 2 }, LOCALES['de-DE'])).toBe('€');
});
