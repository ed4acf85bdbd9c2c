import { screen, waitFor } from '@testing-library/react-native';

import type { Group } from '@/lib/api/generated';

import { buildPost } from '../posts/builders';
import { buildPerson } from '../profile/builders';
import { buildCurrentUser, buildPage, buildUser } from '../support/builders';
import { chooseDialogAction } from '../support/dialogs';
import { apiError, FakeApi } from '../support/fake-api';
import { getCurrentRoute, renderScreen } from '../support/render';

const params = { groupId: 'group-1' };

function buildGroup(overrides: Partial<Group> = {}): Group {
  return {
    id: 'group-1',
    name: 'Camera Crew',
    description: 'Lighting plans',
    visibility: 'public',
    cover: null,
    owner: buildUser(),
    membership: 'none',
    memberCount: 12,
    newestMembers: [],
    joinRequestCount: 0,
    ...overrides,
  };
}

function buildOwnGroup(overrides: Partial<Group> = {}): Group {
  return buildGroup({ owner: buildCurrentUser(), membership: 'owner', ...overrides });
}

function createApi(...groupReplies) {
  return new FakeApi()
    .on('GET /groups/group-1', ...groupReplies)
    .on('GET /groups/group-1/posts', buildPage([buildPost({ caption: 'Lens test' })]));
}

test('a user without groups is led to Discover', async () => {
  const api = new FakeApi().on('GET /groups', ({ query }) =>
    buildPage(query.scope === 'discover' ? [buildGroup()] : []),
  );
  const { user } = await renderScreen('Groups', { api });

  await user.press(await screen.findByRole('button', { name: 'Discover groups' }));

  expect(await screen.findByText('Camera Crew')).toBeOnTheScreen();
});

test('joining a public group offers to post in it', async () => {
  const joinedGroup = buildGroup({ membership: 'member' });
  const api = createApi(buildGroup(), joinedGroup).on('PUT /groups/group-1/membership', joinedGroup);
  const { user } = await renderScreen('GroupDetail', { api, params });

  await user.press(await screen.findByRole('button', { name: 'Join Camera Crew' }));
  await user.press(await screen.findByRole('button', { name: 'Post to group' }));

  expect(getCurrentRoute()).toEqual({ name: 'PostComposer', params: { groupId: 'group-1' } });
});

test('asking to join a private group shows none of its posts', async () => {
  const requestedGroup = buildGroup({ visibility: 'private', membership: 'requested' });
  const api = createApi(buildGroup({ visibility: 'private' }), requestedGroup);
  api.on('PUT /groups/group-1/membership', requestedGroup);
  const { user } = await renderScreen('GroupDetail', { api, params });

  await user.press(await screen.findByRole('button', { name: 'Ask to join Camera Crew' }));

  expect(await screen.findByRole('button', { name: 'Requested Camera Crew' })).toBeOnTheScreen();
  expect(screen.queryByText('Lens test')).toBeNull();
});

test('leaving a private group hides its posts', async () => {
  const api = createApi(
    buildGroup({ visibility: 'private', membership: 'member' }),
    buildGroup({ visibility: 'private' }),
  );
  api.on('DELETE /groups/group-1/membership', null);
  const { user } = await renderScreen('GroupDetail', { api, params });
  await screen.findByText('Lens test');

  await user.press(screen.getByRole('button', { name: 'Joined Camera Crew' }));
  await chooseDialogAction(user, 'Leave');

  expect(await screen.findByText('This group is private')).toBeOnTheScreen();
  expect(screen.queryByText('Lens test')).not.toBeOnTheScreen();
});

test('a new group opens after it is created', async () => {
  const api = createApi(buildOwnGroup()).on('POST /groups', buildOwnGroup());
  const { user } = await renderScreen('CreateGroup', { api });

  await user.paste(screen.getByLabelText('Name'), 'Camera Crew');
  await user.press(screen.getByRole('radio', { name: /^Private/ }));
  await user.press(screen.getByRole('button', { name: 'Create group' }));

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'GroupDetail', params }));
  expect(api.getLastRequest('POST /groups').body).toEqual({
    name: 'Camera Crew',
    description: '',
    visibility: 'private',
    coverKey: null,
  });
});

test('a private group cannot be set to public', async () => {
  await renderScreen('EditGroup', { api: createApi(buildOwnGroup({ visibility: 'private' })), params });

  expect(await screen.findByRole('radio', { name: /^Public/ })).toBeDisabled();
});

test('a refused edit is explained', async () => {
  const api = createApi(buildOwnGroup()).on('PUT /groups/group-1', apiError(403, 'group_owner_required'));
  const { user } = await renderScreen('EditGroup', { api, params });

  await user.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByText("Only the group's owner can do that.")).toBeOnTheScreen();
});

test('a transfer ends the management of members', async () => {
  const api = createApi(buildOwnGroup())
    .on('GET /groups/group-1/members', buildPage([buildPerson()]))
    .on('PUT /groups/group-1/owner', buildGroup({ membership: 'member' }));
  const { user } = await renderScreen('GroupMembers', { api, params });

  await user.press(await screen.findByRole('button', { name: 'Manage Lena Ortiz' }));
  await chooseDialogAction(user, 'Make owner');
  await chooseDialogAction(user, 'Make owner');

  expect(await screen.findByText('Owner')).toBeOnTheScreen();
  expect(api.getLastRequest('PUT /groups/group-1/owner').body).toEqual({ userId: 'user-lena' });
});

test('the owner deletes the group after confirming', async () => {
  const api = createApi(buildOwnGroup()).on('DELETE /groups/group-1', null);
  const { user } = await renderScreen('GroupDetail', { api, params });

  await user.press(await screen.findByRole('button', { name: 'Group options' }));
  await chooseDialogAction(user, 'Delete group');
  await chooseDialogAction(user, 'Delete group');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Feed'));
});
