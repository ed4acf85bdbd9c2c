import { screen, waitFor } from '@testing-library/react-native';

import { buildCall } from '../casting/builders';
import { buildLocation } from '../locations/builders';
import { buildListing } from '../market/builders';
import { buildPost } from '../posts/builders';
import { buildPerson } from '../profile/builders';
import { buildPage } from '../support/builders';
import { FakeApi, timeoutError } from '../support/fake-api';
import { renderScreen } from '../support/render';

const NO_RESULTS = {
  people: [],
  castingCalls: [],
  gear: [],
  services: [],
  locations: [],
  projects: [],
  groups: [],
  posts: [],
};

async function searchFor(text, api) {
  const rendered = await renderScreen('Search', { api });
  await rendered.user.type(await screen.findByRole('searchbox'), text, { submitEditing: true });
  return rendered;
}

test('the All view shows every area with results from one request', async () => {
  const people = [buildPerson({ displayName: 'Amélia Luz' })];
  const api = new FakeApi().on('GET /search', {
    ...NO_RESULTS,
    people,
    gear: [buildListing({ title: 'Amber gel' })],
  });

  await searchFor('a', api);

  expect(await screen.findByText('Amélia Luz')).toBeOnTheScreen();
  expect(screen.getByText('Amber gel')).toBeOnTheScreen();
  expect(screen.queryByLabelText('See all: Groups')).toBeNull();
  expect(api.getRequests('GET /search')).toHaveLength(1);
});

test('"See all" opens the tab with the same text', async () => {
  const api = new FakeApi()
    .on('GET /search', { ...NO_RESULTS, posts: [buildPost()] })
    .on('GET /search/posts', buildPage([buildPost({ caption: 'More haze' })]));
  const { user } = await searchFor('haze', api);

  await user.press(await screen.findByLabelText('See all: Posts'));

  expect(await screen.findByText('More haze')).toBeOnTheScreen();
  expect(api.getLastRequest('GET /search/posts').query).toEqual({ query: 'haze' });
});

test('"See all" under the auditions that fit turns on the Fits me filter', async () => {
  const api = new FakeApi().on('GET /casting-calls', buildPage([buildCall()]));
  const { user } = await renderScreen('Search', { api });

  await user.press(await screen.findByLabelText('See all: Auditions that fit you'));

  expect(await screen.findByRole('button', { name: 'Fits me' })).toBeSelected();
});

test('"See all" under the nearby locations lists the nearest first', async () => {
  const api = new FakeApi().on('GET /locations', buildPage([buildLocation()]));
  const { user } = await renderScreen('Search', { api });

  await user.press(await screen.findByLabelText('See all: Locations nearby'));

  await waitFor(() => expect(api.getRequests('GET /locations')).toHaveLength(2));
  expect(api.getLastRequest('GET /locations').query.sort).toBe('distance');
});

test('the Vendors tab lists people with that role', async () => {
  const { api, user } = await renderScreen('Search', { api: new FakeApi().on('GET /users', buildPage([])) });

  await user.press(await screen.findByRole('tab', { name: 'Vendors' }));

  await waitFor(() => expect(api.getLastRequest('GET /users').query).toEqual({ role: 'Vendor' }));
});

test('a failed search can be retried', async () => {
  const { user } = await searchFor('a', new FakeApi().on('GET /search', timeoutError, NO_RESULTS));
  await screen.findByText("That didn't load");

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('a recent search can be repeated', async () => {
  const { user } = await searchFor('gaffer', new FakeApi().on('GET /search', NO_RESULTS));
  await user.press(screen.getByLabelText('Clear search'));

  await user.press(await screen.findByRole('button', { name: 'gaffer' }));

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('gaffer');
});
