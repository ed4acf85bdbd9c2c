import { View } from 'react-native';

import { SummaryRow } from '@/components/ui/summary-row';
import { Text, type TextProps } from '@/components/ui/text';
import { useCurrency } from '@/hooks/use-config';
import type { CatalogSummary, Quote } from '@/lib/api/generated';
import { pluralize } from '@/lib/format/counts';
import { formatMoney } from '@/lib/format/money';

type ItemPriceProps = Pick<TextProps, 'variant'> & {
  item: Pick<CatalogSummary, 'priceMinor' | 'ratePerDayMinor'>;
};

/** "$420", or "$240 / day". */
export function ItemPrice({ item, variant = 'body' }: ItemPriceProps) {
  const currency = useCurrency();
  return (
    <Text variant={variant} weight="bold" isTabular>
      {formatMoney(item.priceMinor, currency, { omitsZeroFraction: true })}
      {item.ratePerDayMinor !== null && (
        <Text variant="secondary" weight="regular" tone="muted">
          {' / day'}
        </Text>
      )}
    </Text>
  );
}

/** The amount, fee and total of a quote or an order. */
export function PriceSummary({ quote }: { quote: Omit<Quote, 'currency'> }) {
  const currency = useCurrency();
  const amountLabel =
    quote.dayCount === null
      ? 'Price'
      : `${formatMoney(quote.unitPriceMinor, currency)} × ${pluralize(quote.dayCount, 'day')}`;
  return (
    <View>
      <SummaryRow label={amountLabel} value={formatMoney(quote.amountMinor, currency)} />
      <SummaryRow label="Service fee (5%)" value={formatMoney(quote.feeMinor, currency)} />
      <SummaryRow label="Total" value={formatMoney(quote.totalMinor, currency)} isTotal />
    </View>
  );
}
