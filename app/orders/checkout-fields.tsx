import { type Control, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormField, FormTextField } from '@/components/form/form-field';
import { RadioList } from '@/components/ui/choice';
import type { Option } from '@/components/ui/option';
import type { Checkout, CreateOrderRequest, OrderFulfillment } from '@/lib/api/generated';
import { createTextSchema } from '@/lib/forms/text-rules';

const MAX_NOTE_LENGTH = 1000;
const MAX_ADDRESS_LENGTH = 300;
const MAX_PURPOSE_LENGTH = 200;
const MAX_CREW_SIZE = 10_000;

type CheckoutInput = {
  fulfillment: OrderFulfillment | null;
  deliveryAddress: string;
  purpose: string;
  crewSize: string;
  note: string;
};

type CheckoutOutput = Pick<CreateOrderRequest, keyof CheckoutInput>;

export function createCheckoutDefaults({ fulfillmentOptions }: Checkout): CheckoutInput {
  return {
    fulfillment: fulfillmentOptions[0] ?? null,
    deliveryAddress: '',
    purpose: '',
    crewSize: '',
    note: '',
  };
}

function isCrewSize(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_CREW_SIZE;
}

/** Yields only the fields that this kind of order needs. */
export function createCheckoutSchema({ kind }: Checkout): z.ZodType<CheckoutOutput, CheckoutInput> {
  const isBooking = kind === 'booking';
  return z
    .object({
      fulfillment: z.enum(['pickup', 'delivery']).nullable(),
      deliveryAddress: createTextSchema({ max: MAX_ADDRESS_LENGTH }),
      purpose: createTextSchema({
        min: isBooking ? 1 : 0,
        max: MAX_PURPOSE_LENGTH,
        requiredMessage: "Say what you're shooting.",
      }),
      crewSize: z
        .string()
        .trim()
        .refine((text) => !isBooking || isCrewSize(text), 'Enter the number of people, such as 12.'),
      note: createTextSchema({ max: MAX_NOTE_LENGTH }),
    })
    .refine(({ fulfillment, deliveryAddress }) => fulfillment !== 'delivery' || deliveryAddress !== '', {
      path: ['deliveryAddress'],
      message: 'Add the address to deliver to.',
    })
    .transform(({ fulfillment, deliveryAddress, purpose, crewSize, note }) => ({
      note,
      ...(fulfillment && { fulfillment }),
      ...(fulfillment === 'delivery' && { deliveryAddress }),
      ...(isBooking && { purpose, crewSize: Number(crewSize) }),
    }));
}

function listFulfillmentOptions({ fulfillmentOptions, item }: Checkout): Option<OrderFulfillment>[] {
  const options: Option<OrderFulfillment>[] = [
    { value: 'pickup', label: 'Pickup', description: `Collect it in ${item.city}` },
    { value: 'delivery', label: 'Delivery', description: 'The seller sends it to you' },
  ];
  return options.filter(({ value }) => fulfillmentOptions.includes(value));
}

type CheckoutFieldsProps = { checkout: Checkout; control: Control<CheckoutInput, unknown, CheckoutOutput> };

export function CheckoutFields({ checkout, control }: CheckoutFieldsProps) {
  const fulfillment = useWatch({ control, name: 'fulfillment' });
  return (
    <>
      {checkout.fulfillmentOptions.length > 0 && (
        <FormField control={control} name="fulfillment">
          {(field) => (
            <RadioList label="How you get it" options={listFulfillmentOptions(checkout)} {...field} />
          )}
        </FormField>
      )}
      {fulfillment === 'delivery' && (
        <FormTextField
          control={control}
          name="deliveryAddress"
          label="Delivery address"
          hint="Only the seller and moderators see it."
          autoComplete="street-address"
          maxCharacters={MAX_ADDRESS_LENGTH}
          multiline
        />
      )}
      {checkout.kind === 'booking' && (
        <>
          <FormTextField
            control={control}
            name="purpose"
            label="What are you shooting?"
            placeholder="Short film, music video, lookbook…"
            maxCharacters={MAX_PURPOSE_LENGTH}
          />
          <FormTextField
            control={control}
            name="crewSize"
            label="Crew size"
            hint="Everyone on site, including cast."
            keyboardType="number-pad"
          />
        </>
      )}
    </>
  );
}

export function CheckoutNoteField({ checkout, control }: CheckoutFieldsProps) {
  return (
    <FormTextField
      control={control}
      name="note"
      label={`Note to ${checkout.seller.displayName} (optional)`}
      maxCharacters={MAX_NOTE_LENGTH}
      multiline
    />
  );
}
