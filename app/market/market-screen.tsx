import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { ListingBrowser } from './listing-browser';

export function MarketScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen
      header="large"
      title="Market"
      actions={
        <>
          <Button
            label="Sell"
            accessibilityLabel="Sell, rent out or offer a service"
            icon="add"
            size="small"
            onPress={() => navigation.navigate('ListingEditor')}
          />
          <IconButton
            icon="receipt-outline"
            accessibilityLabel="Orders"
            onPress={() => navigation.navigate('Orders')}
          />
          <IconButton
            icon="wallet-outline"
            accessibilityLabel="Wallet"
            onPress={() => navigation.navigate('Wallet')}
          />
        </>
      }
    >
      <ListingBrowser />
    </Screen>
  );
}
