import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ChipSelect } from '@/components/ui/chip';
import { SegmentedControl } from '@/components/ui/tabs';
import {
  ACCOUNT_TYPE_OPTIONS,
  displayNameSchema,
  handleSchema,
  ROLE_OPTIONS,
  roleSchema,
} from '@/lib/forms/profile-rules';
import { optionalPhotoSchema } from '@/lib/media/photo-items';

import { AvatarPicker } from './avatar-picker';
import { CityField, cityIdSchema } from './city-field';
import { FormField, FormTextField } from './form-field';
import { HandleField } from './handle-field';

export const identitySchema = z.object({
  avatarKey: optionalPhotoSchema,
  accountType: z.enum(['person', 'company']),
  displayName: displayNameSchema,
  handle: handleSchema,
  role: roleSchema,
  cityId: cityIdSchema,
});

/** The fields of `identitySchema`. Render them inside the FormProvider of a form that includes that schema. */
export function IdentityFields({ savedHandle }: { savedHandle?: string }) {
  const { control } = useFormContext<z.input<typeof identitySchema>>();
  const isCompany = useWatch({ control, name: 'accountType' }) === 'company';
  return (
    <>
      <FormField control={control} name="avatarKey">
        {(field) => <AvatarPicker {...field} />}
      </FormField>
      <FormField control={control} name="accountType">
        {({ value, onChange }) => (
          <SegmentedControl options={ACCOUNT_TYPE_OPTIONS} value={value} onChange={onChange} />
        )}
      </FormField>
      <FormTextField
        control={control}
        name="displayName"
        label={isCompany ? 'Company name' : 'Name'}
        autoComplete={isCompany ? 'organization' : 'name'}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField control={control} name="handle">
        {(field) => <HandleField {...field} savedHandle={savedHandle} />}
      </FormField>
      <FormField control={control} name="role">
        {(field) => <ChipSelect label="Role" options={ROLE_OPTIONS} {...field} />}
      </FormField>
      <FormField control={control} name="cityId">
        {(field) => <CityField label="City" {...field} />}
      </FormField>
    </>
  );
}
