import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/routes';
import { SubmitBar } from '@/components/form/submit-bar';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { WalletPaymentCard } from '@/components/wallet/wallet-payment-card';
import { useAppForm } from '@/hooks/use-app-form';
import { useMoneyFormat } from '@/hooks/use-money-format';
import { usePrefetchWallet, useWalletPayment } from '@/hooks/use-wallet';
import { type OrderDetail, payOrder } from '@/lib/api/generated';

import { CheckoutPriceCard } from './checkout-price-card';
import { OrderActionScreen, OrderSubjectCard, useOpenChangedOrder } from './order-action-screen';

const TITLE = 'Confirm and pay';

function PaymentForm({ order }: { order: OrderDetail }) {
  const openChangedOrder = useOpenChangedOrder();
  const payFromWallet = useWalletPayment({ subjectType: 'order', subjectId: order.id });
  const total = useMoneyFormat()(order.totalMinor);
  const form = useAppForm({
    schema: z.object({}),
    defaultValues: {},
    async onSubmit() {
      const request = { path: { orderId: order.id }, body: { totalMinor: order.totalMinor } };
      const { data } = await payFromWallet(request, (headers) => payOrder({ ...request, headers }));
      showToast(`You paid ${total}.`);
      openChangedOrder(data);
    },
  });
  return (
    <Screen title={TITLE} footer={<SubmitBar form={form} label={`Pay ${total}`} />}>
      <ScrollBody>
        <OrderSubjectCard order={order} />
        <CheckoutPriceCard quote={order} terms={order} />
        <WalletPaymentCard totalMinor={order.totalMinor} />
      </ScrollBody>
    </Screen>
  );
}

/** The checkout of a request that the seller has accepted. */
export function OrderPaymentScreen({ route }: ScreenProps<'OrderPayment'>) {
  usePrefetchWallet();
  return (
    <OrderActionScreen
      orderId={route.params.orderId}
      title={TITLE}
      actions={['pay']}
      unavailableTitle="This order isn't waiting for payment"
    >
      {(order) => <PaymentForm order={order} />}
    </OrderActionScreen>
  );
}
