import { Keyboard } from 'react-native';
import { create } from 'zustand';

import type { IconName } from './icon';

export type SheetAction = {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Runs after the sheet is dismissed, so it can open a picker or another sheet. */
  onPress: () => void;
};

export type ActionSheetOptions = { title?: string; message?: string; actions: SheetAction[] };

export type ConfirmationOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export type DialogRequest =
  | ({ kind: 'actions' } & ActionSheetOptions)
  | ({ kind: 'confirmation'; resolve: (isConfirmed: boolean) => void } & ConfirmationOptions);

type DialogState = {
  /** `id` is the React key that gives a follow-up dialog its own state. */
  request: (DialogRequest & { id: number }) | null;
  /** Mounted ModalLayer ids, from the root to the topmost. */
  layerIds: string[];
};

export const useDialogStore = create<DialogState>(() => ({ request: null, layerIds: [] }));

let lastRequestId = 0;

/** Returns false while another dialog is open, so a double tap opens one dialog. */
function openDialog(request: DialogRequest): boolean {
  if (useDialogStore.getState().request) return false;
  Keyboard.dismiss();
  lastRequestId += 1;
  useDialogStore.setState({ request: { ...request, id: lastRequestId } });
  return true;
}

export function showActionSheet(options: ActionSheetOptions): void {
  openDialog({ kind: 'actions', ...options });
}

/** Resolves after the sheet is dismissed: true if the user confirmed, otherwise false. */
export function confirmAction(options: ConfirmationOptions): Promise<boolean> {
  return new Promise((resolve) => {
    if (!openDialog({ kind: 'confirmation', resolve, ...options })) resolve(false);
  });
}
