import { z } from 'zod';

import { RestrictedAccountScreen } from '@/app/moderation/restricted-screens';
import { CURRENT_PASSWORD_INPUT_PROPS } from '@/components/form/credential-inputs';
import { FormTextField } from '@/components/form/form-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { Card } from '@/components/ui/card';
import { confirmAction } from '@/components/ui/dialogs';
import { FormBody, Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { useAccountQuery } from '@/hooks/use-current-user';
import { deleteAccount, type DeleteAccountRequest } from '@/lib/api/generated';
import { endSession } from '@/lib/auth/session';
import { currentPasswordSchema } from '@/lib/forms/credential-rules';
import { invalidateOperations } from '@/lib/query/cache-updates';

import { DeletionEffects } from './deletion-effects';
import { ExportDataRow } from './export-data-row';
import { OutstandingFundsBanners } from './outstanding-funds';

const deleteAccountSchema = z.object({ currentPassword: currentPasswordSchema });

/** The root navigator follows the session and the account's status, so this navigates nowhere. */
async function confirmAndDeleteAccount(body: DeleteAccountRequest): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete your account?',
    message: "This can't be undone.",
    confirmLabel: 'Delete for good',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  const { data } = await deleteAccount({ body });
  if (data.isErased) {
    await endSession();
    showToast('Your account is deleted.');
  } else {
    await invalidateOperations('getAccount', 'getOutstandingFunds');
  }
}

/** Also opens before onboarding, so it cannot use `useCurrentAccount` or `useConfig`. */
function DeleteAccountForm() {
  const form = useAppForm({
    schema: deleteAccountSchema,
    defaultValues: { currentPassword: '' },
    errorFields: { incorrect_password: 'currentPassword' },
    confirmsDiscard: false,
    onSubmit: confirmAndDeleteAccount,
  });

  return (
    <Screen
      title="Delete account"
      footer={<SubmitBar form={form} label="Delete my account" variant="danger" />}
    >
      <FormBody>
        <OutstandingFundsBanners settledMessage="No money is held for you, so your account is erased right away." />
        <DeletionEffects />
        <Card isPadded={false}>
          <ExportDataRow />
        </Card>
        <FormTextField
          control={form.control}
          name="currentPassword"
          label="Current password"
          {...CURRENT_PASSWORD_INPUT_PROPS}
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
      </FormBody>
    </Screen>
  );
}

/** A link can still lead here once the deletion has started. */
export function DeleteAccountScreen() {
  const isDeleting = useAccountQuery().data?.status === 'deleting';
  return isDeleting ? <RestrictedAccountScreen /> : <DeleteAccountForm />;
}
