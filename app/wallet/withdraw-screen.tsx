import { z } from 'zod';

import { FormField, FormTextField } from '@/components/form/form-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { QueryScreen } from '@/components/query-screen';
import { Note } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { MoneyField } from '@/components/ui/money-field';
import { FormBody, Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { SectionHeader, TextAction } from '@/components/ui/section';
import { useAppForm } from '@/hooks/use-app-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrency } from '@/hooks/use-config';
import { useWalletQuery } from '@/hooks/use-wallet';
import { createWithdrawal, type Wallet } from '@/lib/api/generated';
import { sendPayment } from '@/lib/api/payment-keys';
import { formatMoney, formatMoneyInput } from '@/lib/format/money';
import { createMoneySchema, MAX_AMOUNT_MINOR } from '@/lib/forms/money-rules';
import { createTextSchema } from '@/lib/forms/text-rules';
import { refetchMoneyQueries } from '@/lib/query/money-queries';

const EMPTY_BANK_DETAILS = { accountHolder: '', bankName: '', accountNumber: '', routingCode: '' };
const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' } as const;

const bankDetailsSchema = z.object({
  accountHolder: createTextSchema({ min: 2, max: 100, requiredMessage: 'Add the name on the account.' }),
  bankName: createTextSchema({ min: 2, max: 100, requiredMessage: "Add your bank's name." }),
  accountNumber: createTextSchema({ min: 4, max: 50, requiredMessage: 'Add your account number or IBAN.' }),
  routingCode: createTextSchema({ max: 30 }),
});

function WithdrawForm({ wallet: { availableMinor, lastBankDetails } }: { wallet: Wallet }) {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const currency = useCurrency();
  const form = useAppForm({
    schema: z.object({ amountMinor: createMoneySchema(currency), bankDetails: bankDetailsSchema }),
    defaultValues: { amountMinor: '', bankDetails: lastBankDetails ?? EMPTY_BANK_DETAILS },
    errorFields: { insufficient_balance: 'amountMinor' },
    async onSubmit(body) {
      const intent = { scope: 'withdrawal', payload: body };
      const { data } = await sendPayment(intent, (headers) => createWithdrawal({ body, headers }));
      navigation.replace('BankTransfer', { transferId: data.id });
      void refetchMoneyQueries();
    },
  });
  const { control } = form;

  if (availableMinor === 0) {
    return (
      <Screen title="Withdraw">
        <EmptyState
          artwork="wallet"
          title="Nothing to withdraw yet"
          message="You can withdraw your available balance. What you earn becomes available once an order is completed and can't be disputed."
          action={{ label: 'Back to wallet', onPress: goBack }}
        />
      </Screen>
    );
  }
  const maxAmountText = formatMoneyInput(Math.min(availableMinor, MAX_AMOUNT_MINOR), currency);
  return (
    <Screen title="Withdraw" footer={<SubmitBar form={form} label="Request withdrawal" />}>
      <FormBody>
        <FormField control={control} name="amountMinor">
          {({ value, onChange, error }) => (
            <MoneyField
              label="Amount"
              hint={`${formatMoney(availableMinor, currency)} available`}
              currency={currency}
              value={value}
              onChangeText={onChange}
              error={error}
            />
          )}
        </FormField>
        <TextAction
          label="Withdraw all"
          onPress={() => form.setValue('amountMinor', maxAmountText, { shouldValidate: true })}
          className="-mt-4 self-start"
        />
        <SectionHeader title="Send it to" />
        <FormTextField
          control={control}
          name="bankDetails.accountHolder"
          label="Account holder"
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormTextField control={control} name="bankDetails.bankName" label="Bank" autoCapitalize="words" />
        <FormTextField
          control={control}
          name="bankDetails.accountNumber"
          label="Account number or IBAN"
          {...CODE_INPUT_PROPS}
        />
        <FormTextField
          control={control}
          name="bankDetails.routingCode"
          label="Bank code (optional)"
          hint="Routing number, sort code, IFSC or BIC"
          {...CODE_INPUT_PROPS}
        />
        <Note icon="lock-closed" message="Only you and Setfolk's moderators see these details." />
      </FormBody>
    </Screen>
  );
}

export function WithdrawScreen() {
  const walletQuery = useWalletQuery();
  return (
    <QueryScreen title="Withdraw" query={walletQuery}>
      {(wallet) => <WithdrawForm wallet={wallet} />}
    </QueryScreen>
  );
}
