import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormField } from '@/components/form/form-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { usePostQuery } from '@/components/posts/use-post-query';
import { QueryView } from '@/components/query-view';
import { Photo } from '@/components/ui/photo';
import { FormBody, Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { SkeletonDetail } from '@/components/ui/skeleton';
import { showToast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { type Post, updatePost } from '@/lib/api/generated';
import { createTextSchema } from '@/lib/forms/text-rules';
import { updateCachedPost } from '@/lib/posts/post-cache';
import { MAX_CAPTION_LENGTH } from '@/lib/posts/post-rules';
import { invalidateOperations } from '@/lib/query/cache-updates';

import { CaptionField } from './caption-field';

const TITLE = 'Edit caption';

function CaptionForm({ post }: { post: Post }) {
  const goBack = useGoBack();
  const [cover] = post.media;
  const form = useAppForm({
    schema: z.object({
      caption: createTextSchema({
        min: cover ? 0 : 1,
        max: MAX_CAPTION_LENGTH,
        requiredMessage: 'A post without photos needs some text.',
      }),
    }),
    defaultValues: { caption: post.caption },
    async onSubmit(body) {
      updateCachedPost((await updatePost({ path: { postId: post.id }, body })).data);
      void invalidateOperations('listTagPosts');
      showToast('Caption saved');
      goBack();
    },
  });

  return (
    <Screen header="close" title={TITLE} footer={<SubmitBar form={form} label="Save" />}>
      <FormBody>
        {cover && <Photo photo={cover} className="h-24 w-24 rounded-input" />}
        <FormField control={form.control} name="caption">
          {(field) => <CaptionField label="Caption" placeholder="Write a caption…" autoFocus {...field} />}
        </FormField>
      </FormBody>
    </Screen>
  );
}

export function CaptionEditorScreen({ route }: ScreenProps<'CaptionEditor'>) {
  const postQuery = usePostQuery(route.params.postId);
  if (postQuery.data) return <CaptionForm post={postQuery.data} />;
  return (
    <Screen header="close" title={TITLE}>
      <QueryView
        query={postQuery}
        skeleton={<SkeletonDetail hasPhoto={false} />}
        notFoundTitle="This post isn't available"
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
