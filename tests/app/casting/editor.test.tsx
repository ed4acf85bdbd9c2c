import { screen, waitFor } from '@testing-library/react-native';

import { CastingEditor } from '@/app/casting/editor/casting-editor-screen';

import { buildAccount, buildCurrentUser } from '../support/builders';
import { chooseDialogAction } from '../support/dialogs';
import { apiError, FakeApi } from '../support/fake-api';
import { getCurrentRoute, renderComponent, renderScreen } from '../support/render';
import { buildOwnCall, CALL_PARAMS } from './builders';

const CREATION_ROUTE = 'POST /casting-calls';
const account = buildAccount({ profile: buildCurrentUser({ verified: true }) });
const prefill = { title: 'Mara', roleNeeded: 'Actor', city: { id: 2643743, name: 'London' } };

function createApi(call = buildOwnCall()) {
  return new FakeApi().on(CREATION_ROUTE, call).on('GET /casting-calls/{castingCallId}', call);
}

async function pressButton(user, name: string) {
  await user.press(await screen.findByRole('button', { name }));
}

test('an unverified user sees the prompt and cannot publish', async () => {
  await renderScreen('CastingEditor');

  expect(await screen.findByText('Get verified to post casting calls.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('an unverified user saves a draft that has only a title', async () => {
  const { api, user } = await renderScreen('CastingEditor', { api: createApi() });

  await user.paste(await screen.findByLabelText('Title'), 'An idea');
  await pressButton(user, 'Save draft');

  expect(await screen.findByText('Draft saved to My calls.')).toBeOnTheScreen();
  expect(api.getLastRequest(CREATION_ROUTE).body).toMatchObject({
    title: 'An idea',
    isDraft: true,
    pay: null,
  });
});

test('publishing an empty form names every missing field', async () => {
  const { user } = await renderScreen('CastingEditor', { account });

  await pressButton(user, 'Publish');

  expect(await screen.findByText('Add a title.')).toBeOnTheScreen();
  expect(screen.getByText('Say who you need.')).toBeOnTheScreen();
  expect(screen.getByText('Say whether the role is paid.')).toBeOnTheScreen();
});

test('a prefilled call is published with its rate, and opens', async () => {
  const { api, user } = await renderScreen('CastingEditor', {
    api: createApi(),
    account,
    params: { prefill },
  });

  await user.press(await screen.findByRole('radio', { name: 'Per day' }));
  await user.paste(screen.getByLabelText('Rate'), '350');
  await pressButton(user, 'Publish');

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'CastingCallDetail', params: CALL_PARAMS }));
  expect(api.getLastRequest(CREATION_ROUTE).body).toMatchObject({
    isDraft: false,
    title: 'Mara',
    cityId: 2643743,
    pay: { amountMinor: 35000, unit: 'day' },
  });
});

test('a failed onCreated is retried with the same idempotency key', async () => {
  const onCreated = jest
    .fn()
    .mockRejectedValueOnce(new Error('attachment failed'))
    .mockResolvedValue(undefined);
  const { api, user } = await renderComponent(<CastingEditor prefill={prefill} onCreated={onCreated} />, {
    api: createApi(),
  });

  await pressButton(user, 'Save draft');
  await waitFor(() => expect(onCreated).toHaveBeenCalledWith(expect.objectContaining({ id: 'call-1' })));
  await pressButton(user, 'Save draft');

  await waitFor(() => expect(onCreated).toHaveBeenCalledTimes(2));
  const [first, second] = api.getRequests(CREATION_ROUTE);
  expect(second.headers).toEqual(first.headers);
});

test('a deadline that has passed in the city is shown under its field', async () => {
  const api = createApi().on('PUT /casting-calls/{castingCallId}', apiError(422, 'deadline_passed'));
  const { user } = await renderScreen('CastingEditor', { api, account, params: CALL_PARAMS });

  await pressButton(user, 'Save changes');

  expect(await screen.findByText('The deadline has passed.')).toBeOnTheScreen();
});

test('deleting an edited draft leaves without asking to discard', async () => {
  const api = createApi(buildOwnCall({ status: 'draft' })).on('DELETE /casting-calls/{castingCallId}', {});
  const { user } = await renderScreen('CastingEditor', { api, account, params: CALL_PARAMS });
  await user.paste(await screen.findByLabelText('Title'), 'Changed');

  await pressButton(user, 'Delete draft');
  await chooseDialogAction(user, 'Delete');

  await waitFor(() => expect(getCurrentRoute().name).not.toBe('CastingEditor'));
});
