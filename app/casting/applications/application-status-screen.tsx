import { useMutation, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { ItemQueryView } from '@/components/catalog/catalog-detail';
import { showErrorToast } from '@/components/error-toast';
import { Banner, Note } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirmAction } from '@/components/ui/dialogs';
import { ActionBar, Screen, ScrollBody } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Timeline } from '@/components/ui/timeline';
import { showToast } from '@/components/ui/toast';
import { VideoPlayer } from '@/components/video/video-player';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { type Application, type Media, withdrawApplication } from '@/lib/api/generated';
import { getApplicationOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { CastingCallCard } from '../casting-call-card';
import { DELETED_REEL_MESSAGE } from '../casting-labels';
import { cacheSavedApplication } from '../casting-queries';
import { listApplicationSteps } from './application-steps';

const PROCESSING_POLL_INTERVAL_MS = 3000;

function isProcessing(video: Media | null | undefined): boolean {
  return video?.url === null && !video.failureCode;
}

function SelfTapeView({ video }: { video: Media }) {
  if (isProcessing(video))
    return <Note icon="hourglass-outline" message="Your self-tape is being prepared." />;
  if (!video.url) {
    return (
      <Banner
        tone="danger"
        message="Your self-tape couldn't be prepared. Message the casting team to let them know."
      />
    );
  }
  return <VideoPlayer video={video} className="rounded-card" />;
}

function ApplicationActionBar({ application }: { application: Application }) {
  const navigation = useAppNavigation();
  const { castingCall } = application;
  const withdrawal = useMutation({
    mutationFn: () => withdrawApplication({ path: { applicationId: application.id } }),
    onSuccess({ data }) {
      cacheSavedApplication(data);
      showToast('Application withdrawn.');
    },
    onError: showErrorToast,
  });

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Withdraw this application?',
      message: "The casting team will no longer see it, and you can't apply to this call again.",
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (isConfirmed) withdrawal.mutate();
  }

  return (
    <ActionBar>
      {application.decidedAt === null && (
        <Button
          label="Withdraw"
          variant="secondary"
          isLoading={withdrawal.isPending}
          onPress={() => void confirmWithdrawal()}
        />
      )}
      <Button
        label="Message casting team"
        onPress={() => navigation.navigate('Thread', { userId: castingCall.creator.id })}
        className="flex-1"
      />
    </ActionBar>
  );
}

function ApplicationDetail({
  application,
  onRefresh,
}: {
  application: Application;
  onRefresh: () => Promise<unknown>;
}) {
  const { castingCall, note, demoReel, selfTape } = application;
  return (
    <Screen title="Application status" footer={<ApplicationActionBar application={application} />}>
      <ScrollBody onRefresh={onRefresh}>
        {application.status === 'hired' && (
          <Banner
            tone="success"
            title="You got the role"
            message={`Message ${castingCall.creator.displayName} to agree on dates and terms.`}
          />
        )}
        <CastingCallCard call={castingCall} />
        <Card>
          <Timeline steps={listApplicationSteps(application)} />
        </Card>
        {note !== '' && (
          <View className="gap-1">
            <SectionHeader title="Your note" />
            <Text>{note}</Text>
          </View>
        )}
        {selfTape && (
          <View className="gap-1">
            <SectionHeader title="Self-tape" />
            <SelfTapeView video={selfTape} />
          </View>
        )}
        <View className="gap-1">
          <SectionHeader title="Demo reel" />
          {demoReel ? (
            <VideoPlayer video={demoReel} className="rounded-card" />
          ) : (
            <Note icon="film-outline" message={DELETED_REEL_MESSAGE} />
          )}
        </View>
      </ScrollBody>
    </Screen>
  );
}

export function ApplicationStatusScreen({ route }: ScreenProps<'ApplicationStatus'>) {
  const applicationQuery = useQuery({
    ...getApplicationOptions({ path: route.params }),
    staleTime: 0,
    refetchInterval: ({ state }) => isProcessing(state.data?.selfTape) && PROCESSING_POLL_INTERVAL_MS,
  });
  return (
    <ItemQueryView query={applicationQuery} notFoundTitle="This application isn't available">
      {(application) => <ApplicationDetail application={application} onRefresh={applicationQuery.refetch} />}
    </ItemQueryView>
  );
}
