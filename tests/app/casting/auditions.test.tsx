import { screen, waitFor } from '@testing-library/react-native';

import { buildPerson } from '../profile/builders';
import { buildPage } from '../support/builders';
import { chooseDialogAction } from '../support/dialogs';
import { apiError, FakeApi } from '../support/fake-api';
import { getCurrentRoute, renderScreen } from '../support/render';
import { buildCall, buildOwnCall, CALL_PARAMS } from './builders';

const INVITATION_ROUTE = 'PUT /casting-calls/{castingCallId}/invitations/{userId}';

function renderDetail(call, api = new FakeApi()) {
  return renderScreen('CastingCallDetail', {
    api: api.on('GET /casting-calls/{castingCallId}', call),
    params: CALL_PARAMS,
  });
}

async function renderTalentSearch(invitationReply, params?) {
  const api = new FakeApi()
    .on('GET /users', buildPage([buildPerson()]))
    .on('GET /me/casting-calls', buildPage([buildOwnCall()]))
    .on('GET /casting-calls/{castingCallId}', buildOwnCall())
    .on(INVITATION_ROUTE, invitationReply);
  const view = await renderScreen('TalentSearch', { api, params });
  await view.user.press(await screen.findByRole('button', { name: 'Invite Lena Ortiz to apply' }));
  return view;
}

test('a card shows the pay, the days left and the applicant count', async () => {
  await renderScreen('Auditions', { api: new FakeApi().on('GET /casting-calls', buildPage([buildCall()])) });

  expect(await screen.findByText('$350 / day')).toBeOnTheScreen();
  expect(screen.getByText('3 days left')).toBeOnTheScreen();
  expect(screen.getByText('42 applied')).toBeOnTheScreen();
});

test('filter chips combine', async () => {
  const { api, user } = await renderScreen('Auditions', {
    api: new FakeApi().on('GET /casting-calls', buildPage([])),
  });

  for (const name of ['Fits me', 'Paid', 'Mumbai', 'Closing soon'])
    await user.press(await screen.findByRole('button', { name }));

  await waitFor(() =>
    expect(api.getLastRequest('GET /casting-calls').query).toEqual({
      fitsMe: 'true',
      isPaid: 'true',
      cityId: '1275339',
      isClosingSoon: 'true',
    }),
  );
});

test('Apply is disabled after the deadline', async () => {
  await renderDetail(buildCall({ isAcceptingApplications: false, remainingDayCount: -1 }));

  expect(await screen.findByRole('button', { name: 'Deadline passed' })).toBeDisabled();
});

test('after applying, the button opens the application status', async () => {
  const api = new FakeApi().on('GET /applications/{applicationId}', apiError(404, 'not_found'));
  const { user } = await renderDetail(
    buildCall({ ownApplication: { id: 'application-1', status: 'viewed' } }),
    api,
  );

  await user.press(await screen.findByRole('button', { name: 'Application status' }));

  expect(getCurrentRoute()).toEqual({
    name: 'ApplicationStatus',
    params: { applicationId: 'application-1' },
  });
});

test('the creator closes a call after confirming', async () => {
  const closedCall = buildOwnCall({ status: 'closed', isAcceptingApplications: false });
  const { user } = await renderDetail(
    buildOwnCall(),
    new FakeApi().on('POST /casting-calls/{castingCallId}/close', closedCall),
  );

  await user.press(await screen.findByRole('button', { name: 'More options' }));
  await chooseDialogAction(user, 'Close call');
  await chooseDialogAction(user, 'Close call');

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

test('talent search asks which call an invitation is for', async () => {
  const { user } = await renderTalentSearch({});

  await user.press(await screen.findByText('Lead: dancer returning home'));

  expect(await screen.findByText('Lena Ortiz is invited to apply.')).toBeOnTheScreen();
});

test("talent search for a call starts from the call's playing age", async () => {
  const { api } = await renderTalentSearch({}, CALL_PARAMS);

  expect(await screen.findByText('Invited')).toBeOnTheScreen();
  expect(api.getLastRequest('GET /users').query).toMatchObject({ ageMin: '22', ageMax: '30' });
});

test('inviting an applicant says that they have applied', async () => {
  await renderTalentSearch(apiError(409, 'already_applied'), CALL_PARAMS);

  expect(await screen.findByText('Lena Ortiz has already applied.')).toBeOnTheScreen();
});
