import { act, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { navigationRef } from '@/app/navigation/navigation-ref';
import { FormTextField } from '@/components/form/form-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { Screen } from '@/components/ui/screen';
import { useAppForm } from '@/hooks/use-app-form';
import { ApiError } from '@/lib/api/api-error';
import { createTextSchema } from '@/lib/forms/text-rules';
import { loadDraft } from '@/lib/storage/drafts';

import { simulateRestart } from '../support/app-state';
import { getCurrentRoute, renderComponent } from '../support/render';

const noteSchema = z.object({
  note: createTextSchema({ min: 1, max: 20, requiredMessage: 'Write a note.' }),
});

function NoteForm({ onSubmit = jest.fn(), draftKey = undefined }) {
  const form = useAppForm({ schema: noteSchema, defaultValues: { note: '' }, onSubmit, draftKey });
  return (
    <Screen footer={<SubmitBar form={form} label="Save" />}>
      <FormTextField control={form.control} name="note" label="Note" onSubmitEditing={form.submit} />
    </Screen>
  );
}

const typeNote = (user, text = 'Call at 6') => user.paste(screen.getByLabelText('Note'), text);
const pressButton = async (user, name) => user.press(await screen.findByRole('button', { name }));

test('invalid input shows its error and is not submitted', async () => {
  const onSubmit = jest.fn();
  const { user } = await renderComponent(<NoteForm onSubmit={onSubmit} />);

  await pressButton(user, 'Save');

  expect(await screen.findByText('Write a note.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test("the server's field error shows under its field", async () => {
  const error = new ApiError('invalid_request', 'note: is reserved', { fields: { note: 'is reserved' } });
  const { user } = await renderComponent(<NoteForm onSubmit={jest.fn().mockRejectedValue(error)} />);

  await typeNote(user);
  await pressButton(user, 'Save');

  expect(await screen.findByHintText('Is reserved.')).toHaveDisplayValue('Call at 6');
});

test('a second submit is ignored while the first is in flight', async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  const { user } = await renderComponent(<NoteForm onSubmit={onSubmit} />);

  await typeNote(user);
  await pressButton(user, 'Save');
  await user.type(screen.getByLabelText('Note'), '', { submitEditing: true });

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('leaving with changes asks first', async () => {
  const { user } = await renderComponent(<NoteForm />);

  await typeNote(user);
  await pressButton(user, 'Back');
  expect(getCurrentRoute().name).toBe('Component');
  await pressButton(user, 'Discard');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
});

test('a successful submit leaves without a question', async () => {
  const { user } = await renderComponent(<NoteForm onSubmit={async () => navigationRef.goBack()} />);

  await typeNote(user);
  await pressButton(user, 'Save');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
});

test('a draft survives a restart', async () => {
  const { user } = await renderComponent(<NoteForm draftKey="note" />);
  await typeNote(user);

  await simulateRestart();
  await renderComponent(<NoteForm draftKey="note" />);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call at 6');
});

test('submitting deletes the draft', async () => {
  const { user } = await renderComponent(<NoteForm draftKey="note" />);
  await typeNote(user);
  expect(loadDraft('note')).toEqual({ note: 'Call at 6' });

  await pressButton(user, 'Save');

  await waitFor(() => expect(loadDraft('note')).toBeUndefined());
});

test('discarding deletes the draft', async () => {
  const { user } = await renderComponent(<NoteForm draftKey="note" />);
  await typeNote(user);

  await act(() => navigationRef.goBack());
  await pressButton(user, 'Discard');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(loadDraft('note')).toBeUndefined();
});
