import { z } from 'zod';

import { type Currency, formatMoney, parseMoneyInput } from '@/lib/format/money';

export const MAX_AMOUNT_MINOR = 100_000_000;

/** Validates the text of a required MoneyField and yields its positive amount in minor units. */
export function createMoneySchema(currency: Currency): z.ZodType<number, string> {
  const maxAmount = formatMoney(MAX_AMOUNT_MINOR, currency, { omitsZeroFraction: true });
  return z
    .string()
    .transform((text, context) => {
      const result = parseMoneyInput(text, currency);
      if (result.isValid) return result.amountMinor;
      context.addIssue({ code: 'custom', message: result.message });
      return z.NEVER;
    })
    .pipe(
      z.number().positive('Enter an amount above zero.').max(MAX_AMOUNT_MINOR, `Enter ${maxAmount} or less.`),
    );
}

/** Like createMoneySchema, and yields undefined for an empty field. */
export function createOptionalMoneySchema(currency: Currency): z.ZodType<number | undefined, string> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(createMoneySchema(currency).optional());
}
