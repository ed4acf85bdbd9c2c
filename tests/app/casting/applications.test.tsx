import { screen, waitFor } from '@testing-library/react-native';

import { buildPost } from '../posts/builders';
import { buildProfile } from '../profile/builders';
import {
  buildOwnReel,
  buildPickedVideo,
  createComposerApi,
  pressButton,
  publishReel,
} from '../reels/support';
import { buildPage, buildPickedMedia } from '../support/builders';
import { chooseDialogAction } from '../support/dialogs';
import { apiError, FakeApi, networkError } from '../support/fake-api';
import { getCurrentRoute, renderScreen } from '../support/render';
import { buildApplication, buildCall, buildVideo, CALL_PARAMS } from './builders';

const APPLY_ROUTE = 'POST /casting-calls/{castingCallId}/applications';

async function renderApply(demoReel = buildPost({ media: [buildVideo('reel')] })) {
  const api = createComposerApi()
    .on('GET /casting-calls/{castingCallId}', buildCall())
    .on('GET /users/{userId}', buildProfile({ demoReel }))
    .on('GET /users/{userId}/posts', buildPage([]))
    .on('GET /applications/{applicationId}', buildApplication())
    .on('POST /media', buildVideo('tape'))
    .on(APPLY_ROUTE, buildApplication());
  const view = await renderScreen('Apply', { api, params: CALL_PARAMS });
  const sendButton = await screen.findByRole('button', { name: 'Send application' });

  async function pickSelfTape(durationMs: number) {
    view.services.mediaPicker.pickMedia.mockResolvedValue([buildPickedMedia({ kind: 'video', durationMs })]);
    await view.user.press(screen.getByText('Add a self-tape'));
    await chooseDialogAction(view.user, /library/i);
  }

  return { ...view, sendButton, pickSelfTape };
}

function renderStatus(application, api = new FakeApi()) {
  api.on('GET /applications/{applicationId}', application);
  return renderScreen('ApplicationStatus', { api, params: { applicationId: 'application-1' } });
}

test('an application is sent with its note and self-tape, and opens its status', async () => {
  const { api, user, sendButton, pickSelfTape } = await renderApply();
  await user.paste(screen.getByLabelText('Note (optional)'), 'Free in June.');
  await pickSelfTape(48_000);
  await screen.findByText('Self-tape · 0:48');

  await user.press(sendButton);

  await waitFor(() => expect(getCurrentRoute().name).toBe('ApplicationStatus'));
  expect(api.getLastRequest(APPLY_ROUTE).body).toEqual({ note: 'Free in June.', selfTapeKey: 'tape' });
});

test('without a demo reel, the user is led to add one', async () => {
  const { user } = await renderApply(null);
  const addButton = await screen.findByRole('button', { name: 'Add a demo reel' });
  expect(screen.getByRole('button', { name: 'Send application' })).toBeDisabled();

  await user.press(addButton);

  expect(getCurrentRoute().name).toBe('DemoReel');
});

test('publishing a new demo reel returns to the application, which keeps its note', async () => {
  const { api, services, user } = await renderApply(null);
  const demoReel = buildOwnReel({ isDemoReel: true });
  services.mediaPicker.pickMedia.mockResolvedValue([buildPickedVideo()]);
  await user.paste(screen.getByLabelText('Note (optional)'), 'Free in June.');
  await pressButton(user, 'Add a demo reel');
  await pressButton(user, 'Make a new reel');
  await pressButton(user, 'Choose from library');
  api.on('GET /posts/{postId}', demoReel).on('GET /users/{userId}', buildProfile({ demoReel }));

  await publishReel(user);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Send application' })).toBeEnabled());
  expect(getCurrentRoute().name).toBe('Apply');
  expect(screen.getByDisplayValue('Free in June.')).toBeOnTheScreen();
});

test('a self-tape over 5 minutes is refused before it is uploaded', async () => {
  const { api, pickSelfTape } = await renderApply();

  await pickSelfTape(301_000);

  expect(await screen.findByText(/up to 5 minutes long/)).toBeOnTheScreen();
  expect(api.getRequests('POST /media')).toHaveLength(0);
});

test('a failed self-tape upload can be retried', async () => {
  const { api, user, pickSelfTape } = await renderApply();
  api.on('POST /media', networkError);
  await pickSelfTape(48_000);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  api.on('POST /media', buildVideo('tape'));
  await user.press(retryButton);

  expect(await screen.findByText('Self-tape · 0:48')).toBeOnTheScreen();
});

test('a refused application keeps its note', async () => {
  const { api, user, sendButton } = await renderApply();
  api.on(APPLY_ROUTE, apiError(409, 'casting_call_closed'));
  await user.paste(screen.getByLabelText('Note (optional)'), 'Free in June.');

  await user.press(sendButton);

  expect(await screen.findByText('This casting call is closed.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Free in June.')).toBeOnTheScreen();
});

test('a decided application lists only the steps that happened', async () => {
  await renderStatus(
    buildApplication({
      status: 'rejected',
      viewedAt: '2027-06-03T12:00:00Z',
      decidedAt: '2027-06-04T12:00:00Z',
    }),
  );

  expect(await screen.findByLabelText(/^Rejected, ended here, 4 Jun/)).toBeOnTheScreen();
  expect(screen.queryByText('Shortlisted')).toBeNull();
});

test('an application says that its demo reel was deleted', async () => {
  await renderStatus(buildApplication({ demoReel: null }));

  expect(await screen.findByText('The demo reel sent with this application was deleted.')).toBeOnTheScreen();
});

test('withdrawing ends the timeline', async () => {
  const withdrawn = buildApplication({ status: 'withdrawn', decidedAt: '2027-06-04T12:00:00Z' });
  const { user } = await renderStatus(
    buildApplication(),
    new FakeApi().on('POST /applications/{applicationId}/withdraw', withdrawn),
  );

  await user.press(await screen.findByRole('button', { name: 'Withdraw' }));
  await chooseDialogAction(user, 'Withdraw');

  expect(await screen.findByLabelText(/^Withdrawn, ended here/)).toBeOnTheScreen();
});
