import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { SubmitBar } from '@/components/form/submit-bar';
import { QueryScreen } from '@/components/query-screen';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Rating } from '@/components/ui/rating';
import { FormBody, Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { showToast } from '@/components/ui/toast';
import { WalletPaymentCard } from '@/components/wallet/wallet-payment-card';
import { useAppForm } from '@/hooks/use-app-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMoneyFormat } from '@/hooks/use-money-format';
import { useProjectAttachment } from '@/hooks/use-project-link';
import { usePrefetchWallet, useWalletPayment } from '@/hooks/use-wallet';
import { hasErrorCode, hasErrorStatus } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import { type Checkout, createOrder, type CreateOrderRequest } from '@/lib/api/generated';
import { getCheckoutOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { hasUnconfirmedPayment } from '@/lib/api/payment-keys';
import { pluralize } from '@/lib/format/counts';
import { invalidateOperations } from '@/lib/query/cache-updates';

import {
  CheckoutFields,
  CheckoutNoteField,
  createCheckoutDefaults,
  createCheckoutSchema,
} from './checkout-fields';
import { CheckoutPriceCard } from './checkout-price-card';
import { OrderItemRow } from './order-item-row';
import { formatOrderTerms } from './order-labels';
import { applyOrderChange } from './order-queries';

const TITLE = 'Checkout';

type CheckoutProps = { checkout: Checkout; dates: { startDate?: string; endDate?: string } };

function usePlaceOrder({ item, kind, seller }: Checkout): (body: CreateOrderRequest) => Promise<void> {
  const navigation = useAppNavigation();
  const formatAmount = useMoneyFormat();
  const attachToProject = useProjectAttachment('order');
  const payFromWallet = useWalletPayment({ subjectType: item.itemType, subjectId: item.id });

  return async (body) => {
    try {
      // The key follows the item and dates only, so an edit after a lost response cannot place a second order.
      const dates = { startDate: body.startDate, endDate: body.endDate };
      const { data: order } = await payFromWallet(dates, (headers) => createOrder({ body, headers }));
      applyOrderChange(order);
      showToast(
        kind === 'sale'
          ? `You paid ${formatAmount(order.totalMinor)}.`
          : `Request sent to ${seller.displayName}.`,
      );
      await attachToProject(order.id);
      navigation.replace('OrderDetail', { orderId: order.id });
    } catch (error) {
      if (hasErrorCode(error, 'price_changed')) await invalidateOperations('getCheckout');
      if (!hasErrorCode(error, 'idempotency_key_reused')) throw error;
      showToast('Your order went through before that change.');
      navigation.replace('Orders');
    }
  };
}

function UnconfirmedOrderBanner({ checkout, dates }: CheckoutProps) {
  const navigation = useAppNavigation();
  const [isUnconfirmed] = useState(() => hasUnconfirmedPayment({ scope: checkout.item.id, payload: dates }));
  if (!isUnconfirmed) return null;
  return (
    <Banner
      tone="warning"
      title="Your last attempt may have gone through"
      message="If it did, trying again opens that order and doesn't place a second one."
      action={{ label: 'View orders', onPress: () => navigation.replace('Orders') }}
    />
  );
}

function ItemCard({ checkout: { item, kind, seller, deliveryDays }, dates }: CheckoutProps) {
  const deliveryTime = deliveryDays === null ? undefined : `Ready in ${pluralize(deliveryDays, 'day')}`;
  return (
    <Card>
      <OrderItemRow item={item} subtitle={formatOrderTerms({ kind, ...dates })} counterpart={seller}>
        <Rating
          average={item.ratingAvg}
          count={item.ratingCount}
          isVerbose
          detail={deliveryTime ?? item.city}
        />
      </OrderItemRow>
    </Card>
  );
}

function CheckoutForm({ checkout, dates }: CheckoutProps) {
  const { item, kind, quote, seller } = checkout;
  const { totalMinor } = quote;
  const formatAmount = useMoneyFormat();
  const placeOrder = usePlaceOrder(checkout);
  const [firstTotalMinor] = useState(totalMinor);
  const form = useAppForm({
    schema: createCheckoutSchema(checkout),
    defaultValues: createCheckoutDefaults(checkout),
    // A bank transfer can take days, and the delivery address has to outlast it.
    draftKey: `checkout:${item.id}`,
    errorFields: { crew_too_large: 'crewSize' },
    onSubmit: (details) => placeOrder({ targetId: item.id, totalMinor, ...dates, ...details }),
  });
  const isSale = kind === 'sale';
  const label = isSale ? `Pay ${formatAmount(totalMinor)}` : 'Send request';
  return (
    <Screen title={TITLE} footer={<SubmitBar form={form} label={label} />}>
      <FormBody className="gap-4 px-4 pt-1">
        <ItemCard checkout={checkout} dates={dates} />
        <UnconfirmedOrderBanner checkout={checkout} dates={dates} />
        {checkout.isSoldOut && <Banner tone="danger" message="This has sold out." />}
        {totalMinor !== firstTotalMinor && (
          <Banner
            tone="warning"
            title="The price has changed"
            message={`The total was ${formatAmount(firstTotalMinor)} and is now ${formatAmount(totalMinor)}.`}
          />
        )}
        <CheckoutFields checkout={checkout} control={form.control} />
        <CheckoutPriceCard quote={quote} terms={checkout} />
        {isSale ? (
          <WalletPaymentCard totalMinor={totalMinor} />
        ) : (
          <Banner
            title="You won't be charged yet"
            message={`${seller.displayName} has up to 48 hours to accept. You then pay from your wallet.`}
          />
        )}
        <CheckoutNoteField checkout={checkout} control={form.control} />
      </FormBody>
    </Screen>
  );
}

export function CheckoutScreen({ route }: ScreenProps<'Checkout'>) {
  usePrefetchWallet();
  const { targetId, startDate, endDate } = route.params;
  const dates = { startDate, endDate };
  const goBack = useGoBack();
  // A cached price from an earlier visit would be reported as a price change.
  const checkoutQuery = useQuery({ ...getCheckoutOptions({ query: { targetId, ...dates } }), gcTime: 0 });

  if (!checkoutQuery.data && hasErrorStatus(checkoutQuery.error, 403, 409, 422)) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="bag-remove-outline"
          title="This can't be ordered"
          message={getErrorMessage(checkoutQuery.error)}
          action={{ label: 'Go back', onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen title={TITLE} query={checkoutQuery} notFoundTitle="This is no longer available">
      {(checkout) => <CheckoutForm key={targetId} checkout={checkout} dates={dates} />}
    </QueryScreen>
  );
}
