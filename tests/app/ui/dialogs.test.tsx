import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { confirmAction, showActionSheet } from '@/components/ui/dialogs';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';

import { renderControlled, renderPart } from './render-part';

const CONFIRMATION = { title: 'Delete post?', confirmLabel: 'Delete' };

function renderSheetThatCloses(onPress) {
  return renderControlled(true, (isOpen, setIsOpen) => (
    <Sheet isOpen={isOpen} title="Options" onClose={() => setIsOpen(false)}>
      <Button
        label="Done"
        onPress={() => {
          setIsOpen(false);
          onPress();
        }}
      />
    </Sheet>
  ));
}

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('pressing %s resolves a confirmation with %p', async (name, expected) => {
  const onResolve = jest.fn();
  await renderPart(null);
  await act(() => void confirmAction(CONFIRMATION).then(onResolve));

  await userEvent.press(screen.getByRole('button', { name }));

  await waitFor(() => expect(onResolve).toHaveBeenCalledWith(expected));
});

test('an action can open a confirmation', async () => {
  await renderPart(null);
  await act(() =>
    showActionSheet({ actions: [{ label: 'Remove', onPress: () => confirmAction(CONFIRMATION) }] }),
  );

  await userEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(await screen.findByText('Delete post?')).toBeOnTheScreen();
});

test('presents a confirmation inside the Modal of an open sheet', async () => {
  await renderPart(
    <Sheet isOpen title="Options" onClose={jest.fn()}>
      {null}
    </Sheet>,
  );

  await act(() => void confirmAction(CONFIRMATION));

  const [sheetModal] = screen.container.queryAll(
    (node) => node.type === 'Modal' && within(node).queryByText('Options') !== null,
  );
  expect(within(sheetModal).getByText('Delete post?')).toBeOnTheScreen();
});

test('presents a confirmation only after a closing sheet is dismissed', async () => {
  await renderSheetThatCloses(() => confirmAction(CONFIRMATION));

  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  await screen.findByText('Delete post?');

  expect(screen.queryByText('Options')).toBeNull();
});

test('keeps a toast visible after its sheet closes', async () => {
  await renderSheetThatCloses(() => showToast('Saved'));

  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  await waitFor(() => expect(screen.queryByText('Options')).toBeNull());

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
