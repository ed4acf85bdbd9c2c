import { screen } from '@testing-library/react-native';

import { apiError, FakeApi } from '../support/fake-api';
import { renderScreen } from '../support/render';

const TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };

async function submitCredentials(user, email = 'meher@example.com') {
  await user.paste(screen.getByLabelText('Email'), email);
  await user.paste(screen.getByLabelText('Password'), 'correct horse');
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('signing in stores the tokens and opens the tabs', async () => {
  const api = new FakeApi().on('POST /auth/sign-in', TOKENS);
  const { user, services } = await renderScreen('SignIn', { api });

  await submitCredentials(user);

  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeSelected();
  expect(services.tokenStore.tokens).toEqual(TOKENS);
});

test('the email is sent trimmed and in lower case', async () => {
  const api = new FakeApi().on('POST /auth/sign-in', TOKENS);
  const { user } = await renderScreen('SignIn', { api });

  await submitCredentials(user, ' Meher@Example.com ');

  await screen.findByRole('tab', { name: 'Feed' });
  expect(api.getLastRequest('POST /auth/sign-in').body).toMatchObject({ email: 'meher@example.com' });
});

test('wrong credentials show a message and keep the input', async () => {
  const api = new FakeApi().on('POST /auth/sign-in', apiError(401, 'invalid_credentials'));
  const { user } = await renderScreen('SignIn', { api });

  await submitCredentials(user);

  expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('meher@example.com');
  expect(api.getRequests('POST /auth/refresh')).toHaveLength(0);
});

test('an unconfirmed email gets a new code and leads to code entry', async () => {
  const api = new FakeApi()
    .on('POST /auth/sign-in', apiError(403, 'email_not_confirmed'))
    .on('POST /auth/resend-code', null);
  const { user } = await renderScreen('SignIn', { api });

  await submitCredentials(user);

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  expect(api.getLastRequest('POST /auth/resend-code').body).toEqual({ email: 'meher@example.com' });
});

test('signing in while offline says so and sends nothing', async () => {
  const { api, user } = await renderScreen('SignIn', { isOnline: false });

  await submitCredentials(user);

  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test('a reset code and a new password sign the user in', async () => {
  const api = new FakeApi()
    .on('POST /auth/request-password-reset', null)
    .on('POST /auth/reset-password', TOKENS);
  const { user } = await renderScreen('SignIn', { api });

  await user.paste(screen.getByLabelText('Email'), 'meher@example.com');
  await user.press(screen.getByRole('button', { name: 'Forgot password?' }));
  await user.press(screen.getByRole('button', { name: 'Send code' }));
  await user.paste(await screen.findByLabelText('Code'), '123456');
  await user.paste(screen.getByLabelText('New password'), 'a new password');
  await user.press(screen.getByRole('button', { name: 'Save and sign in' }));

  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
  expect(api.getLastRequest('POST /auth/reset-password').body).toMatchObject({
    email: 'meher@example.com',
    code: '123456',
    newPassword: 'a new password',
  });
});
