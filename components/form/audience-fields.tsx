import { z } from 'zod';

import { ChipMultiSelect } from '@/components/ui/chip';
import type { City, UserRole } from '@/lib/api/generated';
import { ROLE_OPTIONS } from '@/lib/forms/profile-rules';

import { CityField } from './city-field';
import type { InputBinding } from './form-field';

export type Audience = { roles: UserRole[]; city: Pick<City, 'id' | 'name'> | null };

export const EVERYONE: Audience = { roles: [], city: null };

export const audienceSchema = z
  .custom<Audience>()
  .transform(({ roles, city }) => ({ roles, cityId: city?.id }));

/** Aims a promotion or an ad by role and city. */
export function AudienceFields({ value, onChange }: InputBinding<Audience>) {
  return (
    <>
      <ChipMultiSelect
        label="Roles"
        hint="Leave them all off to reach every role."
        options={ROLE_OPTIONS}
        value={value.roles}
        onChange={(roles) => onChange({ ...value, roles })}
      />
      <CityField
        label="City"
        placeholder="Anywhere"
        value={value.city}
        onChange={({ id, name }) => onChange({ ...value, city: { id, name } })}
        onClear={() => onChange({ ...value, city: null })}
      />
    </>
  );
}
