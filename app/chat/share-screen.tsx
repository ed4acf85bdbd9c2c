import { useRef, useState } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { CheckMark } from '@/components/ui/choice';
import { Pressable } from '@/components/ui/pressable';
import { ActionBar, Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { UserName } from '@/components/user-name';
import { useIsOnline } from '@/hooks/use-is-online';
import type { SharedSubject, UserSummary } from '@/lib/api/generated';
import { enqueueMessage } from '@/lib/chat/message-queue';

import { messageTextSchema } from './message-text';
import { RecipientPicker } from './recipient-picker';
import { SHARED_SUBJECTS } from './shared-subjects';

type RecipientRowProps = { user: UserSummary; isChecked: boolean; onPress: () => void };

function RecipientRow({ user, isChecked, onPress }: RecipientRowProps) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={user.displayName}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-2"
    >
      <Avatar name={user.displayName} photo={user.avatar} size={44} />
      <View className="flex-1">
        <UserName user={user} />
        <Text variant="secondary" tone="muted" numberOfLines={1}>
          @{user.handle}
        </Text>
      </View>
      <CheckMark isChecked={isChecked} />
    </Pressable>
  );
}

function ShareBar({
  sharedSubject,
  recipients,
}: {
  sharedSubject: SharedSubject;
  recipients: UserSummary[];
}) {
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const [note, setNote] = useState('');
  const hasSentRef = useRef(false);
  const { data: text, error } = messageTextSchema.safeParse(note);
  const audience = recipients.length === 1 ? recipients[0]?.displayName : `${recipients.length} people`;

  function sendToRecipients(): void {
    if (hasSentRef.current) return;
    hasSentRef.current = true;
    recipients.forEach(({ id }) => enqueueMessage(id, { text, sharedSubject }));
    goBack();
    showToast(isOnline ? `Sending to ${audience}.` : "You're offline. It will be sent when you reconnect.");
  }

  return (
    <ActionBar>
      <View className="flex-1 gap-2">
        <TextField
          label="Note"
          isLabelHidden
          placeholder="Add a note (optional)"
          value={note}
          onChangeText={setNote}
          error={error?.issues[0]?.message}
        />
        <Button
          label={recipients.length > 0 ? `Send to ${audience}` : 'Send'}
          variant="accent"
          isDisabled={recipients.length === 0 || error !== undefined}
          onPress={sendToRecipients}
        />
      </View>
    </ActionBar>
  );
}

export function ShareScreen({ route }: ScreenProps<'Share'>) {
  const { subjectType, subjectId } = route.params;
  const [recipients, setRecipients] = useState<UserSummary[]>([]);
  const isSelected = (user: UserSummary): boolean => recipients.some(({ id }) => id === user.id);

  function toggleRecipient(user: UserSummary): void {
    setRecipients(isSelected(user) ? recipients.filter(({ id }) => id !== user.id) : [...recipients, user]);
  }

  return (
    <Screen
      header="close"
      title={`Share ${SHARED_SUBJECTS[subjectType].noun}`}
      resizesForKeyboard
      footer={<ShareBar sharedSubject={{ subjectType, subjectId }} recipients={recipients} />}
    >
      <RecipientPicker
        renderUser={(user) => (
          <RecipientRow user={user} isChecked={isSelected(user)} onPress={() => toggleRecipient(user)} />
        )}
      />
    </Screen>
  );
}
