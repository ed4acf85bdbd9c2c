import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount, buildCurrentUser, buildMedia } from '../support/builders';
import { apiError, FakeApi } from '../support/fake-api';
import { renderScreen } from '../support/render';
import { buildProfile } from './builders';

function renderEditor(saveReply = buildAccount()) {
  const profile = buildProfile({ ...buildCurrentUser({ avatar: buildMedia() }), skills: ['Dance'] });
  const api = new FakeApi().on('GET /users/user-meher', profile).on('PUT /me/profile', saveReply);
  return renderScreen('EditProfile', { api });
}

test('Save sends the edits together with the unchanged fields', async () => {
  const { user, api } = await renderEditor();

  await user.paste(await screen.findByLabelText('Bio'), ' Actor. ');
  await user.paste(screen.getByLabelText('Minimum age'), '22');
  await user.paste(screen.getByLabelText('Maximum age'), '30');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(api.getLastRequest('PUT /me/profile')?.body).toEqual({
      avatarKey: 'media-1',
      accountType: 'person',
      displayName: 'Meher Rao',
      handle: 'meher',
      bio: 'Actor.',
      role: 'Artist',
      cityId: 1275339,
      disciplines: [],
      skills: ['Dance'],
      languages: [],
      ageMin: 22,
      ageMax: 30,
    }),
  );
});

test("the user's own handle is not checked for availability", async () => {
  const { api } = await renderEditor();

  expect(await screen.findByLabelText('Handle')).toHaveDisplayValue('meher');

  expect(api.getRequests('GET /handle-availability')).toEqual([]);
});

test('half an age range is not sent', async () => {
  const { user, api } = await renderEditor();

  await user.paste(await screen.findByLabelText('Minimum age'), '22');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter both ages, or leave both empty.')).toBeOnTheScreen();
  expect(api.getRequests('PUT /me/profile')).toHaveLength(0);
});

test('a taken handle is reported and the input is kept', async () => {
  const { user } = await renderEditor(apiError(409, 'handle_taken'));

  await user.paste(await screen.findByLabelText('Bio'), 'Actor.');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('That handle is taken. Try another.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Actor.');
});
