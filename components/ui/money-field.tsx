import { formatMoneyInput, getCurrencySymbol, type Currency } from '@/lib/format/money';

import { Text } from './text';
import { TextField, type TextFieldProps } from './text-field';

type MoneyFieldProps = Omit<TextFieldProps, 'prefix' | 'trailing'> & {
  currency: Currency;
  /** A unit after the amount, such as "/ day". */
  suffix?: string;
};

/** Holds the text as typed. Convert it with parseMoneyInput, and prefill it with formatMoneyInput. */
export function MoneyField({ currency, suffix, ...props }: MoneyFieldProps) {
  return (
    <TextField
      inputMode={currency.exponent === 0 ? 'numeric' : 'decimal'}
      placeholder={formatMoneyInput(0, currency)}
      prefix={getCurrencySymbol(currency)}
      trailing={suffix && <Text tone="muted">{suffix}</Text>}
      {...props}
    />
  );
}
