import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/routes';
import { NEW_PASSWORD_INPUT_PROPS } from '@/components/form/credential-inputs';
import { FormField, FormTextField } from '@/components/form/form-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { CodeField } from '@/components/ui/code-field';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { requestPasswordReset, resetPassword } from '@/lib/api/generated';
import { startSession } from '@/lib/auth/session';
import { emailCodeSchema, newPasswordSchema } from '@/lib/forms/credential-rules';

import { AuthLayout } from './auth-layout';
import { getDeviceName } from './device-name';
import { ResendCodePrompt } from './resend-code-prompt';

const resetPasswordSchema = z.object({ code: emailCodeSchema, newPassword: newPasswordSchema });

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const form = useAppForm({
    schema: resetPasswordSchema,
    defaultValues: { code: '', newPassword: '' },
    confirmsDiscard: false,
    errorFields: { invalid_code: 'code' },
    async onSubmit(values) {
      const { data: tokens } = await resetPassword({
        body: { ...values, email, deviceName: getDeviceName() },
      });
      await startSession(tokens);
      showToast('Password changed.');
    },
  });

  return (
    <AuthLayout
      title="Choose a new password"
      introduction={
        <>
          If{' '}
          <Text tone="default" weight="semibold">
            {email}
          </Text>{' '}
          has an account, we sent it a 6-digit code. It works for 10 minutes.
        </>
      }
      footer={<SubmitBar form={form} label="Save and sign in" />}
    >
      <FormField control={form.control} name="code">
        {({ value, onChange, error }) => (
          <CodeField
            label="Code"
            autoFocus
            value={value}
            error={error}
            onChangeText={onChange}
            onComplete={() => form.setFocus('newPassword')}
          />
        )}
      </FormField>
      <FormTextField
        control={form.control}
        name="newPassword"
        label="New password"
        {...NEW_PASSWORD_INPUT_PROPS}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <ResendCodePrompt sendCode={() => requestPasswordReset({ body: { email } })} />
    </AuthLayout>
  );
}
