import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormField, FormTextField } from '@/components/form/form-field';
import { PhotoPickerField } from '@/components/form/photo-picker-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { FormBody, Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useMoneyFormat } from '@/hooks/use-money-format';
import { openDispute, type OrderDetail, respondToDispute } from '@/lib/api/generated';
import { createTextSchema } from '@/lib/forms/text-rules';
import { createPhotosSchema } from '@/lib/media/photo-items';

import { DisputeStatements } from './dispute-card';
import { OrderActionScreen, OrderSubjectCard, useOpenChangedOrder } from './order-action-screen';
import { getCounterpart } from './order-labels';

const MAX_STATEMENT_LENGTH = 2000;
const MAX_PHOTO_COUNT = 10;

const statementSchema = z.object({
  statement: createTextSchema({
    min: 1,
    max: MAX_STATEMENT_LENGTH,
    requiredMessage: 'Describe what happened.',
  }),
  photoKeys: createPhotosSchema({ max: MAX_PHOTO_COUNT }),
});

function DisputeForm({ order }: { order: OrderDetail }) {
  const { dispute } = order;
  const openChangedOrder = useOpenChangedOrder();
  const sendIdempotently = useIdempotencyKey();
  const total = useMoneyFormat()(order.totalMinor);
  const form = useAppForm({
    schema: statementSchema,
    defaultValues: { statement: '', photoKeys: [] },
    draftKey: `dispute:${order.id}`,
    async onSubmit(values) {
      const { statement, photoKeys } = values;
      const path = { orderId: order.id };
      const { data } = await sendIdempotently(values, (headers) =>
        dispute
          ? respondToDispute({ path, headers, body: { response: statement, photoKeys } })
          : openDispute({ path, headers, body: { reason: statement, photoKeys } }),
      );
      showToast(dispute ? 'Response sent.' : 'Dispute opened.');
      openChangedOrder(data);
    },
  });
  return (
    <Screen
      title={dispute ? 'Respond to dispute' : 'Open a dispute'}
      footer={<SubmitBar form={form} label={dispute ? 'Send response' : 'Submit dispute'} />}
    >
      <FormBody>
        <OrderSubjectCard order={order} />
        {dispute ? (
          <Card className="gap-3">
            <DisputeStatements dispute={dispute} order={order} />
          </Card>
        ) : (
          <Banner
            icon="lock-closed"
            title={`${total} will be frozen`}
            message="A moderator reads both sides and, within 5 days, refunds the buyer in full or pays the seller. A dispute can't be withdrawn."
          />
        )}
        <FormTextField
          control={form.control}
          name="statement"
          label="What happened?"
          hint={`${getCounterpart(order).displayName} and a moderator read this. You can send it only once.`}
          maxCharacters={MAX_STATEMENT_LENGTH}
          multiline
        />
        <FormField control={form.control} name="photoKeys">
          {(field) => (
            <PhotoPickerField
              label="Photos (optional)"
              maxCount={MAX_PHOTO_COUNT}
              hasCover={false}
              {...field}
            />
          )}
        </FormField>
      </FormBody>
    </Screen>
  );
}

/** Opens a dispute, or responds to the other party's. */
export function DisputeFormScreen({ route }: ScreenProps<'DisputeForm'>) {
  return (
    <OrderActionScreen
      orderId={route.params.orderId}
      title="Dispute"
      actions={['open_dispute', 'respond_to_dispute']}
      unavailableTitle="This order can't be disputed now"
    >
      {(order) => <DisputeForm order={order} />}
    </OrderActionScreen>
  );
}
