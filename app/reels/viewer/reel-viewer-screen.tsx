import { useInfiniteQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenProps } from '@/app/navigation/routes';
import { usePostQuery } from '@/components/posts/use-post-query';
import { QueryView } from '@/components/query-view';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { BackButton, useGoBack } from '@/components/ui/screen-header';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { DarkTheme } from '@/components/ui/theme-provider';
import { MuteButton } from '@/components/video/mute-button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Post } from '@/lib/api/generated';
import { listReelsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { getPostVideo } from '@/lib/posts/post-rules';
import { cursorPagination, flattenPages } from '@/lib/query/pagination';

import { ReelPager } from './reel-pager';

function ReelSkeleton() {
  return (
    <View className="flex-1 justify-end px-4 pb-20">
      <SkeletonGroup className="gap-3">
        <View className="flex-row items-center gap-3">
          <Skeleton shape="circle" className="h-9 w-9" />
          <Skeleton className="h-4 w-32" />
        </View>
        <Skeleton className="h-4 w-64" />
        <Skeleton className="h-4 w-40" />
      </SkeletonGroup>
    </View>
  );
}

/** Everyone's reels, after `firstPost` if there is one. */
function Reels({ firstPost }: { firstPost?: Post }) {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  // Loaded for each visit and not in between, because a refetch would shift the pages under the user.
  const reelsQuery = useInfiniteQuery({
    ...listReelsInfiniteOptions(),
    ...cursorPagination,
    staleTime: Infinity,
    gcTime: 0,
  });
  const otherReels = flattenPages(reelsQuery.data).filter(({ id }) => id !== firstPost?.id);
  const posts = firstPost && getPostVideo(firstPost) ? [firstPost, ...otherReels] : otherReels;

  if (posts.length > 0) {
    return (
      <ReelPager
        posts={posts}
        query={reelsQuery}
        onDeleted={(post) => post.id === firstPost?.id && goBack()}
      />
    );
  }
  return (
    <QueryView query={reelsQuery} skeleton={<ReelSkeleton />}>
      {() => (
        <EmptyState
          artwork="feed"
          title="No reels yet"
          message="Be the first to show your work."
          action={{ label: 'Create a reel', onPress: () => navigation.replace('ReelComposer') }}
        />
      )}
    </QueryView>
  );
}

function ReelsFromPost({ postId }: { postId: string }) {
  const postQuery = usePostQuery(postId);
  return (
    <QueryView query={postQuery} skeleton={<ReelSkeleton />} notFoundTitle="This video isn't available">
      {(post) => <Reels firstPost={post} />}
    </QueryView>
  );
}

export function ReelViewerScreen({ route }: ScreenProps<'ReelViewer'>) {
  const postId = route.params?.postId;
  const { top } = useSafeAreaInsets();
  return (
    <DarkTheme>
      <Screen header="none">
        {postId ? <ReelsFromPost key={postId} postId={postId} /> : <Reels />}
        <View style={{ top }} className="absolute inset-x-0 h-14 flex-row items-center pl-0.5 pr-2">
          <BackButton />
          <Text variant="header" tone="onPhoto" role="heading" className="flex-1">
            Reels
          </Text>
          <MuteButton variant="plain" />
        </View>
      </Screen>
    </DarkTheme>
  );
}
