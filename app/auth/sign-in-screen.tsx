import { z } from 'zod';

import { CURRENT_PASSWORD_INPUT_PROPS, EMAIL_INPUT_PROPS } from '@/components/form/credential-inputs';
import { FormTextField } from '@/components/form/form-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { TextAction } from '@/components/ui/section';
import { useAppForm } from '@/hooks/use-app-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { hasErrorCode } from '@/lib/api/api-error';
import { resendCode, signIn } from '@/lib/api/generated';
import { startSession } from '@/lib/auth/session';
import { currentPasswordSchema, emailSchema } from '@/lib/forms/credential-rules';

import { AuthLayout, AuthPrompt } from './auth-layout';
import { getDeviceName } from './device-name';
import { usePendingSignUpStore } from './pending-sign-up';

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen() {
  const navigation = useAppNavigation();
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    confirmsDiscard: false,
    async onSubmit({ email, password }) {
      try {
        const { data: tokens } = await signIn({ body: { email, password, deviceName: getDeviceName() } });
        await startSession(tokens);
      } catch (error) {
        if (!hasErrorCode(error, 'email_not_confirmed')) throw error;
        await resendCode({ body: { email } });
        usePendingSignUpStore.setState({ password });
        navigation.navigate('ConfirmEmail', { email });
      }
    },
  });

  return (
    <AuthLayout
      title="Welcome back"
      introduction="Sign in to pick up where you left off."
      footer={<SubmitBar form={form} label="Sign in" />}
    >
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        {...EMAIL_INPUT_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        {...CURRENT_PASSWORD_INPUT_PROPS}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <TextAction
        label="Forgot password?"
        className="-mt-2 self-end"
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
      <AuthPrompt
        question="New to Setfolk?"
        label="Create account"
        onPress={() => navigation.replace('SignUp')}
      />
    </AuthLayout>
  );
}
