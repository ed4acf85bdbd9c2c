import { screen } from '@testing-library/react-native';

import { buildPage } from '../support/builders';
import { FakeApi } from '../support/fake-api';
import { renderScreen } from '../support/render';
import { buildCredit } from './builders';

test('a confirmed offer waits for the other side', async () => {
  const api = new FakeApi()
    .on('GET /me/credits', buildPage([buildCredit()]), buildPage([buildCredit({ needsConfirmation: false })]))
    .on('PUT /credits/credit-1/confirmation', null);
  const { user } = await renderScreen('OwnCredits', { api });

  await user.press(await screen.findByRole('button', { name: 'Confirm credit' }));

  expect(await screen.findByText('Waiting for Lena Ortiz')).toBeOnTheScreen();
});

test("a private project's credit has no link", async () => {
  const api = new FakeApi().on('GET /users/user-1/credits', buildPage([buildCredit()]));

  await renderScreen('UserCredits', { api, params: { userId: 'user-1' } });

  expect(await screen.findByText('Mara · Private project')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Private project/ })).toBeNull();
});
