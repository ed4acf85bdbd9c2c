import type { Ref } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { FormError } from '@/components/form/form-error';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { TextInput, type TextInputHandle } from '@/components/ui/text-input';
import { useAppForm } from '@/hooks/use-app-form';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { createComment } from '@/lib/api/generated';
import { listCommentsInfiniteQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { createTextSchema } from '@/lib/forms/text-rules';
import { changeCachedCommentCount } from '@/lib/posts/post-cache';
import { MAX_COMMENT_LENGTH } from '@/lib/posts/post-rules';
import { prependCachedItem } from '@/lib/query/prepend-cached-item';

import { useMentionAutocomplete } from './use-mention-autocomplete';

const commentSchema = z.object({
  text: createTextSchema({ min: 1, max: MAX_COMMENT_LENGTH, requiredMessage: 'Write a comment.' }),
});

type CommentInputProps = { postId: string; inputRef?: Ref<TextInputHandle>; onCommented?: () => void };

/** Fills a Screen's ActionBar or a Sheet's footer. Unsent text is kept as the post's draft. */
export function CommentInput({ postId, inputRef, onCommented }: CommentInputProps) {
  const user = useCurrentUser();
  const sendIdempotently = useIdempotencyKey();
  const form = useAppForm({
    schema: commentSchema,
    defaultValues: { text: '' },
    draftKey: `comment:${postId}`,
    confirmsDiscard: false,
    async onSubmit(body) {
      const path = { postId };
      const sentText = form.getValues('text');
      const { data } = await sendIdempotently(body, (headers) => createComment({ path, body, headers }));
      prependCachedItem(listCommentsInfiniteQueryKey({ path }), data);
      changeCachedCommentCount(postId, 1);
      // Keeps whatever was typed while the request was in flight.
      form.setValue('text', form.getValues('text').replace(sentText, ''));
      onCommented?.();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const { onSelectionChange, suggestions } = useMentionAutocomplete(field.value, field.onChange);

  return (
    <View className="flex-1 gap-2">
      <FormError message={fieldState.error?.message ?? form.submitError} />
      {suggestions}
      <View className="flex-row items-end gap-2">
        <View className="pb-1">
          <Avatar name={user.displayName} photo={user.avatar} size={36} />
        </View>
        <TextInput
          ref={inputRef}
          aria-label="Add a comment"
          placeholder="Add a comment…"
          multiline
          value={field.value}
          onChangeText={field.onChange}
          onSelectionChange={onSelectionChange}
          className="max-h-28 min-h-11 min-w-0 flex-1 rounded-[22px] bg-surface-muted px-4 py-3"
        />
        <IconButton
          icon="arrow-up"
          accessibilityLabel="Send comment"
          variant="primary"
          isDisabled={field.value.trim() === '' || form.isSubmitting}
          onPress={form.submit}
        />
      </View>
    </View>
  );
}
