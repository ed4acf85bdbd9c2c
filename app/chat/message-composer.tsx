import { useState } from 'react';
import { View } from 'react-native';

import { choosePhotos } from '@/components/form/photo-source';
import { playHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/icon-button';
import { ActionBar } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { enqueueMessage } from '@/lib/chat/message-queue';
import { deleteDraft, loadDraft, saveDraft } from '@/lib/storage/drafts';

import { messageTextSchema } from './message-text';

const MAX_PHOTO_COUNT = 10;

export function MessageComposer({ userId }: { userId: string }) {
  const navigation = useAppNavigation();
  const draftKey = `message:${userId}`;
  const [input, setInput] = useState(() => loadDraft<{ input: string }>(draftKey)?.input ?? '');
  const { data: text, error } = messageTextSchema.safeParse(input);

  function changeInput(newInput: string): void {
    setInput(newInput);
    if (newInput) saveDraft(draftKey, { input: newInput });
    else deleteDraft(draftKey);
  }

  function sendText(): void {
    playHaptic();
    enqueueMessage(userId, { text });
    changeInput('');
  }

  function showAttachmentSheet(): void {
    choosePhotos({
      title: 'Add to the conversation',
      maxCount: MAX_PHOTO_COUNT,
      onChosen: (photos) => photos.forEach((photo) => enqueueMessage(userId, { photo })),
      extraActions: [
        {
          label: 'Share listing',
          icon: 'pricetag-outline',
          onPress: () => navigation.navigate('ShareListing', { userId }),
        },
      ],
    });
  }

  return (
    <ActionBar>
      <View className="flex-1 gap-1">
        <View className="flex-row items-end gap-2">
          <IconButton icon="add" accessibilityLabel="Add a photo or listing" onPress={showAttachmentSheet} />
          <TextInput
            aria-label="Message"
            placeholder="Message"
            multiline
            value={input}
            onChangeText={changeInput}
            className="max-h-32 min-h-11 min-w-0 flex-1 rounded-[22px] bg-surface-muted px-4 py-3"
          />
          {input !== '' && (
            <IconButton
              icon="arrow-up"
              variant="primary"
              accessibilityLabel="Send"
              isDisabled={!text}
              onPress={sendText}
            />
          )}
        </View>
        {error && (
          <Text variant="caption" tone="danger" role="alert" className="pl-16">
            {error.issues[0]?.message}
          </Text>
        )}
      </View>
    </ActionBar>
  );
}
