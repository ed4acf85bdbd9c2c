import { useState } from 'react';

import { LocationBrowser } from '@/app/locations/location-browser';
import { OrdersButton } from '@/app/orders/orders-button';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/tabs';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { ListingBrowser } from './listing-browser';

const PANES = [
  { value: 'listings', label: 'Gear & services' },
  { value: 'locations', label: 'Locations' },
] as const;

const CREATE_ACTIONS = {
  listings: {
    label: 'Sell',
    accessibilityLabel: 'Sell, rent out or offer a service',
    route: 'ListingEditor',
  },
  locations: { label: 'Host', accessibilityLabel: 'Host shoots at your location', route: 'LocationEditor' },
} as const;

export function MarketScreen() {
  const navigation = useAppNavigation();
  const [pane, setPane] = useState<keyof typeof CREATE_ACTIONS>('listings');
  const { route: editorRoute, ...createLabels } = CREATE_ACTIONS[pane];
  return (
    <Screen
      header="large"
      title="Market"
      actions={
        <>
          <Button {...createLabels} size="small" onPress={() => navigation.navigate(editorRoute)} />
          <OrdersButton />
          <IconButton
            icon="wallet-outline"
            accessibilityLabel="Wallet"
            onPress={() => navigation.navigate('Wallet')}
          />
        </>
      }
    >
      <SegmentedControl options={PANES} value={pane} onChange={setPane} className="mx-4 mb-2" />
      {pane === 'listings' ? <ListingBrowser /> : <LocationBrowser />}
    </Screen>
  );
}
