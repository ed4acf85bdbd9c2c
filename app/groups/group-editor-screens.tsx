import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormField, FormTextField } from '@/components/form/form-field';
import { PhotoPickerField } from '@/components/form/photo-picker-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { QueryView } from '@/components/query-view';
import { RadioList } from '@/components/ui/choice';
import type { Option } from '@/components/ui/option';
import { FormBody, Screen } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { SkeletonDetail } from '@/components/ui/skeleton';
import { showToast } from '@/components/ui/toast';
import { useAppForm } from '@/hooks/use-app-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import {
  createGroup,
  type Group,
  type GroupRequest,
  type GroupVisibility,
  updateGroup,
} from '@/lib/api/generated';
import { createTextSchema } from '@/lib/forms/text-rules';
import { createPhotosSchema, toPhotoItem } from '@/lib/media/photo-items';

import { cacheGroup, invalidateGroups, useGroupQuery } from './group-queries';

const EDIT_TITLE = 'Edit group';
const MAX_NAME_CHARACTERS = 60;
const MAX_DESCRIPTION_CHARACTERS = 1000;

const groupSchema = z.object({
  name: createTextSchema({ min: 3, max: MAX_NAME_CHARACTERS, requiredMessage: 'Name your group.' }),
  description: createTextSchema({ max: MAX_DESCRIPTION_CHARACTERS }),
  visibility: z.enum(['public', 'private']),
  coverKey: createPhotosSchema({ max: 1 }).transform(([key]) => key ?? null),
});

function listVisibilityOptions(savedVisibility: GroupVisibility | undefined): Option<GroupVisibility>[] {
  return [
    {
      value: 'public',
      label: 'Public',
      description: 'Anyone can read the posts and join.',
      isDisabled: savedVisibility === 'private',
    },
    {
      value: 'private',
      label: 'Private',
      description: "You approve who joins, and only members read the posts. It can't be made public later.",
    },
  ];
}

type GroupFormProps = { group?: Group; onSubmit: (body: GroupRequest) => Promise<void> };

function GroupForm({ group, onSubmit }: GroupFormProps) {
  const form = useAppForm({
    schema: groupSchema,
    defaultValues: {
      name: group?.name ?? '',
      description: group?.description ?? '',
      visibility: group?.visibility ?? 'public',
      coverKey: group?.cover ? [toPhotoItem(group.cover)] : [],
    },
    draftKey: group ? undefined : 'group',
    onSubmit,
  });
  return (
    <Screen
      header="close"
      title={group ? EDIT_TITLE : 'New group'}
      footer={<SubmitBar form={form} label={group ? 'Save' : 'Create group'} />}
    >
      <FormBody>
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          autoCapitalize="words"
          maxCharacters={MAX_NAME_CHARACTERS}
        />
        <FormTextField
          control={form.control}
          name="description"
          label="Description"
          placeholder="Who is it for, and what gets shared?"
          multiline
          maxCharacters={MAX_DESCRIPTION_CHARACTERS}
        />
        <FormField control={form.control} name="visibility">
          {(field) => (
            <RadioList label="Visibility" options={listVisibilityOptions(group?.visibility)} {...field} />
          )}
        </FormField>
        <FormField control={form.control} name="coverKey">
          {(field) => <PhotoPickerField label="Cover photo" maxCount={1} hasCover={false} {...field} />}
        </FormField>
      </FormBody>
    </Screen>
  );
}

export function CreateGroupScreen() {
  const navigation = useAppNavigation();
  const sendIdempotently = useIdempotencyKey();

  async function submitGroup(body: GroupRequest): Promise<void> {
    const { data: group } = await sendIdempotently(body, (headers) => createGroup({ body, headers }));
    cacheGroup(group);
    void invalidateGroups();
    navigation.replace('GroupDetail', { groupId: group.id });
  }

  return <GroupForm onSubmit={submitGroup} />;
}

export function EditGroupScreen({ route }: ScreenProps<'EditGroup'>) {
  const goBack = useGoBack();
  const groupQuery = useGroupQuery(route.params.groupId);

  async function submitGroup(body: GroupRequest): Promise<void> {
    cacheGroup((await updateGroup({ path: route.params, body })).data);
    showToast('Group saved.');
    goBack();
  }

  if (groupQuery.data) return <GroupForm group={groupQuery.data} onSubmit={submitGroup} />;
  return (
    <Screen header="close" title={EDIT_TITLE}>
      <QueryView query={groupQuery} skeleton={<SkeletonDetail hasPhoto={false} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
