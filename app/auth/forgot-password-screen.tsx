import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/routes';
import { EMAIL_INPUT_PROPS } from '@/components/form/credential-inputs';
import { FormTextField } from '@/components/form/form-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { useAppForm } from '@/hooks/use-app-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { requestPasswordReset } from '@/lib/api/generated';
import { emailSchema } from '@/lib/forms/credential-rules';

import { AuthLayout } from './auth-layout';

const forgotPasswordSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>) {
  const navigation = useAppNavigation();
  const form = useAppForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: route.params?.email ?? '' },
    confirmsDiscard: false,
    async onSubmit(body) {
      await requestPasswordReset({ body });
      navigation.navigate('ResetPassword', body);
    },
  });

  return (
    <AuthLayout
      title="Forgot your password?"
      introduction="Enter your email and we'll send you a code to choose a new one."
      footer={<SubmitBar form={form} label="Send code" />}
    >
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        {...EMAIL_INPUT_PROPS}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </AuthLayout>
  );
}
