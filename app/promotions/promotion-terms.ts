import { z } from 'zod';

import { type Audience, audienceSchema, EVERYONE } from '@/components/form/audience-fields';
import type { EstimatePromotionData } from '@/lib/api/generated';
import { pluralize } from '@/lib/format/counts';
import { type Currency, formatMoney, formatMoneyInput } from '@/lib/format/money';
import { createMoneySchema } from '@/lib/forms/money-rules';

export const MAX_PROMOTION_DAYS = 30;
const DEFAULT_DAYS = 7;
const DEFAULT_BUDGET_MINOR = 1000;

type PromotionTerms = EstimatePromotionData['query'];
type PromotionInput = { budgetMinor: string; days: number; audience: Audience };

export const DEFAULT_TERMS: PromotionTerms = {
  budgetMinor: DEFAULT_BUDGET_MINOR,
  days: DEFAULT_DAYS,
  roles: [],
};

export function createPromotionDefaults(currency: Currency): PromotionInput {
  return {
    budgetMinor: formatMoneyInput(DEFAULT_BUDGET_MINOR, currency),
    days: DEFAULT_DAYS,
    audience: EVERYONE,
  };
}

export function createPromotionSchema(
  currency: Currency,
  impressionPriceMinor: number,
): z.ZodType<PromotionTerms, PromotionInput> {
  return z
    .object({ budgetMinor: createMoneySchema(currency), days: z.number(), audience: audienceSchema })
    .superRefine(({ budgetMinor, days }, context) => {
      const minBudgetMinor = days * impressionPriceMinor;
      if (budgetMinor >= minBudgetMinor) return;
      const message = `Enter at least ${formatMoney(minBudgetMinor, currency)} for ${pluralize(days, 'day')}.`;
      context.addIssue({ code: 'custom', path: ['budgetMinor'], message });
    })
    .transform(({ audience, ...terms }) => ({ ...terms, ...audience }));
}
