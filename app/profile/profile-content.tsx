import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ListingGrid } from '@/app/market/listing-grid';
import { ProfileCredits } from '@/app/projects/credits/profile-credits';
import { PostGrid, PostList } from '@/components/posts/post-list';
import { UserReviews } from '@/components/reviews/user-reviews';
import { EmptyState } from '@/components/ui/empty-state';
import { SegmentedControl, type TabOption } from '@/components/ui/tabs';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentUser } from '@/hooks/use-current-user';
import type { Profile } from '@/lib/api/generated';

import { DemoReelCard, DemoReelPrompt } from './demo-reel-card';
import { OtherProfileButtons, OwnProfileButtons } from './profile-buttons';
import { useUserPostsQuery } from './profile-queries';
import { ProfileSummary } from './profile-summary';

type Segment = 'portfolio' | 'posts' | 'listings' | 'reviews';

const SEGMENTS: TabOption<Segment>[] = [
  { value: 'portfolio', label: 'Portfolio' },
  { value: 'posts', label: 'Posts' },
  { value: 'listings', label: 'Listings' },
  { value: 'reviews', label: 'Reviews' },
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
  const isVendor = profile.role === 'Vendor';
  const [segment, setSegment] = useState<Segment>(isVendor && profile.hasListings ? 'listings' : 'portfolio');
  const segments = SEGMENTS.filter(
    ({ value }) => value !== 'listings' || profile.hasListings || value === segment,
  );
  const header = (
    <View className="gap-3 px-4 pb-3 pt-1">
      <ProfileSummary profile={profile} />
      {isOwn ? <OwnProfileButtons profile={profile} /> : <OtherProfileButtons profile={profile} />}
      {profile.demoReel && <DemoReelCard post={profile.demoReel} />}
      {!profile.demoReel && isOwn && !isVendor && <DemoReelPrompt />}
      <ProfileCredits profile={profile} />
      <SegmentedControl options={segments} value={segment} onChange={setSegment} />
    </View>
  );
  const segmentProps = { profile, isOwn, header, onRefresh };

  switch (segment) {
    case 'portfolio':
      return <PortfolioSegment {...segmentProps} onShowPosts={() => setSegment('posts')} />;
    case 'posts':
      return <PostsSegment {...segmentProps} />;
    case 'reviews':
      return <UserReviews userId={profile.id} header={header} onRefresh={onRefresh} />;
    case 'listings':
      return (
        <ListingGrid
          search={{ sellerId: profile.id }}
          header={header}
          onRefresh={onRefresh}
          emptyState={{ icon: 'pricetags-outline', title: 'Nothing listed right now' }}
        />
      );
  }
}
