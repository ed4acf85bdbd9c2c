import { act, screen } from '@testing-library/react-native';

import { buildAccount } from '../support/builders';
import { apiError, FakeApi } from '../support/fake-api';
import { renderScreen } from '../support/render';
import { TEST_TOKENS } from '../support/test-services';

async function submitSignUp(user, { password = 'correct horse', isAdult = true } = {}) {
  await user.paste(screen.getByLabelText('Email'), 'sam@example.com');
  await user.paste(screen.getByLabelText('Password'), password);
  if (isAdult) await user.press(screen.getByRole('checkbox', { name: "I'm 18 or older" }));
  await user.press(screen.getByRole('checkbox', { name: 'I accept the terms and community rules' }));
  await user.press(screen.getByRole('button', { name: 'Create account' }));
}

afterEach(() => jest.useRealTimers());

test('signing up and entering the code leads to onboarding', async () => {
  const api = new FakeApi()
    .on('POST /auth/sign-up', null)
    .on('POST /auth/confirm-email', TEST_TOKENS)
    .on('GET /me', buildAccount({ profile: null, city: null }));
  const { user } = await renderScreen('SignUp', { api });

  await submitSignUp(user);
  await user.paste(await screen.findByLabelText('Code'), '123 456');

  expect(await screen.findByText('Your profile')).toBeOnTheScreen();
  expect(api.getLastRequest('POST /auth/confirm-email').body).toMatchObject({
    email: 'sam@example.com',
    password: 'correct horse',
    code: '123456',
  });
});

test.each([
  [{ password: 'too short' }, 'Use at least 10 characters.'],
  [{ isAdult: false }, 'You must be 18 or older to join.'],
])('a sign-up with %o is refused', async (input, message) => {
  const { api, user } = await renderScreen('SignUp');

  await submitSignUp(user, input);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test('the terms can be read before signing up', async () => {
  const { user } = await renderScreen('SignUp');

  await user.press(screen.getByRole('button', { name: 'Read the terms' }));

  expect(await screen.findByText('Write to support@example.com.')).toBeOnTheScreen();
});

test('a wrong code shows a message', async () => {
  const api = new FakeApi().on('POST /auth/confirm-email', apiError(422, 'invalid_code'));
  const { user } = await renderScreen('ConfirmEmail', { api, params: { email: 'sam@example.com' } });

  await user.paste(screen.getByLabelText('Code'), '000000');

  expect(await screen.findByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
});

test('a new code can be requested after 30 seconds', async () => {
  jest.useFakeTimers();
  const api = new FakeApi().on('POST /auth/resend-code', null);
  const { user } = await renderScreen('ConfirmEmail', { api, params: { email: 'sam@example.com' } });
  expect(screen.getByText(/Resend in 30s/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();

  await act(() => jest.advanceTimersByTime(30_000));
  await user.press(screen.getByRole('button', { name: 'Resend code' }));

  expect(await screen.findByText('We sent a new code.')).toBeOnTheScreen();
  expect(api.getLastRequest('POST /auth/resend-code').body).toEqual({ email: 'sam@example.com' });
});
