import { useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { QueryView } from '@/components/query-view';
import { SkeletonDetail } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { getHealthOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '@/lib/query/cache-updates';

import { apiError, FakeApi, networkError } from '../support/fake-api';
import { renderComponent } from '../support/render';

function HealthDetail() {
  return (
    <QueryView query={useQuery(getHealthOptions())} skeleton={<SkeletonDetail />}>
      {(health) => <Text>{health.status}</Text>}
    </QueryView>
  );
}

async function renderThenRefetch(refetchReply) {
  await renderComponent(<HealthDetail />, {
    api: new FakeApi().on('GET /health', { status: 'ok' }, refetchReply),
  });
  await screen.findByText('ok');
  await act(async () => {
    await invalidateOperations('getHealth');
    // Observers are notified in the next task.
    await new Promise((resolve) => setTimeout(resolve));
  });
}

test('an unreachable server shows the offline state', async () => {
  await renderComponent(<HealthDetail />, { api: new FakeApi().on('GET /health', networkError) });

  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
});

test('a failed refetch keeps the cached data', async () => {
  await renderThenRefetch(networkError);

  expect(screen.getByText('ok')).toBeOnTheScreen();
});

test('a 404 replaces the cached data', async () => {
  await renderThenRefetch(apiError(404, 'not_found'));

  expect(await screen.findByText("This isn't available")).toBeOnTheScreen();
});
