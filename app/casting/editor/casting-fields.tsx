import { type Control, useWatch } from 'react-hook-form';

import { CityField } from '@/components/form/city-field';
import { FormField, FormTextField } from '@/components/form/form-field';
import { AgeRangeField } from '@/components/ui/age-range-field';
import { ChipSelect } from '@/components/ui/chip';
import { DateField, DateRangeField } from '@/components/ui/date-field';
import { MoneyField } from '@/components/ui/money-field';
import { createOptions } from '@/components/ui/option';
import { SelectField } from '@/components/ui/select-field';
import { TagField } from '@/components/ui/tag-field';
import { SKILL_SUGGESTIONS } from '@/constants/profile-labels';
import { useCurrency } from '@/hooks/use-config';
import type { CastingCallRequest } from '@/lib/api/generated';
import { addDays, getTodayDate } from '@/lib/format/dates';

import { PAY_SUFFIXES, PRODUCTION_TYPE_OPTIONS } from '../casting-labels';
import { CASTING_LIMITS, type CastingFormValues } from './casting-form';

const PAY_TYPE_OPTIONS = createOptions({
  day: 'Per day',
  hour: 'Per hour',
  flat: 'Flat fee',
  unpaid: 'Unpaid',
});
const MAX_DEADLINE_DAY_COUNT = 365;

export function CastingFields({
  control,
}: {
  control: Control<CastingFormValues, unknown, CastingCallRequest>;
}) {
  const currency = useCurrency();
  const payType = useWatch({ control, name: 'payType' });
  const today = getTodayDate();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Lead: dancer returning home"
        maxCharacters={CASTING_LIMITS.title}
      />
      <FormTextField
        control={control}
        name="roleNeeded"
        label="Role needed"
        placeholder="Actor, dancer, gaffer"
      />
      <FormField control={control} name="productionType">
        {(field) => <SelectField label="Production" options={PRODUCTION_TYPE_OPTIONS} {...field} />}
      </FormField>
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="The story, the character, and what to put in a self-tape"
        maxCharacters={CASTING_LIMITS.description}
        multiline
      />
      <FormField control={control} name="payType">
        {(field) => <ChipSelect label="Pay" options={PAY_TYPE_OPTIONS} {...field} />}
      </FormField>
      {payType !== null && payType !== 'unpaid' && (
        <FormField control={control} name="payAmount">
          {({ onChange, ...field }) => (
            <MoneyField
              label="Rate"
              currency={currency}
              suffix={PAY_SUFFIXES[payType]}
              onChangeText={onChange}
              {...field}
            />
          )}
        </FormField>
      )}
      <FormField control={control} name="ageRange">
        {(field) => (
          <AgeRangeField label="Playing age" hint="Leave it empty for any age, as for crew." {...field} />
        )}
      </FormField>
      <FormField control={control} name="skills">
        {(field) => (
          <TagField
            label="Skills"
            hint="People nearby who have all of them are notified."
            suggestions={SKILL_SUGGESTIONS}
            maxTagCount={CASTING_LIMITS.skillCount}
            {...field}
          />
        )}
      </FormField>
      <FormField control={control} name="cityId">
        {(field) => <CityField label="City" {...field} />}
      </FormField>
      <FormField control={control} name="deadline">
        {(field) => (
          <DateField
            label="Deadline"
            hint="Applications close at the end of this day, in the city's time."
            minDate={today}
            maxDate={addDays(today, MAX_DEADLINE_DAY_COUNT)}
            {...field}
          />
        )}
      </FormField>
      <FormField control={control} name="shootDates">
        {(field) => (
          <DateRangeField
            label="Shoot dates"
            placeholder="To be confirmed"
            minDate={today}
            onClear={() => field.onChange(null)}
            {...field}
          />
        )}
      </FormField>
    </>
  );
}
