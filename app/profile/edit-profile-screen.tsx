import { useQueryClient } from '@tanstack/react-query';
import { FormProvider } from 'react-hook-form';

import { FormField, FormTextField } from '@/components/form/form-field';
import { IdentityFields, identitySchema } from '@/components/form/identity-fields';
import { SubmitBar } from '@/components/form/submit-bar';
import { QueryView } from '@/components/query-view';
import { AgeRangeField } from '@/components/ui/age-range-field';
import { FormBody, Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { SkeletonDetail } from '@/components/ui/skeleton';
import { TagField } from '@/components/ui/tag-field';
import { showToast } from '@/components/ui/toast';
import { DISCIPLINE_SUGGESTIONS, LANGUAGE_SUGGESTIONS, SKILL_SUGGESTIONS } from '@/constants/profile-labels';
import { useAppForm } from '@/hooks/use-app-form';
import { useCurrentAccount, useCurrentUser } from '@/hooks/use-current-user';
import { type Profile, updateProfile } from '@/lib/api/generated';
import { getAccountQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { optionalAgeRangeSchema } from '@/lib/forms/age-range-rules';
import { labelsSchema, MAX_SKILL_COUNT } from '@/lib/forms/label-rules';
import { createTextSchema } from '@/lib/forms/text-rules';
import { toPhotoItem } from '@/lib/media/photo-items';
import { updateCachedEntity } from '@/lib/query/cache-updates';

import { invalidateProfiles, useProfileQuery } from './profile-queries';

const TITLE = 'Edit profile';
const MAX_BIO_CHARACTERS = 500;

const LABEL_FIELDS = [
  { name: 'disciplines', label: 'Disciplines', suggestions: DISCIPLINE_SUGGESTIONS, maxTagCount: 10 },
  { name: 'skills', label: 'Skills', suggestions: SKILL_SUGGESTIONS, maxTagCount: MAX_SKILL_COUNT },
  { name: 'languages', label: 'Languages', suggestions: LANGUAGE_SUGGESTIONS, maxTagCount: 10 },
] as const;

const profileSchema = identitySchema.extend({
  bio: createTextSchema({ max: MAX_BIO_CHARACTERS }),
  disciplines: labelsSchema,
  skills: labelsSchema,
  languages: labelsSchema,
  ageRange: optionalAgeRangeSchema,
});

function EditProfileForm({ profile }: { profile: Profile }) {
  const queryClient = useQueryClient();
  const goBack = useGoBack();
  const { city } = useCurrentAccount();
  const { accountType, displayName, handle, bio, role, disciplines, skills, languages } = profile;
  const form = useAppForm({
    schema: profileSchema,
    defaultValues: {
      ...{ accountType, displayName, handle, bio, role, disciplines, skills, languages },
      avatarKey: profile.avatar && toPhotoItem(profile.avatar),
      cityId: city,
      ageRange: { min: profile.ageMin, max: profile.ageMax },
    },
    errorFields: { handle_taken: 'handle' },
    async onSubmit({ ageRange, ...values }) {
      const body = { ...values, ageMin: ageRange.min, ageMax: ageRange.max };
      const { data: account } = await updateProfile({ body });
      queryClient.setQueryData(getAccountQueryKey(), account);
      updateCachedEntity<Profile>(profile.id, { ...body, ...account.profile });
      void invalidateProfiles();
      showToast('Profile saved.');
      goBack();
    },
  });

  return (
    <Screen header="close" title={TITLE} footer={<SubmitBar form={form} label="Save" />}>
      <FormBody>
        <FormProvider {...form}>
          <IdentityFields savedHandle={handle} />
        </FormProvider>
        <FormTextField
          control={form.control}
          name="bio"
          label="Bio"
          multiline
          maxCharacters={MAX_BIO_CHARACTERS}
        />
        {LABEL_FIELDS.map(({ name, ...tagFieldProps }) => (
          <FormField key={name} control={form.control} name={name}>
            {(field) => <TagField {...tagFieldProps} {...field} />}
          </FormField>
        ))}
        <FormField control={form.control} name="ageRange">
          {(field) => (
            <AgeRangeField
              label="Playing age"
              hint="For performers: the ages you can be cast as. Optional."
              {...field}
            />
          )}
        </FormField>
      </FormBody>
    </Screen>
  );
}

export function EditProfileScreen() {
  const profileQuery = useProfileQuery(useCurrentUser().id);
  if (profileQuery.data) return <EditProfileForm profile={profileQuery.data} />;
  return (
    <Screen header="close" title={TITLE}>
      <QueryView query={profileQuery} skeleton={<SkeletonDetail hasPhoto={false} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
