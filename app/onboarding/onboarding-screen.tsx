import { useQueryClient } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { confirmSignOut } from '@/app/auth/sign-out';
import { AvatarPicker } from '@/components/form/avatar-picker';
import { CityField, cityIdSchema } from '@/components/form/city-field';
import { FormField, FormTextField } from '@/components/form/form-field';
import { HandleField } from '@/components/form/handle-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { ChipSelect } from '@/components/ui/chip';
import { FormBody, Screen } from '@/components/ui/screen';
import { TextAction } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/tabs';
import { useAppForm } from '@/hooks/use-app-form';
import { createProfile } from '@/lib/api/generated';
import { getAccountQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import {
  ACCOUNT_TYPE_OPTIONS,
  displayNameSchema,
  handleSchema,
  ROLE_OPTIONS,
  roleSchema,
} from '@/lib/forms/profile-rules';
import { optionalPhotoSchema } from '@/lib/media/photo-items';

const profileSchema = z.object({
  avatarKey: optionalPhotoSchema,
  accountType: z.enum(['person', 'company']),
  displayName: displayNameSchema,
  handle: handleSchema,
  role: roleSchema,
  cityId: cityIdSchema,
});

export function OnboardingScreen() {
  const queryClient = useQueryClient();
  const form = useAppForm({
    schema: profileSchema,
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
  const isCompany = useWatch({ control: form.control, name: 'accountType' }) === 'company';

  return (
    <Screen
      header="large"
      title="Your profile"
      subtitle="How people will find you. You can change it later."
      actions={<TextAction label="Sign out" onPress={() => void confirmSignOut()} />}
      footer={<SubmitBar form={form} label="Join Setfolk" />}
    >
      <FormBody>
        <FormField control={form.control} name="avatarKey">
          {(field) => <AvatarPicker {...field} />}
        </FormField>
        <FormField control={form.control} name="accountType">
          {({ value, onChange }) => (
            <SegmentedControl options={ACCOUNT_TYPE_OPTIONS} value={value} onChange={onChange} />
          )}
        </FormField>
        <FormTextField
          control={form.control}
          name="displayName"
          label={isCompany ? 'Company name' : 'Name'}
          autoComplete={isCompany ? 'organization' : 'name'}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormField control={form.control} name="handle">
          {(field) => <HandleField {...field} />}
        </FormField>
        <FormField control={form.control} name="role">
          {(field) => <ChipSelect label="Role" options={ROLE_OPTIONS} {...field} />}
        </FormField>
        <FormField control={form.control} name="cityId">
          {(field) => <CityField label="City" {...field} />}
        </FormField>
      </FormBody>
    </Screen>
  );
}
