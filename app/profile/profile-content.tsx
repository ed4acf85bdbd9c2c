import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SellerListings } from '@/app/market/seller-listings';
import { PostGrid, PostList } from '@/components/posts/post-list';
import { EmptyState } from '@/components/ui/empty-state';
import { SegmentedControl, type TabOption } from '@/components/ui/tabs';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentUser } from '@/hooks/use-current-user';
import type { Profile } from '@/lib/api/generated';

import { DemoReelCard, DemoReelPrompt } from './demo-reel-card';
import { OtherProfileButtons, OwnProfileButtons } from './profile-buttons';
import { useUserPostsQuery } from './profile-queries';
import { ProfileSummary } from './profile-summary';

type Segment = 'portfolio' | 'posts';

const SEGMENTS: TabOption<Segment>[] = [
  { value: 'portfolio', label: 'Portfolio' },
  { value: 'posts', label: 'Posts' },
];

type ProfileContentProps = { profile: Profile; onRefresh: () => Promise<unknown> };

type SegmentProps = ProfileContentProps & { isOwn: boolean; header: ReactNode };

function PortfolioSegment({
  profile,
  isOwn,
  onShowPosts,
  ...listProps
}: SegmentProps & { onShowPosts: () => void }) {
  return (
    <PostGrid
      query={useUserPostsQuery(profile.id, 'portfolio')}
      emptyState={
        <EmptyState
          icon="images-outline"
          title="No portfolio yet"
          message={isOwn ? 'Add your best photos and reels from the menu on any of your posts.' : undefined}
          action={{ label: 'See posts', onPress: onShowPosts }}
        />
      }
      {...listProps}
    />
  );
}

function PostsSegment({ profile, isOwn, ...listProps }: SegmentProps) {
  const navigation = useAppNavigation();
  return (
    <PostList
      query={useUserPostsQuery(profile.id)}
      emptyState={
        <EmptyState
          icon="camera-outline"
          title="No posts yet"
          message={isOwn ? "Share what you're working on." : undefined}
          action={
            isOwn ? { label: 'Create a post', onPress: () => navigation.navigate('PostComposer') } : undefined
          }
        />
      }
      {...listProps}
    />
  );
}

export function ProfileContent({ profile, onRefresh }: ProfileContentProps) {
  const isOwn = useCurrentUser().id === profile.id;
  const [segment, setSegment] = useState<Segment>('portfolio');
  const header = (
    <View className="gap-3 pb-3 pt-1">
      <View className="gap-3 px-4">
        <ProfileSummary profile={profile} />
        {isOwn ? <OwnProfileButtons profile={profile} /> : <OtherProfileButtons profile={profile} />}
        {profile.demoReel && <DemoReelCard post={profile.demoReel} />}
        {!profile.demoReel && isOwn && profile.role !== 'Vendor' && <DemoReelPrompt />}
      </View>
      <SellerListings sellerId={profile.id} />
      <SegmentedControl options={SEGMENTS} value={segment} onChange={setSegment} className="mx-4" />
    </View>
  );
  const segmentProps = { profile, isOwn, header, onRefresh };

  switch (segment) {
    case 'portfolio':
      return <PortfolioSegment {...segmentProps} onShowPosts={() => setSegment('posts')} />;
    case 'posts':
      return <PostsSegment {...segmentProps} />;
  }
}
