import { type Control, useWatch } from 'react-hook-form';

import { BlockedDatesField } from '@/components/catalog/blocked-dates-field';
import { FormField } from '@/components/form/form-field';
import { Checkbox } from '@/components/ui/choice';
import { ChipMultiSelect, ChipSelect } from '@/components/ui/chip';
import { MoneyField } from '@/components/ui/money-field';
import { createOptions } from '@/components/ui/option';
import { Stepper } from '@/components/ui/stepper';
import { useCurrency } from '@/hooks/use-config';
import type { ListingDetail, ListingRequest } from '@/lib/api/generated';
import { pluralize } from '@/lib/format/counts';

import {
  type Handover,
  hasDayRate,
  LISTING_LIMITS,
  type ListingFormValues,
  type ServicePricing,
} from './listing-form';
import { CONDITION_LABELS } from './listing-labels';

const CONDITION_OPTIONS = createOptions(CONDITION_LABELS);
const HANDOVER_OPTIONS = createOptions<Handover>({ pickup: 'Pickup', delivery: 'Delivery' });
const PRICING_OPTIONS = createOptions<ServicePricing>({ daily: 'Day rate', fixed: 'Fixed price' });

type ListingTermsFieldsProps = {
  control: Control<ListingFormValues, unknown, ListingRequest>;
  listing: ListingDetail | undefined;
};

/** The price, and the fields that depend on the listing's mode. */
export function ListingTermsFields({ control, listing }: ListingTermsFieldsProps) {
  const currency = useCurrency();
  const [mode, servicePricing] = useWatch({ control, name: ['mode', 'servicePricing'] });
  const isDated = hasDayRate({ mode, servicePricing });

  return (
    <>
      {mode === 'service' ? (
        <FormField key="servicePricing" control={control} name="servicePricing">
          {(field) => <ChipSelect label="Pricing" options={PRICING_OPTIONS} {...field} />}
        </FormField>
      ) : (
        <FormField key="condition" control={control} name="condition">
          {(field) => <ChipSelect label="Condition" options={CONDITION_OPTIONS} {...field} />}
        </FormField>
      )}
      <FormField control={control} name="price">
        {({ onChange, ...field }) => (
          <MoneyField
            label={isDated ? 'Day rate' : 'Price'}
            hint="You receive all of it. The buyer pays the 5% fee."
            currency={currency}
            suffix={isDated ? '/ day' : undefined}
            onChangeText={onChange}
            {...field}
          />
        )}
      </FormField>
      {mode === 'sale' && (
        <>
          <FormField control={control} name="quantity">
            {(field) => (
              <Stepper label="Quantity" min={listing ? 0 : 1} max={LISTING_LIMITS.quantity} {...field} />
            )}
          </FormField>
          <FormField control={control} name="handovers">
            {(field) => <ChipMultiSelect label="Handover" options={HANDOVER_OPTIONS} {...field} />}
          </FormField>
        </>
      )}
      {mode === 'service' && !isDated && (
        <FormField control={control} name="deliveryDays">
          {(field) => (
            <Stepper
              label="Delivery time"
              min={1}
              max={LISTING_LIMITS.deliveryDays}
              formatValue={(dayCount) => pluralize(dayCount, 'day')}
              {...field}
            />
          )}
        </FormField>
      )}
      {isDated && (
        <FormField control={control} name="blockedDates">
          {(field) => <BlockedDatesField calendar={listing?.calendar} {...field} />}
        </FormField>
      )}
      {mode === 'service' && (
        <FormField control={control} name="isRemote">
          {(field) => (
            <Checkbox label="I can do this remotely" description="Shown in every city." {...field} />
          )}
        </FormField>
      )}
    </>
  );
}
