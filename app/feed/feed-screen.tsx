import { Screen } from '@/components/ui/screen';

export function FeedScreen() {
  return (
    <Screen header="large" title="Feed">
      {null}
    </Screen>
  );
}
