import { useState } from 'react';
import { z } from 'zod';

import { useCurrency } from '@/hooks/use-config';
import { type Currency, formatMoneyInput } from '@/lib/format/money';
import { createOptionalMoneySchema } from '@/lib/forms/money-rules';

import type { CatalogFilters } from './search-filters';

/** The prices as typed. */
export type PriceTexts = { minPrice: string; maxPrice: string };

type FilterDraftOptions<Filters> = {
  value: Filters;
  /** What Reset restores. */
  emptyValue: Filters;
  onChange: (filters: Filters) => void;
  onClose: () => void;
};

type FilterDraft<Filters> = {
  draft: Filters & PriceTexts;
  updateDraft: (changes: Partial<Filters> | Partial<PriceTexts>) => void;
  priceIssues: z.core.$ZodIssue[];
  sheetProps: Record<'onClose' | 'onDismissed' | 'onReset' | 'onApply', () => void>;
};

function createDraft<Filters extends CatalogFilters>(
  filters: Filters,
  currency: Currency,
): Filters & PriceTexts {
  const formatPrice = (priceMinor?: number): string =>
    priceMinor ? formatMoneyInput(priceMinor, currency) : '';
  return {
    ...filters,
    minPrice: formatPrice(filters.minPriceMinor),
    maxPrice: formatPrice(filters.maxPriceMinor),
  };
}

function createPriceRangeSchema(
  currency: Currency,
): z.ZodType<Pick<CatalogFilters, 'minPriceMinor' | 'maxPriceMinor'>, PriceTexts> {
  const priceSchema = createOptionalMoneySchema(currency);
  return z
    .object({ minPrice: priceSchema, maxPrice: priceSchema })
    .refine(({ minPrice = 0, maxPrice = Infinity }) => minPrice <= maxPrice, {
      path: ['maxPrice'],
      message: 'Enter at least the min price.',
    })
    .transform(({ minPrice, maxPrice }) => ({ minPriceMinor: minPrice, maxPriceMinor: maxPrice }));
}

/** The state of a filter sheet, whose changes apply only when they are confirmed. */
export function useFilterDraft<Filters extends CatalogFilters>({
  value,
  emptyValue,
  onChange,
  onClose,
}: FilterDraftOptions<Filters>): FilterDraft<Filters> {
  const currency = useCurrency();
  const [changes, setChanges] = useState({});
  const [priceIssues, setPriceIssues] = useState<z.core.$ZodIssue[]>([]);
  const draft = { ...createDraft(value, currency), ...changes };

  function updateDraft(newChanges: object): void {
    setChanges((oldChanges) => ({ ...oldChanges, ...newChanges }));
    setPriceIssues([]);
  }

  function applyDraft(): void {
    const prices = createPriceRangeSchema(currency).safeParse(draft);
    if (!prices.success) return setPriceIssues(prices.error.issues);
    onChange({ ...draft, ...prices.data });
    onClose();
  }

  function discardDraft(): void {
    setChanges({});
    setPriceIssues([]);
  }

  const resetDraft = (): void => updateDraft(createDraft(emptyValue, currency));
  return {
    draft,
    updateDraft,
    priceIssues,
    sheetProps: { onClose, onDismissed: discardDraft, onReset: resetDraft, onApply: applyDraft },
  };
}
