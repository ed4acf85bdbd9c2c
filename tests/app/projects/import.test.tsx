import { screen } from '@testing-library/react-native';

import { chooseDialogAction } from '../support/dialogs';
import { apiError } from '../support/fake-api';
import { renderScreen } from '../support/render';
import { buildBreakdown, createProjectApi, PROJECT_PARAMS as params } from './builders';

const IMPORT_ROUTE = 'POST /projects/project-1/screenplay';

async function submitPastedText(...replies) {
  const api = createProjectApi().on(IMPORT_ROUTE, ...replies);
  const { user } = await renderScreen('ScreenplayImport', { api, params });
  await user.press(await screen.findByRole('tab', { name: 'Paste text' }));
  await user.paste(screen.getByLabelText('Script'), 'INT. HALL - DAY');
  await user.press(screen.getByRole('button', { name: 'Break it down' }));
  return { api, user };
}

test('a script without scenes is explained and kept', async () => {
  await submitPastedText(apiError(422, 'no_scenes'));

  expect(await screen.findByText(/^We found no scenes/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('INT. HALL - DAY')).toBeOnTheScreen();
});

test('corrections are replaced after a confirmation', async () => {
  const { api, user } = await submitPastedText(apiError(409, 'breakdown_edited'), buildBreakdown());

  await chooseDialogAction(user, 'Replace');

  expect(await screen.findByText('Found 1 scene and 1 character.')).toBeOnTheScreen();
  expect(api.getRequests(IMPORT_ROUTE).map(({ query }) => query.replacesEdits)).toEqual(['false', 'true']);
});

test('keeping corrections sends no second request', async () => {
  const { api, user } = await submitPastedText(apiError(409, 'breakdown_edited'));

  await chooseDialogAction(user, 'Keep corrections');

  expect(api.getRequests(IMPORT_ROUTE)).toHaveLength(1);
});
