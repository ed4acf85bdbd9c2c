import { View } from 'react-native';
import { z } from 'zod';

import { EMAIL_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from '@/components/form/credential-inputs';
import { FormField, FormTextField } from '@/components/form/form-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/choice';
import { TextAction } from '@/components/ui/section';
import { useAppForm } from '@/hooks/use-app-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { signUp } from '@/lib/api/generated';
import { emailSchema, newPasswordSchema } from '@/lib/forms/credential-rules';

import { AuthLayout, AuthPrompt } from './auth-layout';
import { usePendingSignUpStore } from './pending-sign-up';

const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  isAdult: z.boolean().refine(Boolean, 'You must be 18 or older to join.'),
  acceptsTerms: z.boolean().refine(Boolean, 'Accept the terms to join.'),
});

export function SignUpScreen() {
  const navigation = useAppNavigation();
  const form = useAppForm({
    schema: signUpSchema,
    defaultValues: { email: '', password: '', isAdult: false, acceptsTerms: false },
    confirmsDiscard: false,
    async onSubmit(body) {
      await signUp({ body });
      usePendingSignUpStore.setState({ password: body.password });
      navigation.navigate('ConfirmEmail', { email: body.email });
    },
  });

  return (
    <AuthLayout
      title="Create your account"
      introduction="Join the actors, crew, vendors and studios on Setfolk. It's free."
      footer={<SubmitBar form={form} label="Create account" />}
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
      <FormTextField control={form.control} name="password" label="Password" {...NEW_PASSWORD_INPUT_PROPS} />
      <Card isPadded={false} className="px-4 py-1">
        <FormField control={form.control} name="isAdult">
          {(field) => <Checkbox label="I'm 18 or older" {...field} />}
        </FormField>
        <FormField control={form.control} name="acceptsTerms">
          {(field) => <Checkbox label="I accept the terms and community rules" {...field} />}
        </FormField>
        <View className="flex-row flex-wrap gap-x-5 pl-9">
          <TextAction label="Read the terms" onPress={() => navigation.navigate('Terms')} />
          <TextAction label="Privacy" onPress={() => navigation.navigate('Privacy')} />
        </View>
      </Card>
      <AuthPrompt question="Already a member?" label="Sign in" onPress={() => navigation.replace('SignIn')} />
    </AuthLayout>
  );
}
