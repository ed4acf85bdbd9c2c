import { useState } from 'react';
import { View } from 'react-native';

import { describePerson, describePlayingAge, listPersonLabels } from '@/components/people/person-description';
import { Avatar } from '@/components/ui/avatar';
import { StatusPill, TagList } from '@/components/ui/badge';
import { Note } from '@/components/ui/banner';
import { PhotoViewer } from '@/components/ui/photo-viewer';
import { Pressable } from '@/components/ui/pressable';
import { Rating } from '@/components/ui/rating';
import { Text } from '@/components/ui/text';
import { UserName } from '@/components/user-name';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Profile } from '@/lib/api/generated';
import { formatCompactCount, formatCount } from '@/lib/format/counts';

import type { RelationshipTab } from './relationships-screen';

const COMPACT_COUNT_THRESHOLD = 10_000;

function ProfileAvatar({ profile }: { profile: Profile }) {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const avatar = <Avatar name={profile.displayName} photo={profile.avatar} size={88} />;
  if (!profile.avatar) return avatar;
  return (
    <>
      <Pressable aria-label="View profile photo" onPress={() => setViewerIndex(0)}>
        {avatar}
      </Pressable>
      <PhotoViewer photos={[profile.avatar]} index={viewerIndex} onIndexChange={setViewerIndex} />
    </>
  );
}

function ProfileCounts({ profile }: { profile: Profile }) {
  const navigation = useAppNavigation();
  const counts: { tab: RelationshipTab; count: number; singular: string }[] = [
    { tab: 'followers', count: profile.followerCount, singular: 'follower' },
    { tab: 'following', count: profile.followingCount, singular: 'following' },
    { tab: 'connections', count: profile.connectionCount, singular: 'connection' },
  ];
  return (
    <View className="flex-row flex-wrap gap-x-5">
      {counts.map(({ tab, count, singular }) => {
        const label = count === 1 ? singular : tab;
        return (
          <Pressable
            key={tab}
            aria-label={`${formatCount(count)} ${label}`}
            onPress={() => navigation.push('Relationships', { userId: profile.id, tab })}
            className="min-h-11 min-w-11 justify-center"
          >
            <Text weight="bold" isTabular>
              {count < COMPACT_COUNT_THRESHOLD ? formatCount(count) : formatCompactCount(count)}
            </Text>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

export function ProfileSummary({ profile }: { profile: Profile }) {
  const labels = listPersonLabels(profile);
  return (
    <View className="gap-2.5">
      <View className="flex-row items-start gap-3.5">
        <ProfileAvatar profile={profile} />
        <View className="flex-1">
          <UserName user={profile} variant="header" weight="extrabold" numberOfLines={2} badgeSize={18} />
          <Text variant="label" weight="regular" tone="muted">
            {[describePerson(profile), describePlayingAge(profile.ageMin, profile.ageMax)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <ProfileCounts profile={profile} />
        </View>
      </View>
      {profile.ratingCount > 0 && (
        <Rating average={profile.ratingAvg} count={profile.ratingCount} isVerbose />
      )}
      {profile.bio !== '' && <Text selectable>{profile.bio}</Text>}
      {(labels.length > 0 || profile.isFollower) && (
        <TagList labels={labels}>
          {profile.isFollower && <StatusPill label="Follows you" tone="info" />}
        </TagList>
      )}
      {profile.languages.length > 0 && (
        <Note icon="language-outline" message={profile.languages.join(', ')} />
      )}
    </View>
  );
}
