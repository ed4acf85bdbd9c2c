import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormField } from '@/components/form/form-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { CodeField } from '@/components/ui/code-field';
import { Text } from '@/components/ui/text';
import { useAppForm } from '@/hooks/use-app-form';
import { confirmEmail, resendCode } from '@/lib/api/generated';
import { startSession } from '@/lib/auth/session';
import { emailCodeSchema } from '@/lib/forms/credential-rules';

import { AuthLayout } from './auth-layout';
import { getDeviceName } from './device-name';
import { usePendingSignUpStore } from './pending-sign-up';
import { ResendCodePrompt } from './resend-code-prompt';

const confirmEmailSchema = z.object({ code: emailCodeSchema });

export function ConfirmEmailScreen({ route }: ScreenProps<'ConfirmEmail'>) {
  const { email } = route.params;
  const form = useAppForm({
    schema: confirmEmailSchema,
    defaultValues: { code: '' },
    confirmsDiscard: false,
    errorFields: { invalid_code: 'code' },
    async onSubmit({ code }) {
      const { password } = usePendingSignUpStore.getState();
      const { data: tokens } = await confirmEmail({
        body: { email, password, code, deviceName: getDeviceName() },
      });
      usePendingSignUpStore.setState({ password: '' });
      await startSession(tokens);
    },
  });

  return (
    <AuthLayout
      title="Check your email"
      introduction={
        <>
          Enter the 6-digit code we sent to{' '}
          <Text tone="default" weight="semibold">
            {email}
          </Text>
          . It works for 10 minutes.
        </>
      }
      footer={<SubmitBar form={form} label="Confirm email" />}
    >
      <FormField control={form.control} name="code">
        {({ value, onChange, error }) => (
          <CodeField
            label="Code"
            isLabelHidden
            autoFocus
            value={value}
            error={error}
            onChangeText={onChange}
            onComplete={form.submit}
          />
        )}
      </FormField>
      <ResendCodePrompt sendCode={() => resendCode({ body: { email } })} />
    </AuthLayout>
  );
}
