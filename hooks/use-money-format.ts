import { formatMoney } from '@/lib/format/money';

import { useCurrency } from './use-config';

export type FormatAmount = (amountMinor: number) => string;

/** Returns `formatMoney` for the deployment's currency. */
export function useMoneyFormat(): FormatAmount {
  const currency = useCurrency();
  return (amountMinor) => formatMoney(amountMinor, currency);
}
