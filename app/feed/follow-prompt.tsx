import { View } from 'react-native';

import { FollowSuggestions } from '@/components/people/follow-suggestions';
import { EmptyState } from '@/components/ui/empty-state';

export function FollowPrompt() {
  return (
    <View className="pb-4">
      <EmptyState
        artwork="feed"
        title="Follow creators to fill your feed."
        message="Their posts, reels and stories will show here."
        className="!pb-4 !pt-2"
      />
      <FollowSuggestions />
    </View>
  );
}
