import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { showErrorToast } from '@/components/error-toast';
import { confirmAction, showActionSheet } from '@/components/ui/dialogs';

type DiscardGuardOptions = {
  hasChanges: boolean;
  /** Read when the user leaves. True lets the screen close without a question, as after a successful save. */
  canLeave?: () => boolean;
  /** Offers "Keep draft" next to "Discard". */
  hasDraft?: boolean;
  /** Runs before `onDiscard`. A rejection is shown, and keeps the screen open. */
  prepareDiscard?: () => Promise<void>;
  onDiscard?: () => void;
};

/** Asks before the screen closes with unsaved changes, by button, swipe or Android's back button. */
export function useDiscardGuard({
  hasChanges,
  canLeave,
  hasDraft = false,
  prepareDiscard,
  onDiscard,
}: DiscardGuardOptions): void {
  const navigation = useNavigation();

  usePreventRemove(hasChanges, async ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    const completeDiscard = (): void => {
      onDiscard?.();
      leaveScreen();
    };
    const discardChanges = (): void => {
      if (prepareDiscard) prepareDiscard().then(completeDiscard, showErrorToast);
      else completeDiscard();
    };

    if (canLeave?.()) {
      leaveScreen();
    } else if (hasDraft) {
      showActionSheet({
        title: 'Keep this draft?',
        actions: [
          { label: 'Keep draft', icon: 'bookmark-outline', onPress: leaveScreen },
          { label: 'Discard', icon: 'trash-outline', isDestructive: true, onPress: discardChanges },
        ],
      });
    } else {
      const isConfirmed = await confirmAction({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (isConfirmed) discardChanges();
    }
  });
}
