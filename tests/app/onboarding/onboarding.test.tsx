import { screen } from '@testing-library/react-native';

import { simulateRestart } from '../support/app-state';
import { buildAccount, buildCity, buildPage } from '../support/builders';
import { apiError, FakeApi } from '../support/fake-api';
import { renderScreen } from '../support/render';

function renderOnboarding(api = new FakeApi()) {
  api.on('GET /cities', buildPage([buildCity()])).on('GET /handle-availability', ({ query }) => ({
    handle: query.handle,
    isAvailable: query.handle !== 'lena.dp',
  }));
  return renderScreen('Onboarding', { api, account: buildAccount({ profile: null, city: null }) });
}

async function submitProfile(user) {
  await user.paste(screen.getByLabelText('Name'), ' Meher Rao ');
  await user.paste(screen.getByLabelText('Handle'), '@Meher');
  await user.press(screen.getByRole('radio', { name: 'Artist' }));
  await user.press(screen.getByRole('button', { name: 'City, Choose a city' }));
  await user.paste(screen.getByLabelText('Search cities'), 'Bombay');
  await user.press(await screen.findByText('Mumbai'));
  await user.press(await screen.findByRole('button', { name: 'Join Setfolk' }));
}

test('completing the profile opens the tabs', async () => {
  const { api, user } = await renderOnboarding(new FakeApi().on('POST /me/profile', buildAccount()));

  await submitProfile(user);

  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeSelected();
  expect(api.getLastRequest('POST /me/profile').body).toEqual({
    displayName: 'Meher Rao',
    handle: 'meher',
    accountType: 'person',
    role: 'Artist',
    cityId: 1275339,
    avatarKey: null,
  });
});

test('an empty form names everything that is missing', async () => {
  const { user } = await renderOnboarding();

  await user.press(screen.getByRole('button', { name: 'Join Setfolk' }));

  for (const message of ['Enter your name.', 'Choose a handle.', 'Choose a role.', 'Choose a city.']) {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
});

test.each([
  ['@Meher', '@meher is available.'],
  ['lena.dp', 'That handle is taken. Try another.'],
])('typing the handle %s shows "%s"', async (handle, message) => {
  const { user } = await renderOnboarding();

  await user.paste(screen.getByLabelText('Handle'), handle);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test("a draft's handle is checked again after a restart", async () => {
  const { user } = await renderOnboarding();
  await user.paste(screen.getByLabelText('Handle'), 'lena.dp');

  await simulateRestart();
  await renderOnboarding();

  expect(await screen.findByText('That handle is taken. Try another.')).toBeOnTheScreen();
});

test('a handle taken since the check is reported under its field', async () => {
  const { user } = await renderOnboarding(
    new FakeApi().on('POST /me/profile', apiError(409, 'handle_taken')),
  );

  await submitProfile(user);

  expect(await screen.findByHintText('That handle is taken. Try another.')).toHaveDisplayValue('@Meher');
});
