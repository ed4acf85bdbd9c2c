import { screen } from '@testing-library/react-native';

import { FakeApi } from '../support/fake-api';
import { renderScreen } from '../support/render';

const params = { subjectType: 'post', subjectId: 'post-1' } as const;

async function sendReport(user, reasonLabel?) {
  if (reasonLabel) await user.press(screen.getByRole('radio', { name: reasonLabel }));
  await user.press(screen.getByRole('button', { name: 'Send report' }));
}

test('a report sends its subject and reason', async () => {
  const { api, user } = await renderScreen('Report', {
    params,
    api: new FakeApi().on('POST /reports', null),
  });

  await sendReport(user, 'Scam or fraud');

  expect(await screen.findByText('Thanks. A moderator will review your report.')).toBeOnTheScreen();
  expect(api.getLastRequest('POST /reports').body).toEqual({ ...params, reason: 'scam', details: '' });
});

test('a report needs a reason', async () => {
  const { user } = await renderScreen('Report', { params });

  await sendReport(user);

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('"Something else" needs details', async () => {
  const { user } = await renderScreen('Report', { params });

  await sendReport(user, 'Something else');

  expect(await screen.findByText("Tell us what's wrong.")).toBeOnTheScreen();
});

test('a report keeps its reason while offline', async () => {
  const { user } = await renderScreen('Report', { params, isOnline: false });

  await sendReport(user, 'Spam');

  expect((await screen.findAllByText("You're offline.")).length).toBeGreaterThan(0);
  expect(screen.getByRole('radio', { name: 'Spam' })).toBeChecked();
});
