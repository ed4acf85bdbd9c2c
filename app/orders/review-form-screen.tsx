import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormField, FormTextField } from '@/components/form/form-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { StarInput } from '@/components/ui/rating';
import { FormBody, Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { createReview, type OrderDetail } from '@/lib/api/generated';
import { createTextSchema } from '@/lib/forms/text-rules';
import { invalidateOperations } from '@/lib/query/cache-updates';

import { OrderActionScreen, OrderSubjectCard, useOpenChangedOrder } from './order-action-screen';

const FORM_TITLE = 'Write a review';
const MAX_REVIEW_LENGTH = 1000;
const STAR_DESCRIPTIONS = ['Tap a star', 'Poor', 'Disappointing', 'Okay', 'Good', 'Excellent'];

const reviewSchema = z.object({
  stars: z.number().min(1, 'Choose from 1 to 5 stars.'),
  text: createTextSchema({ max: MAX_REVIEW_LENGTH }),
});

function ReviewForm({ order }: { order: OrderDetail }) {
  const openChangedOrder = useOpenChangedOrder();
  const sendIdempotently = useIdempotencyKey();
  const form = useAppForm({
    schema: reviewSchema,
    defaultValues: { stars: 0, text: '' },
    async onSubmit(body) {
      const path = { orderId: order.id };
      const { data } = await sendIdempotently(body, (headers) => createReview({ path, body, headers }));
      void invalidateOperations('listItemReviews', 'listUserReviews', 'getProfile');
      showToast('Thanks for your review.');
      openChangedOrder(data);
    },
  });
  const question =
    order.role === 'buyer' ? 'How was it?' : `How was working with ${order.buyer.displayName}?`;
  return (
    <Screen title={FORM_TITLE} footer={<SubmitBar form={form} label="Post review" />}>
      <FormBody>
        <OrderSubjectCard order={order} />
        <FormField control={form.control} name="stars">
          {(field) => <StarInput label={question} hint={STAR_DESCRIPTIONS[field.value]} {...field} />}
        </FormField>
        <FormTextField
          control={form.control}
          name="text"
          label="Your review (optional)"
          hint="It's public, and can't be changed once posted."
          maxCharacters={MAX_REVIEW_LENGTH}
          multiline
        />
      </FormBody>
    </Screen>
  );
}

export function ReviewFormScreen({ route }: ScreenProps<'ReviewForm'>) {
  return (
    <OrderActionScreen
      orderId={route.params.orderId}
      title={FORM_TITLE}
      actions={['review']}
      unavailableTitle="You can review a completed order once"
    >
      {(order) => <ReviewForm order={order} />}
    </OrderActionScreen>
  );
}
