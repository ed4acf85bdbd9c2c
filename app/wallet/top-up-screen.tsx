import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormField } from '@/components/form/form-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { Banner, Note } from '@/components/ui/banner';
import { Chip, ChipWrap } from '@/components/ui/chip';
import { MoneyField } from '@/components/ui/money-field';
import { FormBody, Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { showToast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrency } from '@/hooks/use-config';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useWalletQuery } from '@/hooks/use-wallet';
import { createTopUp } from '@/lib/api/generated';
import { formatMoney, formatMoneyInput } from '@/lib/format/money';
import { createMoneySchema } from '@/lib/forms/money-rules';
import { refetchMoneyQueries } from '@/lib/query/money-queries';

const PRESET_AMOUNTS_MINOR = [5000, 10_000, 25_000, 50_000];

function PresetAmounts({ value, onChange }: { value: string; onChange: (text: string) => void }) {
  const currency = useCurrency();
  return (
    <ChipWrap>
      {PRESET_AMOUNTS_MINOR.map((amountMinor) => (
        <Chip
          key={amountMinor}
          label={formatMoney(amountMinor, currency, { omitsZeroFraction: true })}
          isSelected={value === formatMoneyInput(amountMinor, currency)}
          onPress={() => onChange(formatMoneyInput(amountMinor, currency))}
        />
      ))}
    </ChipWrap>
  );
}

export function TopUpScreen({ route }: ScreenProps<'TopUp'>) {
  const { amountMinor: shortfallMinor, subjectType, subjectId } = route.params ?? {};
  const returnTo = subjectType && subjectId ? { subjectType, subjectId } : undefined;
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const currency = useCurrency();
  const { data: wallet } = useWalletQuery();
  const sendIdempotently = useIdempotencyKey();
  const form = useAppForm({
    schema: z.object({ amountMinor: createMoneySchema(currency) }),
    defaultValues: { amountMinor: shortfallMinor ? formatMoneyInput(shortfallMinor, currency) : '' },
    confirmsDiscard: false,
    async onSubmit({ amountMinor }) {
      const body = { amountMinor, returnTo };
      const { data: topUp } = await sendIdempotently(body, (headers) => createTopUp({ body, headers }));
      void refetchMoneyQueries();
      if (topUp.status !== 'confirmed') return navigation.replace('BankTransfer', { transferId: topUp.id });
      showToast(`${formatMoney(amountMinor, currency)} added to your wallet.`);
      goBack();
    },
  });

  return (
    <Screen title="Top up" footer={<SubmitBar form={form} label="Add money" />}>
      <FormBody>
        {shortfallMinor ? (
          <Banner message={`You need ${formatMoney(shortfallMinor, currency)} more to finish paying.`} />
        ) : null}
        <FormField control={form.control} name="amountMinor">
          {({ value, onChange, error }) => (
            <>
              <MoneyField
                label="Amount"
                currency={currency}
                value={value}
                onChangeText={onChange}
                error={error}
                autoFocus={!shortfallMinor}
              />
              <PresetAmounts value={value} onChange={onChange} />
            </>
          )}
        </FormField>
        {wallet && (
          <Note
            icon="wallet-outline"
            message={`${formatMoney(wallet.availableMinor, currency)} available now`}
          />
        )}
        <Note
          icon="arrow-undo-outline"
          message="Top-ups are free, and you can withdraw what you don't spend."
        />
      </FormBody>
    </Screen>
  );
}
