import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAccount, buildPage, buildUser } from '../support/builders';
import { apiError, FakeApi } from '../support/fake-api';
import { getCurrentRoute, renderScreen } from '../support/render';

const LIKE = {
  id: 'notification-1',
  kind: 'like',
  actor: buildUser(),
  otherActorCount: 2,
  subjectType: 'post',
  subjectId: 'post-1',
  text: 'liked your post.',
  isRead: false,
  createdAt: new Date().toISOString(),
};

function renderInbox() {
  return renderScreen('Notifications', { api: new FakeApi().on('GET /notifications', buildPage([LIKE])) });
}

test('grouped likes name the latest user and count the others', async () => {
  await renderInbox();

  expect(await screen.findByText('Lena Ortiz and 2 others liked your post.')).toBeOnTheScreen();
});

test('a verified actor has the badge', async () => {
  const notification = { ...LIKE, actor: buildUser({ verified: true }) };

  await renderScreen('Notifications', {
    api: new FakeApi().on('GET /notifications', buildPage([notification])),
  });

  expect(await screen.findByLabelText('Verified')).toBeOnTheScreen();
});

test('a tap marks the notification read and opens its subject', async () => {
  const { user, api } = await renderInbox();

  await user.press(await screen.findByLabelText(/liked your post/));

  expect(getCurrentRoute()).toEqual({ name: 'PostDetail', params: { postId: 'post-1' } });
  await waitFor(() => expect(api.getRequests('POST /notifications/notification-1/read')).toHaveLength(1));
});

test('a suspension notice returns a suspended user to the explanation', async () => {
  const notice = {
    ...LIKE,
    kind: 'moderation',
    actor: null,
    subjectType: 'user',
    text: 'Your account is suspended: Spam.',
  };
  const { user } = await renderScreen('Feed', {
    api: new FakeApi().on('GET /notifications', buildPage([notice])),
    account: buildAccount({ status: 'suspended' }),
  });
  await user.press(await screen.findByRole('button', { name: 'Notifications' }));

  await user.press(await screen.findByLabelText(/Your account is suspended/));

  expect(getCurrentRoute().name).toBe('RestrictedAccount');
});

test('"Mark all as read" clears the unread marks', async () => {
  const { user, api } = await renderInbox();
  await screen.findByLabelText(/^Unread/);
  api.on('POST /notifications/read', null).on('GET /notifications', buildPage([{ ...LIKE, isRead: true }]));

  await user.press(screen.getByLabelText('Mark all as read'));

  await waitFor(() => expect(screen.queryByLabelText(/^Unread/)).toBeNull());
});

/** The native switch's prop is `on` on Android and `value` on iOS. */
function isOrderSwitchOn() {
  const { on, value } = screen.getByLabelText('Orders').props;
  return on ?? value;
}

function renderPreferences(updateReply) {
  const api = new FakeApi()
    .on('GET /me/notification-preferences', { disabledCategories: [] })
    .on('PUT /me/notification-preferences', updateReply);
  return renderScreen('NotificationPreferences', { api });
}

test('turning off order emails saves that category', async () => {
  const { api } = await renderPreferences({ disabledCategories: ['order_email'] });

  await fireEvent(await screen.findByLabelText('Orders'), 'valueChange', false);

  await waitFor(() => expect(isOrderSwitchOn()).toBe(false));
  expect(api.getLastRequest('PUT /me/notification-preferences').body).toEqual({
    category: 'order_email',
    isEnabled: false,
  });
});

test('a preference that fails to save returns to its value', async () => {
  await renderPreferences(apiError(500, 'internal_error'));

  await fireEvent(await screen.findByLabelText('Orders'), 'valueChange', false);

  await screen.findByText('Something went wrong. Try again.');
  await waitFor(() => expect(isOrderSwitchOn()).toBe(true));
});
