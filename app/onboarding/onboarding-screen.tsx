import { useQueryClient } from '@tanstack/react-query';
import { FormProvider } from 'react-hook-form';

import { confirmSignOut } from '@/app/auth/sign-out';
import { IdentityFields, identitySchema } from '@/components/form/identity-fields';
import { SubmitBar } from '@/components/form/submit-bar';
import { Button } from '@/components/ui/button';
import { FormBody, Screen } from '@/components/ui/screen';
import { TextAction } from '@/components/ui/section';
import { useAppForm } from '@/hooks/use-app-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { createProfile } from '@/lib/api/generated';
import { getAccountQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';

export function OnboardingScreen() {
  const { navigate } = useAppNavigation();
  const queryClient = useQueryClient();
  const form = useAppForm({
    schema: identitySchema,
    defaultValues: {
      avatarKey: null,
      accountType: 'person',
      displayName: '',
      handle: '',
      role: null,
      cityId: null,
    },
    draftKey: 'onboarding',
    confirmsDiscard: false,
    errorFields: { handle_taken: 'handle' },
    async onSubmit(body) {
      const { data: account } = await createProfile({ body });
      queryClient.setQueryData(getAccountQueryKey(), account);
    },
  });

  return (
    <Screen
      header="large"
      title="Your profile"
      subtitle="How people will find you. You can change it later."
      actions={<TextAction label="Sign out" onPress={() => void confirmSignOut()} />}
      footer={<SubmitBar form={form} label="Join Setfolk" />}
    >
      <FormBody>
        <FormProvider {...form}>
          <IdentityFields />
        </FormProvider>
        <Button
          label="Delete account"
          variant="ghost"
          size="small"
          onPress={() => navigate('DeleteAccount')}
        />
      </FormBody>
    </Screen>
  );
}
