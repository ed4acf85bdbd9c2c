import { act, screen, waitFor } from '@testing-library/react-native';

import { getPlayers } from '../reels/support';
import { buildPage } from '../support/builders';
import { apiError, FakeApi } from '../support/fake-api';
import { renderScreen } from '../support/render';
import { buildApplicant, buildOwnCall, buildVideo, CALL_PARAMS } from './builders';

const LIST_ROUTE = 'GET /casting-calls/{castingCallId}/applicants';
const STAGES_ROUTE = 'PUT /casting-calls/{castingCallId}/applicant-stages';
const NOTE_ROUTE = 'PUT /applications/{applicationId}/private-note';
const VIEW_ROUTE = 'PUT /applications/{applicationId}/view';

function createApi(applicants = [buildApplicant('Isa'), buildApplicant('Nina', { stage: 'shortlisted' })]) {
  return new FakeApi()
    .on('GET /casting-calls/{castingCallId}', buildOwnCall())
    .on(LIST_ROUTE, buildPage(applicants))
    .on(STAGES_ROUTE, buildOwnCall({ applicantCounts: { new: 0, shortlisted: 0, hired: 0, rejected: 2 } }))
    .on(NOTE_ROUTE, {})
    .on(VIEW_ROUTE, {});
}

function buildApplicants(count: number) {
  return Array.from({ length: count }, (_, index) => buildApplicant(`Actor ${index + 1}`));
}

/** Serves Isa and Nina, and then each of `nextPageReplies`. */
function createPagedApi(...nextPageReplies) {
  const firstPage = buildPage([buildApplicant('Isa'), buildApplicant('Nina')], 'next');
  return createApi().on(LIST_ROUTE, firstPage, ...nextPageReplies);
}

function renderReview(api = createApi()) {
  return renderScreen('ApplicantReview', {
    api,
    params: { ...CALL_PARAMS, applicationId: 'application-Isa' },
  });
}

async function pressButtons(user, ...names: (string | RegExp)[]) {
  for (const name of names) await user.press(await screen.findByRole('button', { name }));
}

function getSentStages(api) {
  return api.getRequests(STAGES_ROUTE).map(({ body }) => body.changes.map(({ stage }) => stage));
}

async function finishVideo(key: string) {
  await waitFor(() => expect(screen.getByTestId('video-view').props.player.source.uri).toContain(key));
  await act(() => screen.getByTestId('video-view').props.player.emit('playToEnd'));
}

test('a counter filters the grid', async () => {
  const { api, user } = await renderScreen('Applicants', { api: createApi(), params: CALL_PARAMS });

  await pressButtons(user, 'New, 2');

  await waitFor(() => expect(api.getLastRequest(LIST_ROUTE).query.stage).toBe('new'));
});

test('a bulk move updates the counters, and Undo restores each stage', async () => {
  const { api, user } = await renderScreen('Applicants', { api: createApi(), params: CALL_PARAMS });

  await pressButtons(user, 'Select', 'Select all', 'Reject');
  expect(await screen.findByRole('button', { name: 'Rejected, 2' })).toBeOnTheScreen();
  await pressButtons(user, 'Undo');

  await waitFor(() =>
    expect(getSentStages(api)).toEqual([
      ['rejected', 'rejected'],
      ['new', 'shortlisted'],
    ]),
  );
});

test('a failed move is rolled back and reported', async () => {
  const api = createApi().on(STAGES_ROUTE, apiError(500, 'internal_error'));
  const { user } = await renderScreen('Applicants', { api, params: CALL_PARAMS });

  await pressButtons(user, 'Select', 'Select all', 'Hire');

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Isa, .*New$/ })).toBeOnTheScreen();
});

test('emptying the loaded part of a filter loads its next page', async () => {
  const api = createApi().on(LIST_ROUTE, ({ query }) =>
    query.cursor
      ? buildPage([buildApplicant('Zoya')])
      : buildPage(
          query.stage ? [buildApplicant('Isa', { stage: 'hired' })] : [],
          query.stage ? 'next' : null,
        ),
  );
  const { user } = await renderScreen('Applicants', { api, params: CALL_PARAMS });

  await pressButtons(user, 'New, 2');

  expect(await screen.findByText('Zoya')).toBeOnTheScreen();
  expect(screen.queryByText('Isa')).toBeNull();
});

test('a decision moves to the next applicant, and Undo returns', async () => {
  const { api, user } = await renderReview();

  await pressButtons(user, 'Shortlist');
  expect(await screen.findByText('Note from Nina')).toBeOnTheScreen();
  await pressButtons(user, 'Undo');

  expect(await screen.findByText('Note from Isa')).toBeOnTheScreen();
  await waitFor(() => expect(getSentStages(api)).toEqual([['shortlisted'], ['new']]));
});

test('the review plays the self-tape and the demo reel, then moves on', async () => {
  await renderReview(
    createApi([buildApplicant('Isa', { selfTape: buildVideo('tape-Isa') }), buildApplicant('Nina')]),
  );

  await finishVideo('tape-Isa');
  await finishVideo('reel-Isa');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});

test('only the applicant on screen is marked viewed', async () => {
  const { api } = await renderReview(
    createApi([buildApplicant('Isa', { isViewed: false }), buildApplicant('Nina', { isViewed: false })]),
  );

  await screen.findByText('Note from Isa');

  await waitFor(() =>
    expect(api.getRequests(VIEW_ROUTE).map(({ params }) => params.applicationId)).toEqual([
      'application-Isa',
    ]),
  );
});

test('a private note is saved and shown', async () => {
  const { api, user } = await renderReview();

  await pressButtons(user, 'Edit private note');
  await user.paste(await screen.findByLabelText('Private note'), 'Call back.');
  await pressButtons(user, 'Save note');

  expect(await screen.findByText('Call back.')).toBeOnTheScreen();
  expect(api.getLastRequest(NOTE_ROUTE).body).toEqual({ privateNote: 'Call back.' });
});

test('a decision made while the next page loads is kept, and does not restart the request', async () => {
  const nextPage = Promise.withResolvers();
  const { api, user } = await renderReview(createPagedApi(() => nextPage.promise));
  await pressButtons(user, 'Shortlist');
  await screen.findByText('2 of 2+');

  await act(() => nextPage.resolve(buildPage([buildApplicant('Zoya')])));
  await screen.findByText('2 of 3');
  await pressButtons(user, 'Previous applicant');

  expect(await screen.findByText('Shortlisted')).toBeOnTheScreen();
  expect(api.getRequests(LIST_ROUTE)).toHaveLength(2);
});

test('Next reports a failed page, and retries it', async () => {
  const { api, user } = await renderReview(createPagedApi(apiError(400, 'internal_error')));
  await pressButtons(user, 'Next applicant', 'Next applicant');
  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();

  api.on(LIST_ROUTE, buildPage([buildApplicant('Zoya')]));
  await pressButtons(user, 'Next applicant');

  expect(await screen.findByText('Note from Zoya')).toBeOnTheScreen();
});

test('the grid of 2,000 applicants mounts under 50 tiles and moves all in one request', async () => {
  const { api, user } = await renderScreen('Applicants', {
    api: createApi(buildApplicants(2000)),
    params: CALL_PARAMS,
  });
  expect((await screen.findAllByText(/^Actor \d+$/)).length).toBeLessThan(50);

  await pressButtons(user, 'Select', 'Select all', 'Reject');

  expect(await screen.findByText('2,000 applicants rejected.')).toBeOnTheScreen();
  expect(getSentStages(api).map((stages) => stages.length)).toEqual([2000]);
});

test('the review of 2,000 applicants holds two players', async () => {
  const { user } = await renderScreen('ApplicantReview', {
    api: createApi(buildApplicants(2000)),
    params: { ...CALL_PARAMS, applicationId: 'application-Actor 1500' },
  });

  await pressButtons(user, 'Shortlist');

  expect(await screen.findByText('1,501 of 2,000')).toBeOnTheScreen();
  await waitFor(() => expect(getPlayers()).toHaveLength(2));
});
