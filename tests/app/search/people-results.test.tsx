import { screen, waitFor } from '@testing-library/react-native';

import { PeopleResults } from '@/components/people/people-results';

import { buildPerson } from '../profile/builders';
import { buildPage } from '../support/builders';
import { FakeApi } from '../support/fake-api';
import { renderComponent } from '../support/render';

function createApi() {
  return new FakeApi().on('GET /users', ({ query }) => buildPage(query.skills ? [] : [buildPerson()]));
}

test('the filter sheet adds its filters to the search', async () => {
  const { user, api } = await renderComponent(<PeopleResults query="rao" />, { api: createApi() });

  await user.press(screen.getByRole('button', { name: 'Filters' }));
  await user.press(await screen.findByRole('radio', { name: 'Artist' }));
  await user.paste(screen.getByLabelText('Skills'), 'dance');
  await user.paste(screen.getByLabelText('Minimum age'), '18');
  await user.press(screen.getByRole('button', { name: 'Show results' }));

  await waitFor(() =>
    expect(api.getLastRequest('GET /users').query).toEqual({
      query: 'rao',
      role: 'Artist',
      skills: 'dance',
      ageMin: '18',
    }),
  );
});

test('a reversed age range cannot be applied', async () => {
  const { user } = await renderComponent(<PeopleResults query="" />, { api: createApi() });

  await user.press(screen.getByRole('button', { name: 'Filters' }));
  await user.paste(await screen.findByLabelText('Minimum age'), '30');
  await user.paste(screen.getByLabelText('Maximum age'), '20');

  expect(screen.getByText('Put the lower age first.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show results' })).toBeDisabled();
});

test.each(['Remove filter Dance', 'Clear filters'])('"%s" widens an empty search', async (buttonName) => {
  const { user } = await renderComponent(<PeopleResults query="" initialFilters={{ skills: ['Dance'] }} />, {
    api: createApi(),
  });
  await screen.findByText('No one found');

  await user.press(screen.getByRole('button', { name: buttonName }));

  expect(await screen.findByText('Lena Ortiz')).toBeOnTheScreen();
});

test('a search made offline says so', async () => {
  await renderComponent(<PeopleResults query="" />, { api: createApi(), isOnline: false });

  expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
});
