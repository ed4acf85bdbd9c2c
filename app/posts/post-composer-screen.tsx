import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { showErrorToast } from '@/components/error-toast';
import { FormField } from '@/components/form/form-field';
import { PhotoPickerField } from '@/components/form/photo-picker-field';
import { choosePhotos } from '@/components/form/photo-source';
import { SubmitBar } from '@/components/form/submit-bar';
import { OfflineBanner } from '@/components/offline-banner';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { SwitchRow } from '@/components/ui/list-row';
import { FormBody, Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsOnline } from '@/hooks/use-is-online';
import { OFFLINE_MESSAGE } from '@/lib/api/error-messages';
import { getGroupOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { listMediaKeys, reuploadPhotos } from '@/lib/media/photo-items';
import { addCachedPost } from '@/lib/posts/post-cache';

import { AudiencePicker } from './audience-picker';
import { CaptionField } from './caption-field';
import { EMPTY_POLL, PollField } from './poll-field';
import {
  cancelUnconfirmedRequest,
  clearUnconfirmedRequest,
  hasOutdatedRequest,
  sendPostRequest,
  useHasUnconfirmedRequest,
} from './post-request';
import { MAX_PHOTO_COUNT, postSchema } from './post-schema';

const USER_INPUT = { shouldDirty: true };

type AttachmentButtonsProps = { onPhotos: () => void; onVideo: () => void; onPoll: () => void };

function AttachmentButtons({ onPhotos, onVideo, onPoll }: AttachmentButtonsProps) {
  const appearance = { variant: 'secondary', size: 'medium', className: 'grow' } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button label="Photos" icon="images-outline" onPress={onPhotos} {...appearance} />
      <Button label="Video" icon="videocam-outline" onPress={onVideo} {...appearance} />
      <Button label="Poll" icon="stats-chart-outline" onPress={onPoll} {...appearance} />
    </View>
  );
}

export function PostComposerScreen({ route }: ScreenProps<'PostComposer'>) {
  const initialGroupId = route.params?.groupId ?? null;
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const draftKey = initialGroupId ? `post:${initialGroupId}` : 'post';
  const hasUnconfirmedRequest = useHasUnconfirmedRequest(draftKey);
  const form = useAppForm({
    schema: postSchema,
    defaultValues: { caption: '', mediaKeys: [], poll: null, groupId: initialGroupId, isPortfolio: false },
    draftKey,
    prepareDiscard: withdrawPost,
    async onSubmit(values) {
      const body = { ...values, isPortfolio: values.isPortfolio && canAddToPortfolio };
      if (hasOutdatedRequest(draftKey, body)) {
        await cancelUnconfirmedRequest(draftKey);
        body.mediaKeys = await renewMediaKeys();
      }
      const post = await sendPostRequest(draftKey, body);
      addCachedPost(post);
      showToast('Posted');
      navigation.replace('PostDetail', { postId: post.id });
    },
  });
  const { control, setValue } = form;
  const [photos, poll, groupId] = useWatch({ control, name: ['mediaKeys', 'poll', 'groupId'] });
  const group = useQuery({
    ...getGroupOptions({ path: { groupId: groupId ?? '' } }),
    enabled: groupId !== null,
  }).data;
  const hasPhotos = photos.length > 0;
  const canAddToPortfolio: boolean = hasPhotos && (groupId === null || group?.visibility === 'public');

  /** The server deletes a cancelled post's media, so its keys cannot be reused. */
  async function renewMediaKeys(): Promise<string[]> {
    const uploadedPhotos = await reuploadPhotos(photos);
    setValue('mediaKeys', uploadedPhotos, USER_INPUT);
    return listMediaKeys(uploadedPhotos);
  }

  async function withdrawPost(): Promise<void> {
    await cancelUnconfirmedRequest(draftKey);
    clearUnconfirmedRequest(draftKey);
  }

  function addPhotos(): void {
    choosePhotos({
      title: 'Add photos',
      maxCount: MAX_PHOTO_COUNT,
      onChosen(chosenPhotos) {
        setValue('mediaKeys', chosenPhotos.slice(0, MAX_PHOTO_COUNT), USER_INPUT);
        form.clearErrors('caption');
      },
    });
  }

  function openVideoComposer(): void {
    const caption = form.getValues('caption') || undefined;
    form.transferInput(() =>
      navigation.replace('ReelComposer', { kind: 'post', groupId: groupId ?? undefined, caption }),
    );
  }

  return (
    <Screen
      header="close"
      title="New post"
      footer={<SubmitBar form={form} label="Post" isDisabled={!isOnline} />}
    >
      <OfflineBanner message={OFFLINE_MESSAGE} />
      <FormBody>
        {hasUnconfirmedRequest && !form.isSubmitting && (
          <Banner
            tone="warning"
            title="This post may already be published"
            message="Posting again won't make a copy. Posting changes replaces it, and discarding deletes it."
          />
        )}
        <AudiencePicker
          groupId={groupId}
          group={group}
          onChange={(id) => setValue('groupId', id, USER_INPUT)}
        />
        <FormField control={control} name="caption">
          {(field) => (
            <CaptionField
              label={poll ? 'Question' : 'Caption'}
              placeholder={poll ? 'Ask a question…' : "What's happening on set?"}
              {...field}
            />
          )}
        </FormField>
        {!hasPhotos && !poll && (
          <AttachmentButtons
            onPhotos={addPhotos}
            onVideo={() => void withdrawPost().then(openVideoComposer, showErrorToast)}
            onPoll={() => setValue('poll', EMPTY_POLL, USER_INPUT)}
          />
        )}
        {hasPhotos && (
          <FormField control={control} name="mediaKeys">
            {(field) => <PhotoPickerField label="Photos" maxCount={MAX_PHOTO_COUNT} {...field} />}
          </FormField>
        )}
        {poll && (
          <FormField control={control} name="poll">
            {(field) => <PollField {...field} value={poll} />}
          </FormField>
        )}
        {canAddToPortfolio && (
          <FormField control={control} name="isPortfolio">
            {({ value, onChange }) => (
              <SwitchRow
                title="Add to portfolio"
                subtitle="Show it in the grid on your profile"
                icon="albums-outline"
                value={value}
                onChange={onChange}
                className=""
              />
            )}
          </FormField>
        )}
      </FormBody>
    </Screen>
  );
}
