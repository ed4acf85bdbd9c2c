import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount, buildMedia, buildPage } from '../support/builders';
import { apiError, FakeApi } from '../support/fake-api';
import { renderScreen } from '../support/render';
import { author, buildHistory, buildReportCase, moderatorAccount } from './builders';

const LIST_ROUTE = 'GET /admin/report-cases';
const DECISION_ROUTE = 'POST /admin/report-cases/{caseId}/decision';

function createApi(reportCase = buildReportCase()) {
  return new FakeApi()
    .on('GET /admin/queue-counts', { reports: 1, verifications: 4, listings: 0 })
    .addDefault(LIST_ROUTE, buildPage([reportCase]));
}

function renderQueue(api, params?) {
  return renderScreen('AdminQueue', { api, account: moderatorAccount, params });
}

async function submitDecision(user, label, note = '') {
  await user.press(await screen.findByRole('button', { name: label }));
  if (note) await user.paste(await screen.findByLabelText('Note'), note);
  await user.press(await screen.findByRole('button', { name: `Confirm: ${label}` }));
}

test('a case shows the content, its reports and the history of its author', async () => {
  await renderQueue(createApi());

  expect(await screen.findByText('Pay to audition')).toBeOnTheScreen();
  expect(screen.getByText('@tobi: “Asked me for $50”')).toBeOnTheScreen();
  expect(screen.getByText(/2 removals$/)).toBeOnTheScreen();
});

test('each tab shows its count', async () => {
  await renderQueue(createApi());

  expect(await screen.findByRole('tab', { name: 'Verifications 4' })).toBeOnTheScreen();
});

test('the first tab with a pending case opens', async () => {
  const api = new FakeApi()
    .on('GET /admin/queue-counts', { reports: 0, verifications: 0, disputes: 2 })
    .on(LIST_ROUTE, buildPage([]))
    .on('GET /admin/disputes', buildPage([]));

  await renderQueue(api);

  expect(await screen.findByRole('tab', { name: 'Disputes 2', selected: true })).toBeOnTheScreen();
});

test('a removal sends its note and leaves the queue', async () => {
  const { api, user } = await renderQueue(createApi().on(DECISION_ROUTE, null));
  await screen.findByText('Pay to audition');
  api.on(LIST_ROUTE, buildPage([]));

  await submitDecision(user, 'Remove', 'Auditions are free.');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(api.getLastRequest(DECISION_ROUTE).body).toEqual({ action: 'remove', note: 'Auditions are free.' });
});

test('a removal asks for a note', async () => {
  const { user } = await renderQueue(createApi());

  await submitDecision(user, 'Remove');

  expect(await screen.findByText('Add a note that says why.')).toBeOnTheScreen();
});

test('a failed decision keeps its note', async () => {
  const { user } = await renderQueue(createApi().on(DECISION_ROUTE, apiError(503, 'service_unavailable')));

  await submitDecision(user, 'Remove', 'Auditions are free.');

  expect(await screen.findByText(/Setfolk is unavailable/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Auditions are free.');
});

test('a case that another moderator decided leaves the queue', async () => {
  const { api, user } = await renderQueue(createApi().on(DECISION_ROUTE, apiError(409, 'already_decided')));
  await screen.findByText('Pay to audition');
  api.on(LIST_ROUTE, buildPage([]));

  await submitDecision(user, 'Dismiss');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(screen.getByText('Another moderator has already decided this.')).toBeOnTheScreen();
});

test('a suspended author cannot be suspended again', async () => {
  await renderQueue(createApi(buildReportCase({ authorHistory: buildHistory({ status: 'suspended' }) })));

  await screen.findByText('Author suspended');

  expect(screen.queryByRole('button', { name: 'Remove and suspend' })).not.toBeOnTheScreen();
});

test('a verification is approved without a note', async () => {
  const decisionRoute = 'POST /admin/verification-requests/{requestId}/decision';
  const request = {
    id: 'request-1',
    user: author,
    history: buildHistory(),
    statement: '',
    evidence: [buildMedia()],
    createdAt: '2020-06-01T12:00:00Z',
  };
  const api = createApi()
    .on('GET /admin/verification-requests', buildPage([request]))
    .on(decisionRoute, null);
  const { user } = await renderQueue(api, { tab: 'verifications' });

  await submitDecision(user, 'Approve');

  await waitFor(() =>
    expect(api.getLastRequest(decisionRoute)?.body).toEqual({ isApproved: true, note: '' }),
  );
});

test('the queue closes when the moderator role is revoked', async () => {
  await renderQueue(createApi().on(LIST_ROUTE, apiError(403, 'forbidden')).on('GET /me', buildAccount()));

  expect(await screen.findByText('Moderators only')).toBeOnTheScreen();
});

test('a suspended user is restored from their history', async () => {
  const restoreRoute = 'POST /admin/users/{userId}/restore';
  const overview = { user: author, history: buildHistory({ status: 'suspended' }), openCaseCount: 0 };
  const api = new FakeApi()
    .on('GET /admin/users/{userId}', overview)
    .on('GET /admin/audit-log', buildPage([]))
    .on(restoreRoute, null);
  const { user } = await renderScreen('UserHistory', {
    api,
    account: moderatorAccount,
    params: { userId: author.id },
  });

  await submitDecision(user, 'Restore', 'Our mistake.');

  await waitFor(() => expect(api.getLastRequest(restoreRoute)?.body).toEqual({ note: 'Our mistake.' }));
});
