import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigation-ref';
import { FollowSuggestions } from '@/components/people/follow-suggestions';

import { buildCurrentUser, buildPage } from '../support/builders';
import { apiError, FakeApi, timeoutError } from '../support/fake-api';
import { renderComponent, renderScreen } from '../support/render';
import { buildPerson } from './builders';

function renderSuggestions(followReply) {
  const api = new FakeApi()
    .on('GET /me/follow-suggestions', buildPage([buildPerson()]))
    .on('PUT /users/user-lena/follow', followReply)
    .on('DELETE /users/user-lena/follow', null);
  return renderComponent(<FollowSuggestions />, { api });
}

test('a follow shows before the server answers, and an unfollow waits for that answer', async () => {
  const followResponse = Promise.withResolvers();
  const { user, api } = await renderSuggestions(() => followResponse.promise);

  await user.press(await screen.findByRole('button', { name: 'Follow Lena Ortiz' }));
  await user.press(await screen.findByRole('button', { name: 'Following Lena Ortiz' }));

  expect(await screen.findByRole('button', { name: 'Follow Lena Ortiz' })).toBeOnTheScreen();
  expect(api.getRequests('DELETE /users/user-lena/follow')).toHaveLength(0);
  await act(() => followResponse.resolve(null));
  await waitFor(() => expect(api.getRequests('DELETE /users/user-lena/follow')).toHaveLength(1));
});

test('a failed follow is reverted', async () => {
  const { user, api } = await renderSuggestions(timeoutError);

  await user.press(await screen.findByRole('button', { name: 'Follow Lena Ortiz' }));

  await waitFor(() => expect(api.getRequests('PUT /users/user-lena/follow')).toHaveLength(1));
  expect(await screen.findByRole('button', { name: 'Follow Lena Ortiz' })).toBeOnTheScreen();
});

test('the user has no Follow button in a list of followers', async () => {
  const api = new FakeApi().on(
    'GET /users/user-lena/followers',
    buildPage([buildPerson(buildCurrentUser())]),
  );

  await renderScreen('Relationships', { api, params: { userId: 'user-lena' } });

  expect(await screen.findByText('Meher Rao')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Follow Meher Rao' })).not.toBeOnTheScreen();
});

test('a declined request leaves the list', async () => {
  const api = new FakeApi()
    .on('GET /me/connection-requests', buildPage([buildPerson()]), buildPage([]))
    .on('POST /me/connection-requests/user-lena/decline', { connectionState: 'none' });
  const { user } = await renderScreen('ConnectionRequests', { api });

  await user.press(await screen.findByRole('button', { name: 'Decline Lena Ortiz' }));

  expect(await screen.findByText('No requests')).toBeOnTheScreen();
  expect(api.getRequests('POST /me/connection-requests/user-lena/decline')).toHaveLength(1);
});

test('accepting a withdrawn request explains why it failed', async () => {
  const api = new FakeApi()
    .on('GET /me/connection-requests', buildPage([buildPerson()]), buildPage([]))
    .on('POST /me/connection-requests/user-lena/accept', apiError(404, 'not_found'));
  const { user } = await renderScreen('ConnectionRequests', { api });

  await user.press(await screen.findByRole('button', { name: 'Accept Lena Ortiz' }));

  expect(await screen.findByText('That request is no longer open.')).toBeOnTheScreen();
});

test('"Find people" returns to the tabs instead of opening a second copy of them', async () => {
  const userId = buildCurrentUser().id;
  const api = new FakeApi().on(`GET /users/${userId}/followers`, buildPage([]));
  const { user } = await renderScreen('Relationships', { api, params: { userId } });

  await user.press(await screen.findByRole('button', { name: 'Find people' }));

  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs']);
});
