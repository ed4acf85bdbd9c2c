import { usePrefetchQuery, useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormField, FormTextField } from '@/components/form/form-field';
import { SubmitBar } from '@/components/form/submit-bar';
import { describePlayingAge } from '@/components/people/person-description';
import { QueryView } from '@/components/query-view';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Photo } from '@/components/ui/photo';
import { FormBody, Screen } from '@/components/ui/screen';
import { Divider } from '@/components/ui/section';
import { SkeletonRows } from '@/components/ui/skeleton';
import { showToast } from '@/components/ui/toast';
import { UserRow } from '@/components/user-row';
import { useAppForm } from '@/hooks/use-app-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { type CastingCall, createApplication, type Profile } from '@/lib/api/generated';
import { getProfileOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatDuration } from '@/lib/format/durations';
import { createTextSchema } from '@/lib/forms/text-rules';

import { CastingCallView } from '../casting-call-view';
import { cacheSavedApplication } from '../casting-queries';
import { SelfTapeField, selfTapeSchema } from './self-tape-field';

const MAX_NOTE_CHARACTERS = 500;

const applicationSchema = z.object({
  note: createTextSchema({ max: MAX_NOTE_CHARACTERS }),
  selfTapeKey: selfTapeSchema,
});

function ProfileSummary({ profile }: { profile: Profile }) {
  const navigation = useAppNavigation();
  const chooseDemoReel = (): void => navigation.navigate('DemoReel');
  const video = profile.demoReel?.media[0];
  const playingAge = describePlayingAge(profile.ageMin, profile.ageMax);
  return (
    <>
      <Card isPadded={false}>
        <UserRow
          user={profile}
          subtitle={[playingAge ?? profile.role, profile.city].join(' · ')}
          avatarSize={48}
          onPress={() => navigation.navigate('EditProfile')}
          className="p-3"
        />
        {video && (
          <>
            <Divider />
            <ListRow
              leading={<Photo photo={video} className="h-12 w-12 rounded-input" />}
              title="Demo reel"
              subtitle={formatDuration(video.durationMs ?? 0)}
              value="Change"
              onPress={chooseDemoReel}
              className="p-3"
            />
          </>
        )}
      </Card>
      {!video && (
        <Banner
          tone="warning"
          icon="film"
          title="You need a demo reel to apply."
          message="Choose one of your videos or make a new one, and you'll come straight back here."
          action={{ label: 'Add a demo reel', onPress: chooseDemoReel }}
        />
      )}
    </>
  );
}

function ApplicationForm({ call }: { call: CastingCall }) {
  const navigation = useAppNavigation();
  const sendIdempotently = useIdempotencyKey();
  const profileQuery = useQuery(getProfileOptions({ path: { userId: useCurrentUser().id } }));
  const form = useAppForm({
    schema: applicationSchema,
    defaultValues: { note: '', selfTapeKey: null },
    async onSubmit(body) {
      const path = { castingCallId: call.id };
      const { data } = await sendIdempotently(body, (headers) => createApplication({ path, body, headers }));
      cacheSavedApplication(data);
      showToast('Application sent.');
      navigation.replace('ApplicationStatus', { applicationId: data.id });
    },
  });

  return (
    <Screen
      title="Apply"
      subtitle={`${call.title} · ${call.creator.displayName}`}
      footer={
        <SubmitBar form={form} label="Send application" isDisabled={profileQuery.data?.demoReel === null} />
      }
    >
      <FormBody>
        <QueryView query={profileQuery} skeleton={<SkeletonRows count={2} />}>
          {(profile) => <ProfileSummary profile={profile} />}
        </QueryView>
        <FormTextField
          control={form.control}
          name="note"
          label="Note (optional)"
          placeholder="Why this role, and when you're free"
          maxCharacters={MAX_NOTE_CHARACTERS}
          multiline
        />
        <FormField control={form.control} name="selfTapeKey">
          {(field) => <SelfTapeField {...field} />}
        </FormField>
      </FormBody>
    </Screen>
  );
}

export function ApplyScreen({ route }: ScreenProps<'Apply'>) {
  usePrefetchQuery(getProfileOptions({ path: { userId: useCurrentUser().id } }));
  return (
    <CastingCallView castingCallId={route.params.castingCallId}>
      {(call) => <ApplicationForm call={call} />}
    </CastingCallView>
  );
}
