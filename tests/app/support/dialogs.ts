import { screen, waitFor } from '@testing-library/react-native';

import { useDialogStore } from '@/components/ui/dialogs';

/** Presses a button of the open action sheet or confirmation. Its action runs only once the sheet has closed. */
export async function chooseDialogAction(user, name: string | RegExp) {
  await waitFor(() => expect(useDialogStore.getState().request).not.toBeNull());
  const { request } = useDialogStore.getState();
  // The sheet is rendered last, after any button of the same name that opened it.
  await user.press((await screen.findAllByRole('button', { name })).at(-1));
  await waitFor(() => expect(useDialogStore.getState().request).not.toBe(request));
}
