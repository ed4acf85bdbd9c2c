import { Screen } from '@/components/ui/screen';

export function MarketScreen() {
  return (
    <Screen header="large" title="Market">
      {null}
    </Screen>
  );
}
