import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { showErrorToast } from '@/components/error-toast';
import { StatusPill } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirmAction, type SheetAction, showActionSheet } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { UserRow } from '@/components/user-row';
import { useCurrentUser } from '@/hooks/use-current-user';
import { confirmCredit, type Credit, declineCredit } from '@/lib/api/generated';
import { createTextSchema } from '@/lib/forms/text-rules';
import { invalidateOperations } from '@/lib/query/cache-updates';

import { TextPromptSheet } from '../text-prompt-sheet';
import { CreditRow } from './credit-row';

const roleSchema = createTextSchema({ min: 1, max: 100, requiredMessage: 'Enter a role.' });

function invalidateCredits(): Promise<void> {
  return invalidateOperations(
    'getProject',
    'listOwnCredits',
    'listUserCredits',
    'getProfile',
    'getProfileByHandle',
  );
}

function CreditActions({ credit, isOwner }: { credit: Credit; isOwner: boolean }) {
  const [isRewording, setIsRewording] = useState(false);
  const path = { creditId: credit.id };
  const confirmRole = (role: string): Promise<unknown> =>
    confirmCredit({ path, body: { role } }).finally(invalidateCredits);
  const confirmation = useMutation({ mutationFn: confirmRole, onError: showErrorToast });
  const otherSide = isOwner ? credit.user : credit.owner;
  const removalLabel = credit.isConfirmed ? 'Remove credit' : 'Decline credit';

  async function confirmAndDecline(): Promise<void> {
    const message = "It won't show on the profile or the project, and it isn't offered again.";
    const question = { title: `${removalLabel}?`, message, confirmLabel: removalLabel, isDestructive: true };
    if (await confirmAction(question)) await declineCredit({ path }).finally(invalidateCredits);
  }

  const rewordAction: SheetAction = {
    label: 'Reword role',
    icon: 'create-outline',
    onPress: () => setIsRewording(true),
  };
  const removalAction: SheetAction = {
    label: removalLabel,
    icon: 'close-circle-outline',
    isDestructive: true,
    onPress: () => void confirmAndDecline().catch(showErrorToast),
  };

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 flex-row">
        {credit.needsConfirmation && (
          <Button
            label="Confirm credit"
            size="medium"
            isLoading={confirmation.isPending}
            onPress={() => confirmation.mutate(credit.role)}
            className="flex-1"
          />
        )}
        {credit.isConfirmed && <StatusPill icon="checkmark-circle" label="Confirmed" tone="success" />}
        {!credit.isConfirmed && !credit.needsConfirmation && (
          <StatusPill label={`Waiting for ${otherSide.displayName}`} tone="warning" />
        )}
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        accessibilityLabel="Credit options"
        onPress={() =>
          showActionSheet({ actions: isOwner ? [rewordAction, removalAction] : [removalAction] })
        }
      />
      <TextPromptSheet
        title="Reword role"
        isOpen={isRewording}
        onClose={() => setIsRewording(false)}
        schema={roleSchema}
        initialText={credit.role}
        submitLabel="Save and confirm"
        onSubmit={confirmRole}
      >
        {(field) => (
          <TextField label="Role" hint={`${otherSide.displayName} confirms the new wording.`} {...field} />
        )}
      </TextPromptSheet>
    </View>
  );
}

/** A credit as one of its two sides sees it. */
export function CreditCard({
  credit,
  isProjectHidden = false,
}: {
  credit: Credit;
  isProjectHidden?: boolean;
}) {
  const isOwner = useCurrentUser().id === credit.owner.id;
  const subtitle = isProjectHidden ? credit.role : `${credit.role} · ${credit.project?.title}`;
  return (
    <Card isPadded={false} className="gap-1 px-3.5 pb-3 pt-1.5" testID="credit">
      {isOwner ? (
        <UserRow user={credit.user} subtitle={subtitle} className="py-2" />
      ) : (
        <CreditRow credit={credit} />
      )}
      <CreditActions key={credit.id} credit={credit} isOwner={isOwner} />
    </Card>
  );
}
