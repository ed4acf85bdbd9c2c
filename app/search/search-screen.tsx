import { Screen } from '@/components/ui/screen';

export function SearchScreen() {
  return (
    <Screen header="large" title="Search">
      {null}
    </Screen>
  );
}
