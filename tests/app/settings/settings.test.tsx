import { screen, waitFor } from '@testing-library/react-native';

import { useThemeStore } from '@/hooks/use-theme';

import { chooseDialogAction } from '../support/dialogs';
import { apiError, FakeApi } from '../support/fake-api';
import { getCurrentRoute, renderScreen } from '../support/render';

async function signOut(user) {
  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  await chooseDialogAction(user, 'Sign out');
}

async function submitPasswordChange(user) {
  await user.paste(screen.getByLabelText('Current password'), 'old password');
  await user.paste(screen.getByLabelText('New password'), 'a new password');
  await user.press(screen.getByRole('button', { name: 'Save password' }));
}

test('signing out revokes the login session and shows Welcome', async () => {
  const { api, user } = await renderScreen('Settings', {
    api: new FakeApi().on('POST /auth/sign-out', null),
  });

  await signOut(user);

  await waitFor(() => expect(getCurrentRoute().name).toBe('Welcome'));
  expect(api.getLastRequest('POST /auth/sign-out').body).toEqual({ refreshToken: 'refresh-1' });
});

test('signing out works offline', async () => {
  const { user, services } = await renderScreen('Settings', { isOnline: false });

  await signOut(user);

  await waitFor(() => expect(getCurrentRoute().name).toBe('Welcome'));
  expect(services.tokenStore.tokens).toBeNull();
});

test('choosing an appearance sets the theme preference', async () => {
  const { user } = await renderScreen('Settings');

  await user.press(screen.getByText('Dark'));

  expect(useThemeStore.getState().preference).toBe('dark');
});

test('changing the password confirms it and goes back', async () => {
  const api = new FakeApi().on('POST /auth/change-password', null);
  const { user } = await renderScreen('ChangePassword', { api });

  await submitPasswordChange(user);

  expect(await screen.findByText('Password changed.')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Feed');
  expect(api.getLastRequest('POST /auth/change-password').body).toEqual({
    currentPassword: 'old password',
    newPassword: 'a new password',
  });
});

test('a wrong current password is reported under its field', async () => {
  const api = new FakeApi().on('POST /auth/change-password', apiError(422, 'incorrect_password'));
  const { user } = await renderScreen('ChangePassword', { api });

  await submitPasswordChange(user);

  expect(await screen.findByHintText("That isn't your current password.")).toHaveDisplayValue('old password');
});
