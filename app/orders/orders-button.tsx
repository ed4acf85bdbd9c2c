import { useQuery } from '@tanstack/react-query';

import { IconButton } from '@/components/ui/icon-button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { getOrderCountsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

/** Opens Orders, and counts those that wait for the user. */
export function OrdersButton() {
  const navigation = useAppNavigation();
  const { data: counts } = useQuery(getOrderCountsOptions());
  return (
    <IconButton
      icon="receipt-outline"
      accessibilityLabel="Orders"
      badgeCount={counts?.needsActionCount}
      onPress={() => navigation.navigate('Orders')}
    />
  );
}
